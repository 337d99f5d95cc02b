// The pieces that the map's layers are drawn with.
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect, Text as SvgText } from "react-native-svg";
import { usePalette } from "../../hooks/usePalette.js";
import { corners, textStyles } from "../../theme.js";
import { OVERSCAN_PT } from "./chartScene.js";
import { MAP_TEXT_STYLES } from "./lettering.js";
import { pathPoint, tenths } from "./markerShapes.js";

// From the middle of a line of capitals down to its baseline.
const BASELINE_EM = 0.36;
const DIGIT_EM = 0.6;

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
const Words = memo(function Words({ text, x, y, anchor, variant, fontSize, tone }) {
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
      {labels.map(({ key, box, wish }) => wish.isFramed && <Frame key={key} box={box} />)}
      {labels.flatMap(({ key, lines }) =>
        lines.map((line, index) => <Words key={`${key} ${index}`} {...line} />),
      )}
    </>
  );
}

/** All the counts of a tone are one text, whose fixed-width digits each have their own place. */
export function ClusterCounts({ clusters }) {
  const palette = usePalette();
  const { fontFamily, fontSize } = textStyles.figure;
  return [true, false].map((isQuiet) => {
    const digits = clusters
      .filter((cluster) => cluster.isQuiet === isQuiet)
      .flatMap(({ x, y, members }) =>
        [...String(members.length)].map((digit, index, all) => ({
          digit,
          x: tenths(x + (index - all.length / 2) * DIGIT_EM * fontSize),
          y: tenths(y + BASELINE_EM * fontSize),
        })),
      );
    return (
      digits.length > 0 && (
        <SvgText
          key={String(isQuiet)}
          x={digits.map(({ x }) => x).join(" ")}
          y={digits.map(({ y }) => y).join(" ")}
          fontFamily={fontFamily}
          fontSize={fontSize}
          fill={isQuiet ? palette.secondaryText : palette.text}
        >
          {digits.map(({ digit }) => digit).join("")}
        </SvgText>
      )
    );
  });
}

const styles = StyleSheet.create({
  acetate: { position: "absolute", left: -OVERSCAN_PT, top: -OVERSCAN_PT, pointerEvents: "none" },
});
