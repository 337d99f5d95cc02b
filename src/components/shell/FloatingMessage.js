// A short message in ink that floats over the page, speaks itself, and leaves after a while.
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { PaletteContext, useStyles } from "../../hooks/usePalette.js";
import { corners, darkPalette, spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { Button, RoundButton } from "../kit/Button.js";
import { Icon } from "../kit/Icon.js";

/** `message` is `{ title, detail, tone, action }`. `onDismiss` must be stable. */
export function FloatingMessage({ message, icon, stayMs, onDismiss, style }) {
  const styles = useStyles(stylesFor);
  const { title, detail, tone, action } = message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.detail ?? ""}`);
    const timer = setTimeout(onDismiss, stayMs);
    return () => clearTimeout(timer);
  }, [message, stayMs, onDismiss]);

  function act() {
    onDismiss();
    action.onPress();
  }

  return (
    <PaletteContext value={darkPalette}>
      <View role={tone === "danger" ? "alert" : "status"} style={[styles.message, style]}>
        <Icon name={icon} tone={tone} size="large" />
        <View style={styles.words}>
          <AppText variant="bodyStrong">{title}</AppText>
          {detail ? (
            <AppText variant="small" tone="secondaryText">
              {detail}
            </AppText>
          ) : null}
        </View>
        {action && <Button kind="plain" label={action.label} onPress={act} style={styles.action} />}
        <RoundButton isBare icon="close" tone="secondaryText" label="Dismiss" onPress={onDismiss} />
      </View>
    </PaletteContext>
  );
}

const stylesFor = () => ({
  message: {
    position: "absolute",
    left: spacing.snug,
    right: spacing.snug,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.snug,
    paddingVertical: spacing.tight,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: darkPalette.outline,
    backgroundColor: darkPalette.prominent,
  },
  words: { flex: 1, marginLeft: spacing.snug },
  action: { paddingHorizontal: spacing.tight },
});
