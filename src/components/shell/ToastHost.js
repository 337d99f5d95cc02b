// Shows the outcome of the last action, above the tab bar or a pinned footer.
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toastStore } from "../../hooks/prompts.js";
import { useStore } from "../../hooks/useStore.js";
import { FloatingMessage } from "./FloatingMessage.js";

const ABOVE_FOOTER_PT = 78;
const STAY_MS = 6000;
const FAILURE_STAY_MS = 20_000;

const dismiss = () => toastStore.set(null);

export function ToastHost() {
  const toast = useStore(toastStore);
  const { bottom } = useSafeAreaInsets();
  if (!toast) return null;
  const isFailure = toast.tone === "danger";
  return (
    <FloatingMessage
      message={toast}
      icon={isFailure ? "alert-circle-outline" : "checkmark-circle-outline"}
      stayMs={isFailure ? FAILURE_STAY_MS : STAY_MS}
      onDismiss={dismiss}
      style={{ bottom: bottom + ABOVE_FOOTER_PT }}
    />
  );
}
