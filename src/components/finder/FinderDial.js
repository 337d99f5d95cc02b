// The Finder's arrow in its ring of ticks. It is green on target.
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { usePalette } from "../../hooks/usePalette.js";
import { spacing } from "../../theme.js";

const VIEW_BOX = "-100 -100 200 200";
const TICKS_DEG = Array.from({ length: 36 }, (_, index) => index * 10);
const ARROW = "M0 -72 L35 54 L0 34 L-35 54 Z";

// Only the arrow's view turns, so that neither drawing is made again for each reading.
const Ring = memo(function Ring({ isOnTarget }) {
  const palette = usePalette();
  const stroke = isOnTarget ? palette.onTarget : palette.outline;
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      <Circle
        r={98}
        fill={isOnTarget ? palette.onTarget : palette.card}
        fillOpacity={isOnTarget ? 0.12 : 1}
        stroke={stroke}
        strokeWidth={isOnTarget ? 2.5 : 0.7}
      />
      {TICKS_DEG.map((degrees) => (
        <Line
          key={degrees}
          y1={-93}
          y2={degrees % 90 === 0 ? -84 : -89}
          transform={`rotate(${degrees})`}
          stroke={stroke}
          strokeWidth={0.7}
        />
      ))}
    </Svg>
  );
});

const Arrow = memo(function Arrow({ colour }) {
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      <Path d={ARROW} fill={colour} stroke={colour} strokeWidth={3} strokeLinejoin="round" />
    </Svg>
  );
});

export function FinderDial({ arrowDeg, isOnTarget, size }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size, marginBottom: spacing.snug }}>
      <Ring isOnTarget={isOnTarget} />
      <View
        testID="finder-arrow"
        style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${arrowDeg}deg` }] }]}
      >
        <Arrow colour={isOnTarget ? palette.onTarget : palette.text} />
      </View>
    </View>
  );
}
