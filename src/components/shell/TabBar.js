// The four tabs: an outline icon over a small capital label, on a hairline.
import { Platform, View } from "react-native";
import { useStyles } from "../../hooks/usePalette.js";
import { spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { Icon } from "../kit/Icon.js";
import { Tappable } from "../kit/Tappable.js";

// VoiceOver has no trait for a tab, and would not read one as a control.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(stylesFor);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { title, icon } = descriptors[key].options;
        const isCurrent = index === state.index;
        const tone = isCurrent ? "accent" : "secondaryText";
        const open = () => {
          navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Tappable
            key={key}
            role={TAB_ROLE}
            label={title}
            aria-selected={isCurrent}
            onPress={open}
            style={styles.tab}
          >
            {isCurrent && <View style={styles.tick} />}
            <Icon name={icon} size="large" tone={tone} />
            <AppText variant="tab" tone={tone}>
              {title}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const stylesFor = (palette) => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderTopColor: palette.hairline },
  tab: { flex: 1, alignItems: "center", gap: spacing.hair, paddingVertical: spacing.tight },
  tick: {
    position: "absolute",
    top: -1,
    width: spacing.wide,
    height: 2,
    backgroundColor: palette.accent,
  },
});
