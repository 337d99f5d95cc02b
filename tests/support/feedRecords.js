// Feed records placed around an observer.
import { FOOT_M } from "../../src/config.js";
import { pointAt, RADIANS } from "../../src/sky/geometry.js";

/** Kew, in London. It has more decimals than may ever reach the feed. */
export const OBSERVER = { lat: 51.478312, lon: -0.295671, altitudeM: 10 };

/**
 * An airliner that holds still, `groundKm` from the observer on `bearingDeg`. Its height is
 * `elevationDeg` above the horizon, or else `heightM` above the observer. Every other field, such
 * as `hex`, `flight`, `gs` or `alt_baro`, goes into the record as given.
 */
export function recordAt({
  observer = OBSERVER,
  bearingDeg = 45,
  groundKm = 3,
  elevationDeg,
  heightM = elevationDeg === undefined ? 1500 : groundKm * 1000 * Math.tan(elevationDeg * RADIANS),
  ...fields
} = {}) {
  return {
    hex: "4ca7b5",
    type: "adsb_icao",
    flight: "RYR123  ",
    r: "EI-DCL",
    t: "B738",
    ...pointAt(observer, bearingDeg, groundKm),
    alt_baro: Math.round(((observer.altitudeM ?? 0) + heightM) / FOOT_M),
    gs: 0,
    track: 270,
    squawk: "2201",
    emergency: "none",
    category: "A3",
    seen_pos: 0,
    ...fields,
  };
}
