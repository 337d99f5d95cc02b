// The signature of a page (label, statement, explanation), and the heading of a group on it.
import { memo } from "react";
import { View } from "react-native";
import { useStyles } from "../../hooks/usePalette.js";
import { spacing } from "../../theme.js";
import { AppText } from "./AppText.js";
import { Divider } from "./Panel.js";

export function PageHeading({ label, title, explanation, variant = "title", trailing }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.page}>
      {label ? (
        <AppText variant="label" tone="accent">
          {label}
        </AppText>
      ) : null}
      <View style={styles.line}>
        <AppText role="heading" variant={variant} style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {explanation ? (
        <AppText variant="explanation" tone="secondaryText">
          {explanation}
        </AppText>
      ) : null}
    </View>
  );
}

export const GroupHeading = memo(function GroupHeading({ title, count, style }) {
  const styles = useStyles(stylesFor);
  return (
    <View style={[styles.line, styles.group, style]}>
      <AppText role="heading" aria-level={2} variant="label" tone="accent" style={styles.words}>
        {title}
      </AppText>
      <Divider style={styles.rule} />
      {count !== undefined && (
        <AppText variant="figure" tone="secondaryText">
          {count}
        </AppText>
      )}
    </View>
  );
});

const stylesFor = () => ({
  page: { gap: spacing.hair, paddingTop: spacing.snug, paddingBottom: spacing.base },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.tight },
  title: { flex: 1 },
  group: { paddingTop: spacing.wide, paddingBottom: spacing.tight },
  words: { flexShrink: 1 },
  rule: { flex: 1 },
});
