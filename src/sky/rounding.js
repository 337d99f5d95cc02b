// What the feed is told: a cell of about a kilometre, and a radius that follows from the settings.
import { NAUTICAL_MILE_KM, NEXT_PASS_REACH_NM } from "../config.js";
import { RADIANS } from "./geometry.js";

const HALF_TURN_HUNDREDTHS = 18_000;
// No point of a cell is farther than 0.93 km from its centre.
const CELL_MARGIN_KM = 1;

// Adding zero turns −0 into 0, whose sign would tell on which side of the line the phone is.
const toDegrees = (hundredths) => hundredths / 100 + 0;

/** The centre of the cell that holds a position. It never has a third decimal. */
export function roundPosition({ lat, lon }) {
  const roundedLat = toDegrees(Math.round(lat * 100));
  if (Math.abs(roundedLat) === 90) return { lat: roundedLat, lon: 0 };
  const multiple = Math.round(1 / Math.cos(roundedLat * RADIANS));
  let hundredths = Math.round((lon * 100) / multiple) * multiple;
  if (hundredths >= HALF_TURN_HUNDREDTHS) hundredths -= 2 * HALF_TURN_HUNDREDTHS;
  if (hundredths < -HALF_TURN_HUNDREDTHS) hundredths += 2 * HALF_TURN_HUNDREDTHS;
  return { lat: roundedLat, lon: toDegrees(hundredths) };
}

/** Covers the watch radius from anywhere in the cell. A wide query also finds the next pass. */
export const queryRadiusNm = (radiusKm, isWide) =>
  Math.ceil((radiusKm + CELL_MARGIN_KM) / NAUTICAL_MILE_KM) + (isWide ? NEXT_PASS_REACH_NM : 0);
