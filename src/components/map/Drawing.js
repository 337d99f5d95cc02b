// The pieces that the map's layers are drawn with.
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect, Text as SvgText } from "react-native-svg";
import { usePalette } from "../../hooks/usePalette.js";
import { corners, textStyles } from "../../theme.js";
import { OVERSCAN_PT } from "./chartScene.js";
import { MAP_TEXT_STYLES } from "./lettering.js";
import { pathPoint } from "./markerShapes.js";

// From the middle of a line of capitals down to its baseline.
const BASELINE_EM = 0.36;

const boxPath = ({ left, top, right, bottom }) =>
  `M${pathPoint({ x: left, y: top })}H${Math.round(right)}V${Math.round(bottom)}H${Math.round(left)}z`;

/** A transparent sheet in the view's points, which reaches past its edges. */
export function Acetate({ view, testID, children }) {
  const width = view.width + 2 * OVERSCAN_PT;
  const height = view.height + 2 * OVERSCAN_PT;
  return (
    <View aria-hidden testID={testID} style={[styles.acetate, { width, height }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-OVERSCAN_PT} ${-OVERSCAN_PT} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

/** `layers` is a list of path attributes. */
export const Paths = ({ layers }) =>
  layers.map((layer, index) => layer.d !== "" && <Path key={index} fill="none" {...layer} />);

/** One line of text, whose middle is at `y`. */
export const Words = memo(function Words({ text, x, y, anchor, variant, fontSize, tone }) {
  return (
    <SvgText
      x={x}
      y={y + fontSize * BASELINE_EM}
      textAnchor={anchor}
      fontFamily={MAP_TEXT_STYLES[variant].fontFamily}
      fontSize={fontSize}
      fill={usePalette()[tone]}
    >
      {text}
    </SvgText>
  );
});

function Frame({ box: { left, top, right, bottom } }) {
  const palette = usePalette();
  return (
    <Rect
      x={left}
      y={top}
      width={right - left}
      height={bottom - top}
      rx={corners.chip / 2}
      fill={palette.prominent}
      stroke={palette.outline}
    />
  );
}

/** Each label clears the lines beneath it, as on a printed chart. */
export function Labels({ labels }) {
  const clearings = labels.map(({ box }) => boxPath(box)).join("");
  return (
    <>
      <Paths layers={[{ d: clearings, fill: usePalette().card }]} />
      {labels.map(({ key, box, isFramed }) => isFramed && <Frame key={key} box={box} />)}
      {labels.flatMap(({ key, lines }) =>
        lines.map((line, index) => <Words key={`${key} ${index}`} {...line} />),
      )}
    </>
  );
}

export function ClusterCounts({ clusters }) {
  return clusters.map(({ key, x, y, members, isQuiet }) => (
    <Words
      key={key}
      text={String(members.length)}
      x={x}
      y={y}
      anchor="middle"
      variant="figure"
      fontSize={textStyles.figure.fontSize}
      tone={isQuiet ? "secondaryText" : "text"}
    />
  ));
}

const styles = StyleSheet.create({
  acetate: { position: "absolute", left: -OVERSCAN_PT, top: -OVERSCAN_PT, pointerEvents: "none" },
});
