import { eraseDatabase } from "../storage/eraseDatabase";
import { deleteSettings } from "../storage/settings";
import { resetAppIcon } from "./appIcon";
import { startApp, stopApp, stopBackgroundTasks } from "./appStore";
import { getDatabase, getServices } from "./dependencies";
import { deleteCachedEntitlement } from "./entitlementStore";
import { cancelAllReminders } from "./reminderStore";
import { prepareSyncDeletion } from "./syncStore";

/** Erases this device and restarts the app at Setup. After a rejection the app runs on with what remains. */
export const deleteAllData = async () => {
  try {
    await prepareSyncDeletion();
    stopBackgroundTasks();
    // Reminders hold no personal data and the restart reconciles them, so they cannot block the deletion.
    await cancelAllReminders().catch(() => {});
    await resetAppIcon();
    await deleteCachedEntitlement();
    await getServices().files.deleteTemporaryFiles();
    await eraseDatabase(getDatabase());
    await deleteSettings();
    stopApp();
  } finally {
    await startApp();
  }
};
