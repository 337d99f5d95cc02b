// Any number of aircraft that keep flying within 25 km of the observer, each in its own orbit.
import { HOUR_MS, NAUTICAL_MILE_KM } from "../../src/config.js";
import { pointAt, RADIANS, wrapBearing } from "../../src/sky/geometry.js";
import { OBSERVER, recordAt } from "./feedRecords.js";

const AIRLINES = ["BAW", "EZY", "RYR", "DLH", "KLM", "AFR", "VIR"];
const TYPES = ["A320", "B738", "A21N", "B77W", "A359", "C172"];
const ORBIT_KM = 8;
const FARTHEST_CENTRE_KM = 16;
// Turning by this angle each time spreads any number of points evenly.
const GOLDEN_ANGLE_DEG = 137.508;

export const circlingTraffic = (count, timeMs) =>
  Array.from({ length: count }, (_, index) => {
    const gs = 180 + (index % 17) * 10;
    const flownKm = (gs * NAUTICAL_MILE_KM * timeMs) / HOUR_MS;
    const aroundDeg = wrapBearing(index * 53 + flownKm / ORBIT_KM / RADIANS);
    const centreKm = FARTHEST_CENTRE_KM * Math.sqrt(index / count);
    return recordAt({
      ...pointAt(pointAt(OBSERVER, index * GOLDEN_ANGLE_DEG, centreKm), aroundDeg, ORBIT_KM),
      hex: (0x400000 + index).toString(16),
      flight: `${AIRLINES[index % AIRLINES.length]}${index + 1}`,
      r: `G-${(1000 + index).toString(36).toUpperCase()}AB`,
      t: TYPES[index % TYPES.length],
      heightM: 2500 + (index % 23) * 300,
      gs,
      track: wrapBearing(aroundDeg + 90),
      baro_rate: 0,
    });
  });
