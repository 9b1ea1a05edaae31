import AsyncStorage from "@react-native-async-storage/async-storage";

const SETTINGS_KEY = "settings";

export const DEFAULT_SETTINGS = {
  discreetMode: false,
  biometricLock: false,
  syncEnabled: false,
  reminderTime: null,
  appIcon: "default",
  focusShowsPlan: true,
};

export const readSettings = async () => ({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(await AsyncStorage.getItem(SETTINGS_KEY)),
});

export const writeSettings = (settings) =>
  AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));

export const deleteSettings = () => AsyncStorage.removeItem(SETTINGS_KEY);
