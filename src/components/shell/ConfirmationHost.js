// Shows the question that an action is waiting on.
import { View } from "react-native";
import { confirmationStore } from "../../hooks/prompts.js";
import { useStyles } from "../../hooks/usePalette.js";
import { useStore } from "../../hooks/useStore.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { Button } from "../kit/Button.js";
import { Sheet } from "../kit/Sheet.js";

export function ConfirmationHost() {
  const styles = useStyles(stylesFor);
  const question = useStore(confirmationStore);
  if (!question) return null;
  const { label, title, sentence, undoNote, verb, isDestructive, extra, answer } = question;
  return (
    <Sheet label={title} onClose={() => answer(false)}>
      <View style={styles.words}>
        <AppText variant="label" tone={isDestructive ? "danger" : "accent"}>
          {label}
        </AppText>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText>{sentence}</AppText>
        <AppText variant="note" tone="secondaryText">
          {undoNote}
        </AppText>
      </View>
      <View style={styles.actions}>
        {extra && <Button {...extra} style={styles.extra} />}
        <Button label="Cancel" onPress={() => answer(false)} style={styles.action} />
        <Button
          label={verb}
          kind={isDestructive ? "danger" : "filled"}
          onPress={() => answer(true)}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const stylesFor = () => ({
  words: { gap: spacing.tight },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.snug, marginTop: spacing.gutter },
  extra: { width: "100%" },
  action: { flexGrow: 1 },
});
