// Keeps the app running with the phone locked, through location updates on "while using" permission.
import * as Location from "expo-location";
import { Platform } from "react-native";
import { BACKGROUND_POLL_MS } from "../config.js";
import { foreground } from "./foreground.js";
import { sessionModule } from "./sessionModule.js";

export const LOCATION_TASK = "session-location";

const isAndroid = Platform.OS === "android";
const UPDATE_OPTIONS = isAndroid
  ? {
      accuracy: Location.Accuracy.High,
      timeInterval: BACKGROUND_POLL_MS,
      // The default distance gives a phone that lies still no updates.
      distanceInterval: 0,
      foregroundService: {
        notificationTitle: "Session running",
        notificationBody: "Using your location to follow the aircraft near you.",
        killServiceOnDestroy: false,
      },
    }
  : {
      accuracy: Location.Accuracy.Balanced,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    };

let ticks = null;

async function ensureUpdates() {
  // Both platforms start updates only from the foreground. A woken app finds them running.
  if (!foreground.getSnapshot()) {
    return Location.hasStartedLocationUpdatesAsync(LOCATION_TASK);
  }
  if (!(await Location.getForegroundPermissionsAsync()).granted) return false;
  await Location.startLocationUpdatesAsync(LOCATION_TASK, UPDATE_OPTIONS);
  return true;
}

/** Resolves to whether updates run. Android stops JavaScript's timers, so there it calls `onTick`. */
export async function startBackgroundUpdates({ tickMs, remainingMs, onTick }) {
  if (!(await ensureUpdates())) return false;
  if (isAndroid) {
    ticks?.remove();
    ticks = sessionModule().addListener("onTick", onTick);
    sessionModule().startTicking(tickMs, remainingMs);
  }
  return true;
}

export async function stopBackgroundUpdates() {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  }
  if (isAndroid) {
    ticks?.remove();
    ticks = null;
    sessionModule().stopTicking();
  }
}
