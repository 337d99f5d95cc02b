// Distances and directions on a spherical Earth.

export const RADIANS = Math.PI / 180;
export const EARTH_RADIUS_KM = 6371;

/** Any angle, as 0 up to 360. */
export const wrapBearing = (degrees) => ((degrees % 360) + 360) % 360;

/** Any angle or longitude, as −180 up to 180. */
export const wrapSigned = (degrees) => wrapBearing(degrees + 180) - 180;

/** The haversine distance between two `{ lat, lon }` points. */
export function groundDistanceKm(from, to) {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const eastward = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const haversine =
    northward * northward +
    Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward * eastward;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The initial great-circle bearing. */
export function initialBearingDeg(from, to) {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const across = (to.lon - from.lon) * RADIANS;
  const east = Math.sin(across) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return wrapBearing(Math.atan2(east, north) / RADIANS);
}

/** Where a great circle leads after `distanceKm`. */
export function pointAt(from, bearingDeg, distanceKm) {
  const arc = distanceKm / EARTH_RADIUS_KM;
  const bearing = bearingDeg * RADIANS;
  const sinLat = Math.sin(from.lat * RADIANS);
  const cosLat = Math.cos(from.lat * RADIANS);
  const sinEnd = sinLat * Math.cos(arc) + cosLat * Math.sin(arc) * Math.cos(bearing);
  const across = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * cosLat,
    Math.cos(arc) - sinLat * sinEnd,
  );
  return {
    lat: Math.asin(Math.max(-1, Math.min(1, sinEnd))) / RADIANS,
    lon: wrapSigned(from.lon + across / RADIANS),
  };
}
