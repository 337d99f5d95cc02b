// What moves on the map: aircraft, clusters, their labels and one aircraft's path.
import { aircraftLabel, emergencyLabel, formatAltitude, joinFacts } from "../../format.js";
import { gapBetween, isOnScreen, toPlace, toPosition, toScreen } from "../../sky/mapCamera.js";
import { gather } from "../../sky/mapClusters.js";
import { spacing } from "../../theme.js";
import { estimated } from "../sky/aircraftWords.js";
import { OVERSCAN_PT } from "./chartScene.js";
import { BESIDE, boxAround, createLettering, overlaps } from "./lettering.js";
import {
  AIRCRAFT_REACH_PT,
  CLUSTER_RADIUS_PT,
  LOOKS,
  SELECTION_RADIUS_PT,
} from "./markerShapes.js";

export const THUMB_REACH_PT = 30;

// Beyond these the chart turns into a page of text.
const MOST_LABELS = 14;
const MOST_LABELS_TRIED = 40;
// With this much of the view to each marker, a label also gives the altitude.
const ROOMY_SQUARE_PT = 80 * 80;
// Markers this close cannot be told apart by a finger, so taps take them in turn.
const STACKED_WITHIN_PT = 8;
const LABEL_GAP_PT = 2;

function lookOf(aircraft, isTracked, isFrozen) {
  if (aircraft.emergencyKind && !isFrozen) return "emergency";
  if (aircraft.group === "ground") return "ground";
  if (isFrozen) return "estimate";
  if (isTracked) return aircraft.isEstimate ? "trackedEstimate" : "tracked";
  return aircraft.isEstimate ? "estimate" : "plain";
}

const reachOf = ({ isSelected, look }) =>
  isSelected ? SELECTION_RADIUS_PT : AIRCRAFT_REACH_PT * LOOKS[look].scale;

function linesOf({ aircraft, look, isSelected, isNextPass }, units) {
  const { altFt, typeCode, emergencyKind } = aircraft;
  const tone = isSelected && LOOKS[look].tone === "secondaryText" ? "text" : LOOKS[look].tone;
  const altitude = altFt != null && estimated(aircraft, formatAltitude(altFt, units));
  const detail = joinFacts(isSelected && typeCode, (isSelected || look !== "ground") && altitude);
  // Words say what the colour says.
  const remark = emergencyKind ? emergencyLabel(emergencyKind) : isNextPass && "Next pass";
  return [
    { text: aircraftLabel(aircraft), variant: isSelected ? "smallStrong" : "tag", tone },
    { text: detail, variant: "tag", tone: "secondaryText" },
    { text: remark, variant: "tag", tone },
  ].filter(({ text }) => text);
}

const labelRank = ({ isSelected, isPinned, look }) =>
  [isSelected, isPinned, look !== "ground", true].indexOf(true);

/** The aircraft's labels, and those of the chart that the traffic leaves readable. */
function letterTraffic(chart, { marks, clusters, units, previous }) {
  const { view, obstacles, textScale } = chart;
  const markerBoxes = [
    ...marks.map((mark) => boxAround(mark, reachOf(mark) * Math.SQRT1_2)),
    ...clusters.map((cluster) => boxAround(cluster, CLUSTER_RADIUS_PT)),
  ];
  const lettering = createLettering({
    view,
    obstacles: [...obstacles, ...chart.labels.map(({ box }) => box), ...markerBoxes],
    textScale,
  });
  const ranked = marks
    .filter((mark) => isOnScreen(view, mark))
    .sort((one, other) => labelRank(one) - labelRank(other));
  const roomPt = Math.min(view.width * view.height, Math.PI * chart.radiusPt ** 2);
  const isRoomy = roomPt / (ranked.length + clusters.length) >= ROOMY_SQUARE_PT * textScale ** 2;

  for (const mark of ranked.slice(0, MOST_LABELS_TRIED)) {
    if (lettering.labels.length >= MOST_LABELS && !mark.isPinned) break;
    const lines = linesOf(mark, units);
    const lastSide = previous?.labels.find(({ key }) => key === mark.key)?.side;
    const wish = {
      key: mark.key,
      at: mark,
      clearPt: reachOf(mark) + LABEL_GAP_PT,
      sides: lastSide ? [lastSide, ...BESIDE] : BESIDE,
      paddingPt: mark.isSelected ? spacing.hair : 0,
      isFramed: mark.isSelected,
      mustShow: mark.isPinned,
    };
    const isSetInFull = (isRoomy || mark.isPinned) && lettering.place({ ...wish, lines });
    if (!isSetInFull) lettering.place({ ...wish, lines: lines.slice(0, 1) });
  }

  const above = [...markerBoxes, ...lettering.labels.map(({ box }) => box)];
  return {
    labels: lettering.labels,
    chartLabels: chart.labels.filter(({ box }) => !above.some((other) => overlaps(box, other))),
  };
}

/** The filtered aircraft, and those that the cards speak of whatever the filters and the radius. */
export function aircraftOnMap(aircraft, { tracked, nextPass }) {
  const shown = [...aircraft];
  for (const extra of [tracked, nextPass?.aircraft]) {
    if (extra && !shown.some(({ hex }) => hex === extra.hex)) shown.push(extra);
  }
  return shown;
}

/**
 * Lays `aircraft`, nearest first, on a chart. `path` is the engine's `{ trail, ahead }`, or null.
 * Marks and clusters have both a point of the view (`x`, `y`) and a `position` on the Earth.
 * A label keeps the side that it had in the `previous` traffic for as long as that is free.
 */
export function buildTraffic(chart, { aircraft, sky, selectedHex, path, units }, previous = null) {
  const { view, home } = chart;
  const items = aircraft.map((one) => {
    const isSelected = one.hex === selectedHex;
    const isTracked = one.hex === sky.tracked?.hex;
    const isNextPass = one.hex === sky.nextPass?.aircraft.hex;
    const place = toPlace(home, one);
    const { x, y } = toScreen(view, place);
    return {
      key: one.hex,
      aircraft: one,
      position: one,
      place,
      x,
      y,
      shape: one.trackDeg === null ? "trackless" : (one.identity?.shape ?? "jet"),
      turnDeg: one.trackDeg ?? 0,
      look: lookOf(one, isTracked, sky.isFrozen),
      isSelected,
      isNextPass,
      isPinned: isSelected || isTracked || isNextPass || Boolean(one.emergencyKind),
    };
  });
  const gathered = gather(
    items.filter(({ isPinned }) => !isPinned),
    view.kmPerPt,
  );
  const isDrawn = (point) => isOnScreen(view, point, OVERSCAN_PT);
  const marks = [...items.filter(({ isPinned }) => isPinned), ...gathered.singles].filter(isDrawn);
  const clusters = gathered.clusters
    .map(({ place, members }) => ({
      key: `cluster ${members.map(({ key }) => key).sort()[0]}`,
      position: toPosition(home, place),
      ...toScreen(view, place),
      members,
      isQuiet: sky.isFrozen || members.every(({ look }) => look === "ground"),
    }))
    .filter(isDrawn);
  const project = (position) => ({ position, ...toScreen(view, toPlace(home, position)) });

  return {
    marks,
    clusters,
    ...letterTraffic(chart, { marks, clusters, units, previous }),
    selected: marks.find(({ isSelected }) => isSelected) ?? null,
    trail: path?.trail.map(project) ?? [],
    ahead: sky.isFrozen ? [] : (path?.ahead.map(project) ?? []),
    pathTone: sky.isFrozen ? "secondaryText" : "accent",
  };
}

/** The mark or cluster that a tap at `point` means, or null. */
export function pickAt({ marks, clusters, selected }, point) {
  const inReach = [...marks, ...clusters]
    .map((target) => ({ target, gapPt: gapBetween(target, point) }))
    .filter(({ gapPt }) => gapPt <= THUMB_REACH_PT)
    .sort((one, other) => one.gapPt - other.gapPt)
    .map(({ target }) => target);
  if (inReach.length === 0) return null;
  const stack = inReach.filter((target) => gapBetween(target, inReach[0]) <= STACKED_WITHIN_PT);
  if (!stack.includes(selected)) return inReach[0];
  stack.sort((one, other) => (one.key < other.key ? -1 : 1));
  return stack[(stack.indexOf(selected) + 1) % stack.length];
}
