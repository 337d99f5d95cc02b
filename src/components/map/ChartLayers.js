// Our own map's two layers: the printed chart, and the traffic that moves over it.
import { memo } from "react";
import { usePalette } from "../../hooks/usePalette.js";
import { Acetate, ClusterCounts, Labels, Paths } from "./Drawing.js";
import {
  aircraftLayers,
  circlePath,
  clusterLayers,
  homeLayers,
  linePath,
  LOOKS,
  PATH_STROKES,
  selectionLayers,
} from "./markerShapes.js";

const FINE_PT = 0.6;
const AIRSTRIP_RADIUS_PT = 3;

const linesPath = (lines) => lines.map(linePath).join("");

export const PrintedChart = memo(function PrintedChart({ chart }) {
  const palette = usePalette();
  const { centre, radiusPt, rings, airports } = chart;
  const runways = airports.flatMap((airport) => airport.runways.map(({ ends }) => ends));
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
    { d: linesPath(runways), stroke: palette.positive, strokeWidth: chart.runwayWidthPt },
    {
      d: airstrips.map(({ at }) => circlePath(at, AIRSTRIP_RADIUS_PT)).join(""),
      stroke: palette.positive,
    },
    ...homeLayers(centre, palette),
  ];
  return (
    <Acetate view={chart.view} testID="map-chart">
      <Paths layers={layers} />
      <Labels labels={chart.labels} />
    </Acetate>
  );
});

export const Traffic = memo(function Traffic({ view, traffic }) {
  const palette = usePalette();
  const { marks, clusters, labels, selected, trail, ahead, pathTone } = traffic;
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
      <Paths layers={[...paths, ...aircraftOf(false), ...discs]} />
      <ClusterCounts clusters={clusters} />
      <Labels labels={labels} />
      {selected && <Paths layers={selectionLayers(selected, palette)} />}
      <Paths layers={aircraftOf(true)} />
    </Acetate>
  );
});
