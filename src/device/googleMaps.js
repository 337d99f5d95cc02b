// Google's map, in a build that has its key. Without one it crashes, so it is never even loaded.
import Constants from "expo-constants";
import { Platform } from "react-native";

const hasKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;

export const googleMaps = hasKey
  ? {
      library: require("react-native-maps"),
      markerImages: require("../../assets/markers/index.js").markerImages,
    }
  : null;
