// The markers for a screen reader or a keyboard. Fingers pass through, to the map's own picking.
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { compassWord, formatDistance } from "../../format.js";
import { isOnScreen } from "../../sky/mapCamera.js";
import { corners, TOUCH_TARGET_PT } from "../../theme.js";
import { spokenSentence } from "../sky/aircraftWords.js";

const ACTIONS = [{ name: "activate" }];

function clusterSentence({ members }, units) {
  const nearest = members
    .map(({ aircraft }) => aircraft)
    .reduce((best, one) => (one.distanceKm < best.distanceKm ? one : best));
  const where = `${formatDistance(nearest.distanceKm, units)} ${compassWord(nearest.bearingDeg)}`;
  return `${members.length} aircraft together, from ${where}. Zoom in on them`;
}

// Lighter than a Tappable, of which a busy sky would need a hundred.
const SpokenMarker = memo(function SpokenMarker({ name, label, left, top, isSelected, onChoose }) {
  const choose = () => onChoose(name);
  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={label}
      aria-current={isSelected}
      testID={`map-${name}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={choose}
      onAccessibilityTap={choose}
      onClick={choose}
      style={[styles.marker, { left, top }]}
    />
  );
});

export const SpokenMarkers = memo(function SpokenMarkers({ view, traffic, units, onChoose }) {
  const targets = [...traffic.marks, ...traffic.clusters].filter((one) => isOnScreen(view, one));
  return (
    <View style={styles.markers}>
      {targets.map((target) => (
        <SpokenMarker
          key={target.key}
          name={target.key}
          label={
            target.members ? clusterSentence(target, units) : spokenSentence(target.aircraft, units)
          }
          left={Math.round(target.x - TOUCH_TARGET_PT / 2)}
          top={Math.round(target.y - TOUCH_TARGET_PT / 2)}
          isSelected={target.isSelected}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  markers: { position: "absolute", inset: 0, pointerEvents: "none" },
  marker: {
    position: "absolute",
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    borderRadius: corners.round,
  },
});
