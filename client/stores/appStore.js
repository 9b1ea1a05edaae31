import { NewerDatabaseError } from "../storage/database";
import { startClock } from "./clockStore";
import { createStore, resetStores } from "./createStore";
import { startTemporaryFileCleanup } from "./dataExport";
import { openDatabase } from "./dependencies";
import { loadEntitlement, startEntitlementChecks } from "./entitlementStore";
import { startLock } from "./lockStore";
import { refreshRecords } from "./recordStore";
import { startReminders } from "./reminderStore";
import { loadSettings } from "./settingsStore";
import { startSync } from "./syncStore";
import { startWidgetUpdates } from "./widgetStore";

/** Each task starts synchronously, after settings and cached records load, and returns its stop function. */
const BACKGROUND_TASKS = [
  startClock,
  startLock,
  startEntitlementChecks,
  startReminders,
  startSync,
  startTemporaryFileCleanup,
  startWidgetUpdates,
];

/** `status` is "loading", "ready", "failed" or "newerDatabase". */
export const useAppStore = createStore({ status: "loading" });

let stopFunctions = [];

export const startApp = async () => {
  try {
    await Promise.all([loadSettings(), loadEntitlement(), openDatabase()]);
    await refreshRecords();
  } catch (error) {
    useAppStore.setState({
      status: error instanceof NewerDatabaseError ? "newerDatabase" : "failed",
    });
    return;
  }
  stopBackgroundTasks();
  stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask());
  useAppStore.setState({ status: "ready" });
};

export const stopBackgroundTasks = () => {
  stopFunctions.forEach((stopTask) => stopTask());
  stopFunctions = [];
};

/** Stops the background tasks and clears all state in memory, which unmounts every screen. */
export const stopApp = () => {
  stopBackgroundTasks();
  resetStores();
};
