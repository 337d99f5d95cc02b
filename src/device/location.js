// The phone's position while the app is in front.
import * as Location from "expo-location";
import { Platform } from "react-native";

const FIX_INTERVAL_MS = 5000;
const FIX_DISTANCE_M = 10;
const LAST_FIX_LIFETIME_MS = 120_000;

export const askForLocation = async () =>
  (await Location.requestForegroundPermissionsAsync()).granted;

/** Only iOS measures height from sea level, and only for fixes in the foreground. */
export const datumOf = ({ fromBackground }) =>
  Platform.OS === "ios" && !fromBackground ? "sea" : "ellipsoid";

/** Resolves to a function that stops it. `onProblem` gets "denied", "off" or "noFix". */
export async function followPosition({ onFix, onProblem }) {
  const refuse = (problem) => {
    onProblem(problem);
    return () => {};
  };
  if (!(await Location.hasServicesEnabledAsync())) return refuse("off");
  if (!(await Location.getForegroundPermissionsAsync()).granted) return refuse("denied");

  // A fresh fix can take many seconds, and a recent one shows the sky at once.
  const recent = await Location.getLastKnownPositionAsync({ maxAge: LAST_FIX_LIFETIME_MS });
  if (recent) onFix(recent);
  const subscription = await Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.High,
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: FIX_DISTANCE_M,
      // That dialog would come back each time the app returns to the front.
      mayShowUserSettingsDialog: false,
    },
    onFix,
    () => onProblem("noFix"),
  );
  return () => subscription.remove();
}
