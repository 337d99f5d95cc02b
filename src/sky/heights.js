// True height above sea level, from satellite height where credible, else corrected pressure height.
import { FOOT_M, MINUTE_MS } from "../config.js";

const BAND_FT = 3000;
const NEIGHBOURING_BANDS = [0, -1, 1, -2, 2, -3, 3];
const BAND_LIFETIME_MS = 10 * MINUTE_MS;
// Weather moves pressure altitude by this much at sea level, and temperature by a share of the height.
const WEATHER_FT = 1700;
const TEMPERATURE_SHARE = 0.07;
const RADAR_DOUBT_FT = 1000;
const AGREEMENT_FT = 400;
const AGREEMENT_SHARE = 0.02;
const QUORUM = 3;
// About the height at which most people live.
const USUAL_GROUND_M = 200;
// An airliner flies this slowly only just after take-off or just before landing.
const AIRLINER_CATEGORIES = ["A3", "A4", "A5"];
const SLOWEST_APPROACH_KT = 100;
const FASTEST_APPROACH_KT = 170;
const USUAL_CLEARANCE_M = 150;

const bandOf = (pressureFt) => Math.floor(pressureFt / BAND_FT);

function isPlausible({ pressureFt, ellipsoidFt, isFromRadar }) {
  const mostFt = isFromRadar ? RADAR_DOUBT_FT : WEATHER_FT + TEMPERATURE_SHARE * pressureFt;
  return Math.abs(ellipsoidFt - pressureFt) <= mostFt;
}

/** Learns from nearby aircraft how far satellite height lies above pressure height, band by band. */
export function createHeightModel() {
  const bands = new Map();

  function nearestBand(pressureFt) {
    const own = bandOf(pressureFt);
    for (let index = 0; index < NEIGHBOURING_BANDS.length; index++) {
      const band = bands.get(own + NEIGHBOURING_BANDS[index]);
      if (band !== undefined) return band;
    }
    return null;
  }

  function isCredible(fix) {
    const band = bands.get(bandOf(fix.pressureFt));
    if (band === undefined || band.count < QUORUM) return isPlausible(fix);
    const apartFt = Math.abs(fix.ellipsoidFt - fix.pressureFt - band.offsetFt);
    return apartFt <= AGREEMENT_FT + AGREEMENT_SHARE * fix.pressureFt;
  }

  return {
    learn(fixes, now) {
      const samples = new Map();
      for (const fix of fixes) {
        if (fix.pressureFt === null || fix.ellipsoidFt === null) continue;
        if (fix.isFromRadar || !isPlausible(fix)) continue;
        const key = bandOf(fix.pressureFt);
        if (!samples.has(key)) samples.set(key, []);
        samples.get(key).push(fix.ellipsoidFt - fix.pressureFt);
      }
      for (const [key, offsets] of samples) {
        const offsetFt = Float64Array.from(offsets).sort()[offsets.length >> 1];
        bands.set(key, { offsetFt, count: offsets.length, at: now });
      }
      for (const [key, { at }] of bands) if (now - at > BAND_LIFETIME_MS) bands.delete(key);
    },

    /** Metres above sea level, or null on the ground and where no height is reported. */
    heightM(fix, geoidM) {
      const { isOnGround, pressureFt, ellipsoidFt } = fix;
      if (isOnGround) return null;
      if (ellipsoidFt !== null && (pressureFt === null || isCredible(fix))) {
        return ellipsoidFt * FOOT_M - geoidM;
      }
      if (pressureFt === null) return null;
      const band = nearestBand(pressureFt);
      return band === null ? pressureFt * FOOT_M : (pressureFt + band.offsetFt) * FOOT_M - geoidM;
    },

    clear: () => bands.clear(),
  };
}

const isNearRunway = ({ category, speedKt }) =>
  AIRLINER_CATEGORIES.includes(category) &&
  speedKt >= SLOWEST_APPROACH_KT &&
  speedKt <= FASTEST_APPROACH_KT;

/** A guess at the ground's height from traffic on or near a runway, or Infinity if there is none. */
export function groundUnderTraffic(fixes) {
  let groundM = Infinity;
  for (const fix of fixes) {
    const heightM = (fix.pressureFt ?? fix.ellipsoidFt ?? Infinity) * FOOT_M;
    if (fix.isOnGround) groundM = Math.min(groundM, heightM);
    else if (isNearRunway(fix)) {
      groundM = Math.min(groundM, Math.max(0, heightM - USUAL_CLEARANCE_M));
    }
  }
  return groundM;
}

/** The observer's height above sea level: the phone's, else the nearest airport's, else a guess. */
export function observerHeightM({ altitudeM, datum }, { geoidM, groundM, guessedM }) {
  if (altitudeM !== null) return datum === "ellipsoid" ? altitudeM - geoidM : altitudeM;
  return groundM ?? (Number.isFinite(guessedM) ? guessedM : USUAL_GROUND_M);
}
