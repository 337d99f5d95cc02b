// Opens the page of the system's settings on which a location problem can be put right.
import { Linking, Platform } from "react-native";

/** Android keeps its location switch apart from the app's permissions. */
export const openLocationSettings = (problem) =>
  problem === "off" && Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : Linking.openSettings();
