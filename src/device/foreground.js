// Whether the app is in front, as a watchable value.
import { AppState } from "react-native";

// iOS is "inactive" under a system dialog or Control Centre, with the app still in view.
const isInFront = () => AppState.currentState !== "background";

export const foreground = {
  getSnapshot: isInFront,
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", () => listener(isInFront()));
    return () => subscription.remove();
  },
};
