// The closest point of a flight between two measured positions.
import { groundDistanceKm, initialBearingDeg, RADIANS } from "./geometry.js";
import { elevationOf, slantOf } from "./sightLine.js";

function offsetKm(site, place, heightM) {
  const groundKm = groundDistanceKm(site, place);
  const bearing = initialBearingDeg(site, place) * RADIANS;
  return {
    east: groundKm * Math.sin(bearing),
    north: groundKm * Math.cos(bearing),
    up: (heightM - site.heightM) / 1000,
  };
}

/** Where the straight line between two fixes, at their true heights, comes nearest to the site. */
export function closestBetween(site, from, fromHeightM, to, toHeightM) {
  const start = offsetKm(site, from, fromHeightM);
  const end = offsetKm(site, to, toHeightM);
  const east = end.east - start.east;
  const north = end.north - start.north;
  const up = end.up - start.up;
  const squaredKm = east * east + north * north + up * up;
  const towards = -(start.east * east + start.north * north + start.up * up);
  const share = squaredKm > 0 ? Math.max(0, Math.min(1, towards / squaredKm)) : 0;
  const groundKm = slantOf(start.east + east * share, start.north + north * share);
  const upKm = start.up + up * share;
  return {
    groundKm,
    distanceKm: slantOf(groundKm, upKm),
    elevationDeg: elevationOf(groundKm, upKm),
  };
}
