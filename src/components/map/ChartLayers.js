// Our own map's two layers: the printed chart, and the traffic that moves over it.
import { memo } from "react";
import { usePalette } from "../../hooks/usePalette.js";
import { Acetate, ClusterCounts, Labels, Paths } from "./Drawing.js";
import {
  aircraftLayers,
  circlePath,
  clusterLayers,
  FINE_PT,
  homeLayers,
  linePath,
  LOOKS,
  PATH_STROKES,
  selectionLayers,
} from "./markerShapes.js";

const OUTLINED_RUNWAY_PT = 2.8;
const AIRSTRIP_RADIUS_PT = 3;

const linesPath = (lines) => lines.map(linePath).join("");

export const PrintedChart = memo(function PrintedChart({ chart }) {
  const palette = usePalette();
  const { centre, radiusPt, rings, airports, runwayWidthPt } = chart;
  const runways = linesPath(airports.flatMap((airport) => airport.runways.map(({ ends }) => ends)));
  const airstrips = airports.filter((airport) => airport.runways.length === 0);
  const layers = [
    { d: linesPath(chart.spokes), stroke: palette.hairline, strokeWidth: FINE_PT },
    {
      d: rings.map((ring) => circlePath(centre, ring.radiusPt)).join(""),
      stroke: palette.outline,
      strokeWidth: FINE_PT,
    },
    { d: linesPath(chart.ticks), stroke: palette.accent, strokeWidth: FINE_PT },
    { d: circlePath(centre, radiusPt), stroke: palette.accent },
    {
      d: linesPath(chart.approaches),
      stroke: palette.positive,
      strokeWidth: FINE_PT,
      strokeDasharray: [2, 5],
    },
    { d: runways, stroke: palette.positive, strokeWidth: runwayWidthPt },
    // A wide runway is only outlined, so that an aircraft on it stands out.
    runwayWidthPt >= OUTLINED_RUNWAY_PT && {
      d: runways,
      stroke: palette.pressed,
      strokeWidth: runwayWidthPt - 2 * FINE_PT,
    },
    {
      d: airstrips.map(({ at }) => circlePath(at, AIRSTRIP_RADIUS_PT)).join(""),
      stroke: palette.positive,
    },
    ...homeLayers(centre, palette),
  ].filter(Boolean);
  return (
    <Acetate view={chart.view} testID="map-chart">
      <Paths layers={layers} />
    </Acetate>
  );
});

export const Traffic = memo(function Traffic({ view, traffic }) {
  const palette = usePalette();
  const { marks, clusters, labels, chartLabels, selected, trail, ahead, pathTone } = traffic;
  const stroke = palette[pathTone];
  const paths = [
    { testID: "map-trail", d: linePath(trail), stroke, ...PATH_STROKES.trail },
    { testID: "map-ahead", d: linePath(ahead), stroke, ...PATH_STROKES.ahead },
  ];
  const discs = [true, false].flatMap((isQuiet) =>
    clusterLayers(
      clusters.filter((cluster) => cluster.isQuiet === isQuiet),
      isQuiet,
      palette,
    ),
  );
  const aircraftOf = (isPinned) =>
    Object.keys(LOOKS).flatMap((look) =>
      aircraftLayers(
        marks.filter((mark) => mark.look === look && mark.isPinned === isPinned),
        look,
        palette,
      ),
    );
  return (
    <Acetate view={view} testID="map-traffic">
      <Paths layers={paths} />
      <Labels labels={[...chartLabels, ...labels.filter(({ wish }) => !wish.isFramed)]} />
      <Paths layers={[...aircraftOf(false), ...discs]} />
      <ClusterCounts clusters={clusters} />
      <Labels labels={labels.filter(({ wish }) => wish.isFramed)} />
      {selected && <Paths layers={selectionLayers(selected, palette)} />}
      <Paths layers={aircraftOf(true)} />
    </Acetate>
  );
});
