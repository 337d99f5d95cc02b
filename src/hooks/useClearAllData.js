// Clear all data: the question, the offer of a backup, and the clearing.
import { askToConfirm, attempt, showToast } from "./prompts.js";
import { queryClient } from "./queryClient.js";
import { useRuntime, useWorld } from "./useRuntime.js";

const LEAVE_DEMO_QUESTION = {
  label: "Clear all data",
  title: "Leave the demo first",
  sentence:
    "The demo has a logbook of its own. Your real one can be backed up and cleared only from the live sky.",
  undoNote: "Leaving discards the demo's spots and nothing else.",
  verb: "Leave demo",
};
const CLEAR_QUESTION = {
  label: "Clear all data",
  title: "Clear everything on this phone?",
  sentence:
    "This ends any session, and deletes your spots, life list, sessions, followed airlines, typed location and settings.",
  undoNote: "It cannot be undone.",
  verb: "Clear everything",
  isDestructive: true,
};

export function useClearAllData() {
  const { clearAllData, leaveDemo } = useRuntime();
  const { isDemo } = useWorld();

  async function clear() {
    await clearAllData();
    // A screen shows its last read while it reads again, and that would be the old logbook.
    queryClient.removeQueries({ queryKey: ["logbook"] });
    showToast({ title: "All data cleared" });
  }

  return async () => {
    // A backup made in the demo would hold the demo's logbook, and not the one about to go.
    if (isDemo) {
      if (await askToConfirm(LEAVE_DEMO_QUESTION))
        await attempt("The demo did not close", leaveDemo);
    } else if (await askToConfirm(CLEAR_QUESTION)) {
      await attempt("Not everything was cleared", clear);
    }
  };
}
