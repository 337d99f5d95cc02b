// Choosing one of a few, and switching a filter on or off.
import { View } from "react-native";
import { useIsLargeText, useStyles } from "../../hooks/usePalette.js";
import { corners, spacing } from "../../theme.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Tappable } from "./Tappable.js";

/** `options` is a list of `{ value, label }`. Its segments have the role "radio". */
export function SegmentPicker({ label, options, value, onChange, style }) {
  const styles = useStyles(stylesFor);
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isLargeText && styles.asWideAsWords, isChosen && styles.chosen]}
          >
            <AppText variant="smallStrong" tone={isChosen ? "accent" : "secondaryText"} isCentred>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

/** A checkbox, or a button when it `opensMenu`. The chip is drawn smaller than its target. */
export function FilterChip({ label, spokenLabel, isOn, opensMenu, onPress }) {
  const styles = useStyles(stylesFor);
  const tone = isOn ? "accent" : "secondaryText";
  return (
    <Tappable
      label={spokenLabel ?? label}
      role={opensMenu ? "button" : "checkbox"}
      aria-checked={opensMenu ? undefined : Boolean(isOn)}
      onPress={onPress}
      style={styles.chipTarget}
      pressedStyle={styles.chipTarget}
    >
      {({ pressed }) => (
        <View style={[styles.chip, isOn && styles.chosen, pressed && styles.pressed]}>
          {isOn && !opensMenu && <Icon name="checkmark" size="small" tone={tone} />}
          <AppText variant="smallStrong" tone={tone} style={styles.chipWords}>
            {label}
          </AppText>
          {opensMenu && <Icon name="chevron-down" size="small" tone={tone} />}
        </View>
      )}
    </Tappable>
  );
}

export function ChipGroup({ style, ...rest }) {
  return <View style={[useStyles(stylesFor).chips, style]} {...rest} />;
}

const stylesFor = (palette) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: corners.input,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    margin: -1,
    justifyContent: "center",
    padding: spacing.hair,
    borderRadius: corners.input,
    borderWidth: 1,
    borderColor: "transparent",
  },
  asWideAsWords: { flexBasis: "auto", maxWidth: "100%" },
  chosen: { borderColor: palette.accent, backgroundColor: palette.prominent },
  pressed: { backgroundColor: palette.pressed },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.tight },
  chipTarget: { justifyContent: "center", maxWidth: "100%", paddingVertical: spacing.hair },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.hair,
    paddingHorizontal: spacing.snug,
    paddingVertical: spacing.tight - 2,
    borderRadius: corners.chip,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  chipWords: { flexShrink: 1 },
});
