// Anything that can be pressed: it has a role, a 44 pt target, and shows the press.
import { Pressable } from "react-native";
import { useStyles } from "../../hooks/usePalette.js";
import { TOUCH_TARGET_PT } from "../../theme.js";

export function Tappable({ label, role = "button", style, pressedStyle, ...rest }) {
  const styles = useStyles(stylesFor);
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && (pressedStyle ?? styles.pressed)]}
      {...rest}
    />
  );
}

const stylesFor = (palette) => ({
  target: { minHeight: TOUCH_TARGET_PT, minWidth: TOUCH_TARGET_PT },
  pressed: { backgroundColor: palette.pressed },
});
