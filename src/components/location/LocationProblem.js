// Why the phone's own location cannot be used, and the ways on.
import { openLocationSettings } from "../../device/systemSettings";
import { attempt } from "../../hooks/prompts.js";
import { Caution } from "../kit/Notices.js";

const MESSAGES = {
  denied: "Location is not allowed for this app. Type a place below, or allow it in settings.",
  off: "Location is switched off on this phone. Type a place below, or switch it on in settings.",
  noFix: "The phone has not found its position yet. Type a place below, or try again outside.",
  approximate:
    "The phone gives only an approximate location, so directions may be far off. Type your coordinates below, or allow precise location in settings.",
};

export function LocationProblem({ problem }) {
  const openSettings = {
    label: "Open settings",
    onPress: () => attempt("Settings did not open", () => openLocationSettings(problem)),
  };
  const isFixedInSettings = openLocationSettings && problem !== "noFix";
  return (
    <Caution
      icon="location-outline"
      message={MESSAGES[problem]}
      actions={isFixedInSettings ? [openSettings] : []}
    />
  );
}
