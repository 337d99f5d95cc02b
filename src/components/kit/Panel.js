// A card, and the hairline that divides things.
import { memo } from "react";
import { View } from "react-native";
import { useStyles } from "../../hooks/usePalette.js";
import { corners, spacing } from "../../theme.js";
import { Tappable } from "./Tappable.js";

/** `kind` is solid, hero or dashed. With `onPress` and a `label` the whole card is a button. */
export function Panel({ kind = "solid", isFlush, style, ...rest }) {
  const styles = useStyles(stylesFor);
  const Surface = rest.onPress ? Tappable : View;
  return <Surface style={[styles.panel, styles[kind], isFlush && styles.flush, style]} {...rest} />;
}

export const Divider = memo(function Divider({ style }) {
  return <View style={[useStyles(stylesFor).divider, style]} />;
});

const stylesFor = (palette) => ({
  panel: {
    padding: spacing.base,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  solid: { backgroundColor: palette.card },
  hero: { backgroundColor: palette.prominent, borderRadius: corners.hero },
  dashed: { borderStyle: "dashed", borderColor: palette.outline },
  flush: { padding: 0, overflow: "hidden" },
  divider: { height: 1, backgroundColor: palette.hairline },
});
