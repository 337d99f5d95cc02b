// A modal that covers the whole screen, the tab bar and the demo's strip included.
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

/** What it holds measures its safe edges afresh. It keeps focus, and Android's Back closes it. */
export function Overlay({ label, isTransparent, onClose, children }) {
  return (
    <Modal
      transparent={isTransparent}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <BottomTabBarHeightContext value={undefined}>{children}</BottomTabBarHeightContext>
      </SafeAreaProvider>
    </Modal>
  );
}
