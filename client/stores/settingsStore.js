import { Mutex } from "async-mutex";
import {
  DEFAULT_SETTINGS,
  readSettings,
  writeSettings,
} from "../storage/settings";
import { createStore } from "./createStore";

export const useSettingsStore = createStore(DEFAULT_SETTINGS);

const writeMutex = new Mutex();

export const loadSettings = async () =>
  useSettingsStore.setState(await readSettings());

export const updateSettings = (changes) =>
  writeMutex.runExclusive(async () => {
    await writeSettings({ ...useSettingsStore.getState(), ...changes });
    useSettingsStore.setState(changes);
  });
