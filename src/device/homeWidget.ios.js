// The home-screen widget on iOS, which reads its state from the app group's defaults.
import { ExtensionStorage } from "@bacons/apple-targets";
import { MINUTE_MS } from "../config.js";
import { foreground } from "./foreground.js";
import { sessionModule } from "./sessionModule.js";

const STATE_KEY = "widgetState";
// iOS grants 40 to 70 reloads a day from the background. At this pace a session uses 24.
const BACKGROUND_RELOAD_MS = 5 * MINUTE_MS;

const storage = () => new ExtensionStorage(sessionModule().appGroup());

let lastReload = null;

export const homeWidget = {
  read: async () => JSON.parse(storage().get(STATE_KEY) ?? "null"),
  async write(state) {
    storage().set(STATE_KEY, state && JSON.stringify(state));
    const reload = { time: Date.now(), sessionId: state?.sessionId };
    const mustWait =
      !foreground.getSnapshot() &&
      lastReload !== null &&
      reload.sessionId === lastReload.sessionId &&
      reload.time - lastReload.time < BACKGROUND_RELOAD_MS;
    if (mustWait) return;
    lastReload = reload;
    ExtensionStorage.reloadWidget();
  },
};
