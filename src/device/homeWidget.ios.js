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

// What the user has just done shows at once: a session that starts or ends, or a spot.
const deservesReload = (state) =>
  foreground.getSnapshot() ||
  lastReload === null ||
  Date.now() - lastReload.time >= BACKGROUND_RELOAD_MS ||
  state?.sessionId !== lastReload.state?.sessionId ||
  (state?.isLogged && state.hex === lastReload.state?.hex && !lastReload.state.isLogged);

export const homeWidget = {
  read: async () => JSON.parse(storage().get(STATE_KEY) ?? "null"),
  async write(state) {
    storage().set(STATE_KEY, state && JSON.stringify(state));
    if (!deservesReload(state)) return;
    lastReload = { time: Date.now(), state };
    ExtensionStorage.reloadWidget();
  },
};
