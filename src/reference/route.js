// Which leg of a callsign's usual route an aircraft is flying. Routes go stale, so none may fit.
import { FOOT_M } from "../config.js";
import { groundDistanceKm, initialBearingDeg, wrapSigned } from "../sky/geometry.js";
import { climbSign } from "../sky/motion.js";

const DETOUR_KM = 150;
const DETOUR_SHARE = 0.15;
const OFF_COURSE_DEG = 90;
// Within this of an airport, departures and arrivals turn every way.
const TERMINAL_AREA_KM = 100;
const ON_AIRPORT_KM = 8;
const LOW_FT = 10_000;
const HIGHEST_TURN_FT = 20_000;
// Steeper than any airliner climbs or descends.
const STEEPEST_FT_KM = 1000;

const heightAboveFt = (airport, { altFt }) =>
  typeof altFt === "number" ? altFt - (airport.elevationM ?? 0) / FOOT_M : null;

/** Whether the aircraft is too high to have just left this airport, or to land at it. */
const isOverflying = (airport, distanceKm, aircraft) =>
  heightAboveFt(airport, aircraft) > LOW_FT + distanceKm * STEEPEST_FT_KM;

/** How badly an airborne aircraft fits the leg: lower is better, and null is not at all. */
function misfitOf({ origin, destination }, aircraft) {
  const flownKm = groundDistanceKm(origin, aircraft);
  const leftKm = groundDistanceKm(aircraft, destination);
  const legKm = groundDistanceKm(origin, destination);
  const detour = (flownKm + leftKm - legKm) / Math.max(DETOUR_KM, legKm * DETOUR_SHARE);
  if (detour > 1) return null;

  const offCourseDeg =
    typeof aircraft.trackDeg === "number"
      ? Math.abs(wrapSigned(aircraft.trackDeg - initialBearingDeg(aircraft, destination)))
      : OFF_COURSE_DEG;
  const isLeaving = flownKm < TERMINAL_AREA_KM;
  const isArriving = leftKm < TERMINAL_AREA_KM;
  if (!isLeaving && !isArriving) {
    return offCourseDeg > OFF_COURSE_DEG ? null : detour + offCourseDeg / 180;
  }
  if (isOverflying(origin, flownKm, aircraft) || isOverflying(destination, leftKm, aircraft)) {
    return null;
  }

  const climb = climbSign(aircraft);
  // Only an aircraft low in the circuit, or in a hold, flies away from where it is going.
  const nearEnd = flownKm < leftKm ? origin : destination;
  const heightFt = heightAboveFt(nearEnd, aircraft) ?? 0;
  const isClimbingAway = nearEnd === destination && climb > 0 && heightFt > LOW_FT;
  if (offCourseDeg > OFF_COURSE_DEG && (heightFt > HIGHEST_TURN_FT || isClimbingAway)) return null;
  // Coming down low at the origin, far from the destination, is some other flight's arrival.
  const isLow = (heightAboveFt(origin, aircraft) ?? LOW_FT) < LOW_FT;
  if (climb < 0 && isLow && !isArriving && leftKm > 2 * TERMINAL_AREA_KM) return null;

  // At a hub one leg ends where the next begins, and climb or descent tells them apart.
  const expectedClimb = flownKm < leftKm ? 1 : -1;
  return detour + offCourseDeg / 180 - 2 * climb * expectedClimb;
}

/** On the ground between two legs, nothing says whether it has landed or is about to leave. */
function legOnGround(legs, aircraft) {
  const isAt = (airport) => groundDistanceKm(airport, aircraft) <= ON_AIRPORT_KM;
  const touching = legs.filter(({ origin, destination }) => isAt(origin) || isAt(destination));
  return touching.length === 1 ? touching[0] : null;
}

/** The `{ origin, destination }` that fits the aircraft's position, track and climb, or null. */
export function chooseLeg(stops, aircraft) {
  if (!stops) return null;
  const legs = stops.slice(1).map((destination, index) => ({ origin: stops[index], destination }));
  if (aircraft.altFt === "ground") return legOnGround(legs, aircraft);

  let best = null;
  let bestMisfit = Infinity;
  for (const leg of legs) {
    const misfit = misfitOf(leg, aircraft);
    if (misfit !== null && misfit < bestMisfit) [best, bestMisfit] = [leg, misfit];
  }
  return best;
}
