// Stand-ins for the native side of the iOS widget service. Import this before the service.
import { DeviceEventEmitter, NativeModules } from "react-native";

const createEmitter = (prefix) => ({
  addListener: (eventName, listener) =>
    DeviceEventEmitter.addListener(`${prefix}.${eventName}`, listener),
  emit: (eventName, event) =>
    DeviceEventEmitter.emit(`${prefix}.${eventName}`, event),
});

/** The App Group's UserDefaults, keyed by `<suite>/<key>`. */
export const sharedDefaults = new Map();

export const nativeModules = {
  BackupExclusion: { createExcludedDirectory: jest.fn(async () => {}) },
  SystemShortcuts: {
    modelIdentifier: "iPhone17,1",
    ...createEmitter("SystemShortcuts"),
  },
  ExtensionStorage: {
    get: (key, suite) => sharedDefaults.get(`${suite}/${key}`) ?? null,
    remove: (key, suite) => sharedDefaults.delete(`${suite}/${key}`),
    reloadWidget: jest.fn(),
  },
};

export const watchModule = {
  addListener: () => {},
  removeListeners: () => {},
  getIsPaired: async () => true,
  updateApplicationContext: jest.fn(),
};

Object.assign(globalThis.expo.modules, nativeModules);
NativeModules.WatchConnectivity = watchModule;
