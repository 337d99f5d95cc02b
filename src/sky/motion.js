// How an aircraft moves on from its last fix. Turns, speed changes and climbs fade with time.
import { NAUTICAL_MILE_KM, SECOND_MS } from "../config.js";
import { pointAt, RADIANS, wrapBearing, wrapSigned } from "./geometry.js";

export const KNOT_KM_S = NAUTICAL_MILE_KM / 3600;

const TURN_FADE_S = 12;
const SPEED_FADE_S = 12;
const CLIMB_FADE_S = 60;
const SETTLED_AFTER_S = 3 * TURN_FADE_S;
const SHORTEST_BASELINE_S = 0.9;
const LONGEST_BASELINE_S = 35;
const TIGHTEST_TURN_DEG_S = 8;
const HARDEST_ACCELERATION_KT_S = 4;
// Where two samples integrate a gentle curve best (Gauss–Legendre).
const EARLY_SAMPLE = 0.2113;
const LATE_SAMPLE = 0.7887;

const limit = (value, most) => (value > most ? most : value < -most ? -most : value);

/** How many seconds' worth of a rate add up in `seconds`, while the rate dies away. */
const fadedS = (seconds, fadeS) => fadeS * (1 - Math.exp(-seconds / fadeS));

/** The rates of change at `fix`, judged against the fix before it, which may be null. */
export function estimateMotion(fix, earlier) {
  const motion = { turnDegS: 0, accelerationKtS: 0, climbFtMin: fix.climbFtMin };
  if (earlier === null || fix.isOnGround || earlier.isOnGround) return motion;
  const spanS = (fix.at - earlier.at) / SECOND_MS;
  if (spanS < SHORTEST_BASELINE_S || spanS > LONGEST_BASELINE_S) return motion;
  if (fix.trackDeg !== null && earlier.trackDeg !== null) {
    motion.turnDegS = limit(
      wrapSigned(fix.trackDeg - earlier.trackDeg) / spanS,
      TIGHTEST_TURN_DEG_S,
    );
  }
  if (fix.speedKt !== null && earlier.speedKt !== null) {
    motion.accelerationKtS = limit(
      (fix.speedKt - earlier.speedKt) / spanS,
      HARDEST_ACCELERATION_KT_S,
    );
  }
  if (fix.climbFtMin === null && fix.pressureFt !== null && earlier.pressureFt !== null) {
    motion.climbFtMin = ((fix.pressureFt - earlier.pressureFt) / spanS) * 60;
  }
  return motion;
}

const trackAfter = (fix, motion, seconds) =>
  fix.trackDeg + motion.turnDegS * fadedS(seconds, TURN_FADE_S);

const speedAfter = (fix, motion, seconds) =>
  Math.max(0, fix.speedKt + motion.accelerationKtS * fadedS(seconds, SPEED_FADE_S));

/** Feet gained in the `seconds` after the fix. */
export const climbedFt = (motion, seconds) =>
  ((motion.climbFtMin ?? 0) / 60) * fadedS(seconds, CLIMB_FADE_S);

/** `{ lat, lon, trackDeg, speedKt }`, `seconds` after the fix. */
export function project(fix, motion, seconds) {
  if (seconds === 0 || fix.trackDeg === null || !fix.speedKt) return fix;
  const curvedS = Math.min(seconds, SETTLED_AFTER_S);
  const trackDeg = trackAfter(fix, motion, curvedS);
  const speedKt = speedAfter(fix, motion, curvedS);
  const early = trackAfter(fix, motion, curvedS * EARLY_SAMPLE) * RADIANS;
  const late = trackAfter(fix, motion, curvedS * LATE_SAMPLE) * RADIANS;
  const last = trackDeg * RADIANS;
  const earlyRun = (speedAfter(fix, motion, curvedS * EARLY_SAMPLE) * curvedS) / 2;
  const lateRun = (speedAfter(fix, motion, curvedS * LATE_SAMPLE) * curvedS) / 2;
  const lastRun = speedKt * (seconds - curvedS);
  const east = earlyRun * Math.sin(early) + lateRun * Math.sin(late) + lastRun * Math.sin(last);
  const north = earlyRun * Math.cos(early) + lateRun * Math.cos(late) + lastRun * Math.cos(last);
  const runKm = Math.sqrt(east * east + north * north) * KNOT_KM_S;
  const { lat, lon } = pointAt(fix, Math.atan2(east, north) / RADIANS, runKm);
  return { lat, lon, trackDeg: wrapBearing(trackDeg), speedKt };
}
