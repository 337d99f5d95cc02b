// Settings live in AsyncStorage, which stays out of the phone's backups.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { readStoredSettings } from "../settings.js";

const KEY = "settings";

export const loadSettings = async () => readStoredSettings(await AsyncStorage.getItem(KEY));

export const saveSettings = (settings) => AsyncStorage.setItem(KEY, JSON.stringify(settings));

export const eraseSettings = () => AsyncStorage.removeItem(KEY);
