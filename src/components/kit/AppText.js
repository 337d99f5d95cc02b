// All text: a style from the type scale, in a colour from the palette.
import { memo } from "react";
import { Text } from "react-native";
import { extraTextScale } from "../../device/textScale";
import { useStyles } from "../../hooks/usePalette.js";
import { textStyles } from "../../theme.js";

const TONES = ["text", "secondaryText", "accent", "positive", "danger", "onTarget", "page"];
// Large faces are readable already, and would break words if they grew as much as small ones.
const LARGE_FACE_PT = 20;
const LARGE_FACE_MOST_SCALE = 1.3;
const SMALL_FACE_MOST_SCALE = 2;

function mostScaleOf(variant) {
  // As in the system's own bars, these keep their size and leave the room to the content.
  if (variant === "tab" || variant === "nameplate") return 1;
  const isLargeFace = textStyles[variant].fontSize >= LARGE_FACE_PT;
  return isLargeFace ? LARGE_FACE_MOST_SCALE : SMALL_FACE_MOST_SCALE;
}

/** A style of the type scale, for text that cannot be an AppText. */
export function scaledTextStyle(variant) {
  const style = textStyles[variant];
  const scale = Math.min(extraTextScale, mostScaleOf(variant));
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}

/** `variant` is a key of `textStyles`, and `tone` a text colour of the palette. */
export const AppText = memo(function AppText({
  variant = "body",
  tone = "text",
  isCentred,
  style,
  ...rest
}) {
  const styles = useStyles(stylesFor);
  return (
    <Text
      maxFontSizeMultiplier={mostScaleOf(variant)}
      style={[styles[variant], styles[tone], isCentred && styles.centred, style]}
      {...rest}
    />
  );
});

const stylesFor = (palette) => ({
  ...Object.fromEntries(Object.keys(textStyles).map((name) => [name, scaledTextStyle(name)])),
  ...Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }])),
  centred: { textAlign: "center" },
});
