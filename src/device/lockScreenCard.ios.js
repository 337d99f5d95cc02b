// The lock-screen card on iOS: a live activity.
import { foreground } from "./foreground.js";
import { sessionModule } from "./sessionModule.js";

let shownSessionId = null;

export const lockScreenCard = {
  async show(state) {
    // iOS starts an activity only from the foreground, and one that was swiped away stays away.
    const mayStart = foreground.getSnapshot() && shownSessionId !== state.sessionId;
    const isShown = await sessionModule().showActivity(JSON.stringify(state), mayStart);
    if (isShown) shownSessionId = state.sessionId;
  },
  async hide() {
    shownSessionId = null;
    await sessionModule().endActivities();
  },
};
