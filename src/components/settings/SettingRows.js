// A labelled group of settings, and its rows: one that leads somewhere, and one that switches.
import { Children, Fragment } from "react";
import { Platform, Switch, View } from "react-native";
import { joinFacts } from "../../format.js";
import { useIsLargeText, usePalette, useStyles } from "../../hooks/usePalette.js";
import { corners, lightPalette, spacing } from "../../theme.js";
import { AppText } from "../kit/AppText.js";
import { GroupHeading } from "../kit/Headings.js";
import { Icon } from "../kit/Icon.js";
import { Divider, Panel } from "../kit/Panel.js";
import { Tappable } from "../kit/Tappable.js";

const TILE_PT = 34;
// iOS has a white thumb already. The others would take the system's green.
const THUMB_COLOURS = Platform.select({
  android: { thumbColor: lightPalette.prominent },
  web: { thumbColor: lightPalette.prominent, activeThumbColor: lightPalette.prominent },
});

export function SettingGroup({ title, note, children }) {
  const styles = useStyles(stylesFor);
  return (
    <View>
      <GroupHeading title={title} />
      <Panel isFlush>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Panel>
      {note ? (
        <AppText variant="note" tone="secondaryText" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

/** Room in a group for a control that is not a row. */
export function SettingBlock(props) {
  return <View style={useStyles(stylesFor).block} {...props} />;
}

function SettingRow({ icon, title, detail, isDestructive, children, ...press }) {
  const styles = useStyles(stylesFor);
  // Large text needs the tile's width more than it needs the tile.
  const hasTile = !useIsLargeText() && Boolean(icon);
  return (
    <Tappable label={joinFacts(title, detail)} style={styles.row} {...press}>
      {hasTile && (
        <View style={[styles.tile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} tone={isDestructive ? "danger" : "accent"} />
        </View>
      )}
      <View style={styles.words}>
        <AppText tone={isDestructive ? "danger" : "text"}>{title}</AppText>
        {detail ? (
          <AppText variant="small" tone="secondaryText">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </Tappable>
  );
}

export function LinkRow(props) {
  return (
    <SettingRow {...props}>
      <Icon name="chevron-forward" tone="secondaryText" />
    </SettingRow>
  );
}

/** The whole row is the switch, so the platform's own is there only to be seen. */
export function SwitchRow({ isOn, onChange, ...row }) {
  const styles = useStyles(stylesFor);
  const { accent, outline } = usePalette();
  return (
    <SettingRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...row}>
      <View aria-hidden inert style={styles.untouchable}>
        <Switch value={isOn} trackColor={{ false: outline, true: accent }} {...THUMB_COLOURS} />
      </View>
    </SettingRow>
  );
}

const stylesFor = (palette) => ({
  note: { marginTop: spacing.tight },
  block: { gap: spacing.snug, padding: spacing.base },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.snug,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.snug,
  },
  tile: {
    width: TILE_PT,
    height: TILE_PT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corners.chip,
    backgroundColor: palette.accentTint,
  },
  destructiveTile: { backgroundColor: palette.dangerTint },
  words: { flex: 1 },
  untouchable: { pointerEvents: "none" },
});
