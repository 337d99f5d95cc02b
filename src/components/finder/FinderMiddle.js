// The open middle of the Finder, which centres whatever guides the eye.
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme.js";

export function FinderMiddle({ children }) {
  return <View style={styles.middle}>{children}</View>;
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.hair,
    paddingBottom: spacing.base,
  },
});
