// Ground radar rebroadcasts some aircraft under a second, made-up address that starts with "~".
import { SECOND_MS } from "../config.js";
import { groundDistanceKm, wrapSigned } from "./geometry.js";
import { KNOT_KM_S } from "./motion.js";

const APART_IN_AIR_KM = 1;
const APART_ON_GROUND_KM = 0.05;
const APART_FT = 400;
const APART_DEG = 30;
const LONGEST_LAG_S = 15;

const differs = (first, second, most) =>
  first !== null && second !== null && Math.abs(first - second) > most;

export const hasMadeUpAddress = (hex) => hex[0] === "~";

/** Whether `target` flies with `real`: same place, height and track. */
export function isEchoOf(target, real) {
  if (target.isOnGround !== real.isOnGround) return false;
  if (differs(target.pressureFt, real.pressureFt, APART_FT)) return false;
  const hasTracks = target.trackDeg !== null && real.trackDeg !== null;
  if (hasTracks && Math.abs(wrapSigned(target.trackDeg - real.trackDeg)) > APART_DEG) return false;
  const lagS = Math.min(LONGEST_LAG_S, Math.abs(target.at - real.at) / SECOND_MS);
  const flownKm = (real.speedKt ?? 0) * KNOT_KM_S * lagS;
  const apartKm = target.isOnGround ? APART_ON_GROUND_KM : APART_IN_AIR_KM;
  return groundDistanceKm(target, real) <= apartKm + flownKm;
}
