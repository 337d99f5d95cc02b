// A phone held in a given way, as each platform's sensors would report it. It works from the
// platforms' definitions, and shares no formula with the app.
const RADIANS = Math.PI / 180;
// The platforms' angles are undefined for a phone that is exactly upright, which no hand manages.
const TREMBLE_DEG = 1e-5;

const combine = (one, oneShare, other, otherShare) =>
  one.map((part, index) => part * oneShare + other[index] * otherShare);

/**
 * The phone's own axes as [east, north, up]: x to its right, y to its top, z out of the screen.
 * Its back aims along the bearing and elevation, which may pass 90°. Roll is clockwise.
 */
export function holdPhone({ bearingDeg, elevationDeg, rollDeg = 0 }) {
  const [bearing, elevation, roll] = [bearingDeg, elevationDeg + TREMBLE_DEG, rollDeg].map(
    (degrees) => degrees * RADIANS,
  );
  const forward = [Math.sin(bearing), Math.cos(bearing), 0];
  const right = [Math.cos(bearing), -Math.sin(bearing), 0];
  const top = combine(forward, -Math.sin(elevation), [0, 0, 1], Math.cos(elevation));
  return {
    x: combine(right, Math.cos(roll), top, -Math.sin(roll)),
    y: combine(right, Math.sin(roll), top, Math.cos(roll)),
    z: combine(forward, -Math.cos(elevation), [0, 0, 1], -Math.sin(elevation)),
  };
}

/** SensorManager.getOrientation, then the signs that expo-sensors gives it. */
export function androidRotation({ x, y, z }) {
  const azimuth = Math.atan2(y[0], y[1]);
  const pitch = Math.asin(-y[2]);
  const roll = Math.atan2(-x[2], z[2]);
  return { alpha: -azimuth, beta: -pitch, gamma: roll };
}

/** CMAttitude's yaw, pitch and roll, in a frame whose axes are magnetic north, west and up. */
export function iosRotation(axes) {
  const [x, y, z] = [axes.x, axes.y, axes.z].map(([east, north, up]) => [north, -east, up]);
  return { alpha: Math.atan2(-y[0], y[1]), beta: Math.asin(y[2]), gamma: Math.atan2(-x[2], z[2]) };
}

/** A DeviceOrientationEvent's degrees: beta covers the whole circle, and gamma only half. */
export function browserOrientation(axes) {
  const [alpha, beta, gamma] = Object.values(androidRotation(axes)).map((part) => part / RADIANS);
  if (Math.abs(gamma) < 90) return { alpha: (alpha + 360) % 360, beta, gamma };
  return {
    alpha: alpha + 180,
    beta: (beta < 0 ? -180 : 180) - beta,
    gamma: gamma - Math.sign(gamma) * 180,
  };
}
