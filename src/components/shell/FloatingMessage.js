// A short message in ink that floats over the page, speaks itself, and leaves after a while.
import { useEffect } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { PaletteContext, useIsLargeText, useStyles } from "../../hooks/usePalette.js";
import { corners, darkPalette, spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { Button, RoundButton } from "../kit/Button.js";
import { Icon } from "../kit/Icon.js";
import { Tappable } from "../kit/Tappable.js";

/** `message` is `{ title, detail, tone, action, onOpen }`. `onDismiss` must be stable. */
export function FloatingMessage({ message, icon, stayMs, onDismiss }) {
  const styles = useStyles(stylesFor);
  const isLargeText = useIsLargeText();
  const { title, detail, tone, action, onOpen } = message;

  useAnnouncement(`${title}. ${detail ?? ""}`);
  useEffect(() => {
    const timer = setTimeout(onDismiss, stayMs);
    return () => clearTimeout(timer);
  }, [message, stayMs, onDismiss]);

  const thenDismiss = (act) => () => {
    onDismiss();
    act();
  };
  const Words = onOpen ? Tappable : View;
  const opening = onOpen && { label: `Open ${title}. ${detail}`, onPress: thenDismiss(onOpen) };

  return (
    <PaletteContext value={darkPalette}>
      <View role={tone === "danger" ? "alert" : "status"} style={styles.message}>
        <Icon name={icon} tone={tone} size="large" />
        <View style={[styles.body, !isLargeText && styles.sideBySide]}>
          <Words style={styles.words} {...opening}>
            <AppText variant="bodyStrong">{title}</AppText>
            {detail ? (
              <AppText variant="small" tone="secondaryText">
                {detail}
              </AppText>
            ) : null}
          </Words>
          {action && (
            <Button
              kind="plain"
              label={action.label}
              onPress={thenDismiss(action.onPress)}
              style={styles.action}
            />
          )}
        </View>
        <RoundButton isBare icon="close" tone="secondaryText" label="Dismiss" onPress={onDismiss} />
      </View>
    </PaletteContext>
  );
}

const stylesFor = () => ({
  message: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.snug,
    paddingVertical: spacing.tight,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: darkPalette.outline,
    backgroundColor: darkPalette.prominent,
  },
  body: { flex: 1, marginLeft: spacing.snug },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  words: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
  action: { paddingHorizontal: spacing.tight },
});
