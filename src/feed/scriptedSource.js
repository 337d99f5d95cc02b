// An AircraftSource that answers from a script, for replays and tests.
import { NAUTICAL_MILE_KM } from "../config.js";
import { groundDistanceKm } from "../sky/geometry.js";
import { errorForStatus } from "./feedError.js";

/**
 * `script(request)` gives `{ ac, now }`, `{ error: status }` or a promise of either, and may throw.
 * Answers are cut to the radius asked for, as the feed's are.
 */
export function createScriptedSource(script) {
  return {
    async fetchNear(lat, lon, radiusNm) {
      const request = { lat, lon, radiusNm };
      const { ac, now = null, error } = await script(request);
      if (error !== undefined) throw errorForStatus(error);
      // A record with no readable position has no distance, and is left for the reader to judge.
      const isBeyond = (record) =>
        typeof record?.lat === "number" &&
        typeof record.lon === "number" &&
        groundDistanceKm(request, record) > radiusNm * NAUTICAL_MILE_KM;
      const near = ac.filter((record) => !isBeyond(record));
      return { ac: near, now, bytes: JSON.stringify(near).length };
    },
  };
}

/** A script that gives the newest of `answers`, in order of `now`, not later than the clock. */
export function recordedScript(answers, clock) {
  let index = 0;
  return () => {
    while (answers[index + 1]?.now <= clock.now()) index++;
    return answers[index];
  };
}
