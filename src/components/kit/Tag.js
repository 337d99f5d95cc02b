// A small tinted pill that states one fact, and the dot that stands beside a status word.
import { memo } from "react";
import { View } from "react-native";
import { usePalette, useStyles } from "../../hooks/usePalette.js";
import { corners, spacing } from "../../theme.js";
import { AppText } from "./AppText.js";

const DOT_PT = 7;

/** `tone` is accent, positive, danger or secondaryText. */
export const Tag = memo(function Tag({ label, tone = "accent" }) {
  const styles = useStyles(stylesFor);
  return (
    <AppText variant="tag" tone={tone} style={[styles.tag, styles[tone]]}>
      {label}
    </AppText>
  );
});

/** `tags` is a list of `{ label, tone }`. */
export function TagGroup({ tags, style }) {
  const styles = useStyles(stylesFor);
  if (tags.length === 0) return null;
  return (
    <View style={[styles.group, style]}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

export const StatusDot = memo(function StatusDot({ tone }) {
  return <View style={[useStyles(stylesFor).dot, { backgroundColor: usePalette()[tone] }]} />;
});

const stylesFor = (palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.hair },
  tag: {
    alignSelf: "flex-start",
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.hair / 2,
    borderRadius: corners.chip,
    overflow: "hidden",
  },
  accent: { backgroundColor: palette.accentTint },
  positive: { backgroundColor: palette.positiveTint },
  danger: { backgroundColor: palette.dangerTint },
  secondaryText: { backgroundColor: palette.pressed },
  dot: { width: DOT_PT, height: DOT_PT, borderRadius: corners.round },
});
