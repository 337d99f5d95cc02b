// Which aircraft can be watched, and which of them is followed.
import {
  AT_RUNWAY_RANGE_KM,
  LOWEST_ELEVATION_DEG,
  POSITION_LIFETIME_S,
  SWITCH_MARGIN_KM,
} from "../config.js";

// Keeps a lead of exactly the margin from being lost to floating point.
const ROUNDING_KM = 1e-6;

/** Whether an airborne aircraft at this distance and elevation is in view. */
export const isInView = (groundKm, elevationDeg, { radiusKm, atRunway }) =>
  groundKm <= radiusKm &&
  (elevationDeg >= LOWEST_ELEVATION_DEG || (atRunway && groundKm <= AT_RUNWAY_RANGE_KM));

export const isCurrent = (ageS) => ageS < POSITION_LIFETIME_S;

/** The nearest watchable of `aircraft` (nearest first), unless the held one is nearly as near. */
export function chooseTracked(aircraft, heldHex) {
  const nearest = aircraft.find(({ watchable }) => watchable) ?? null;
  const held = aircraft.find(({ hex, watchable }) => watchable && hex === heldHex);
  if (held === undefined) return nearest;
  return held.distanceKm - nearest.distanceKm >= SWITCH_MARGIN_KM - ROUNDING_KM ? nearest : held;
}
