// Buttons with words, and round ones with an icon.
import { memo } from "react";
import { useStyles } from "../../hooks/usePalette.js";
import { corners, spacing, TOUCH_TARGET_PT } from "../../theme.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";

const TONE_BY_KIND = {
  filled: "page",
  outlined: "text",
  plain: "accent",
  danger: "danger",
  done: "positive",
};

/** `kind` is filled (one to a screen), outlined, plain, danger or done. */
export const Button = memo(function Button({
  label,
  spokenLabel,
  kind = "outlined",
  icon,
  disabled,
  style,
  ...rest
}) {
  const styles = useStyles(stylesFor);
  const tone = disabled ? "secondaryText" : TONE_BY_KIND[kind];
  return (
    <Tappable
      label={spokenLabel ?? label}
      disabled={disabled}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
      pressedStyle={kind === "filled" ? styles.filledPressed : undefined}
      {...rest}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <AppText variant="bodyStrong" tone={tone} isCentred style={styles.words}>
        {label}
      </AppText>
    </Tappable>
  );
});

export const RoundButton = memo(function RoundButton({
  icon,
  tone = "text",
  isBare,
  style,
  ...rest
}) {
  const styles = useStyles(stylesFor);
  return (
    <Tappable style={[styles.round, !isBare && styles.ringed, style]} {...rest}>
      <Icon name={icon} tone={tone} size={isBare ? "large" : "medium"} />
    </Tappable>
  );
});

const stylesFor = (palette) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.tight,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.tight,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: "transparent",
  },
  words: { flexShrink: 1 },
  filled: { backgroundColor: palette.text },
  filledPressed: { backgroundColor: palette.accent },
  outlined: { borderColor: palette.outline },
  plain: {},
  danger: { borderColor: palette.danger },
  done: { borderColor: palette.positive },
  disabled: { backgroundColor: palette.pressed, borderColor: "transparent" },
  round: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.round,
  },
  ringed: { borderWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
});
