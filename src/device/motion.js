// The phone's attitude and compass, in one convention for both platforms.
import { getForegroundPermissionsAsync, watchHeadingAsync } from "expo-location";
import { DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";

const READING_MS = 33;
// Both platforms grade the compass from 0 to 3. On iOS, 1 is an error of over 35°.
const LOWEST_GOOD_ACCURACY = 2;
// At zero yaw an Android phone has its top edge to magnetic north. An iPhone has its right edge
// there (xMagneticNorthZVertical), which is a quarter turn further anticlockwise.
const YAW_OFFSET = Platform.OS === "ios" ? Math.PI / 2 : 0;

// The heading needs the location permission, which someone with a typed location may have refused.
// The attitude needs none, so the arrow still works for them, without this second opinion.
async function watchCompass(onCompass) {
  if (!(await getForegroundPermissionsAsync()).granted) return null;
  return watchHeadingAsync(
    ({ magHeading, accuracy }) =>
      onCompass({ magneticDeg: magHeading, isPoor: accuracy < LOWEST_GOOD_ACCURACY }),
    () => onCompass({ magneticDeg: null, isPoor: true }),
  );
}

/** Starts the sensors, and returns what stops them. A phone without them reports nothing. */
export function watchMotion({ onRotation, onCompass, onProblem }) {
  DeviceMotion.setUpdateInterval(READING_MS);
  // Android's first events come before the rotation sensor has spoken.
  const motion = DeviceMotion.addListener(
    ({ rotation }) => rotation && onRotation({ ...rotation, alpha: rotation.alpha + YAW_OFFSET }),
  );
  const compass = watchCompass(onCompass).catch((error) => void onProblem(error));
  return () => {
    motion.remove();
    compass.then((subscription) => subscription?.remove());
  };
}
