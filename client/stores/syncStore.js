import { readQueueState } from "../storage/syncQueue";
import { createStatusError } from "../sync/errors";
import { DAY_COUNT_TYPES, finishJoin } from "../sync/join";
import { deriveKeys } from "../sync/keys";
import { generateSyncCode } from "../sync/syncCode";
import { getServices } from "./dependencies";
import { removeLocalValue } from "./localValues";
import { commitChanges } from "./recordStore";
import { updateSettings, useSettingsStore } from "./settingsStore";
import {
  addPendingDeletion,
  loadPendingDeletions,
  startDeletionRetries,
  stopDeletionRetries,
} from "./syncDeletions";
import { startSyncEngine, stopSyncEngine, syncNow } from "./syncEngine";
import { createPairing, deletePairing, loadSyncCode } from "./syncPairing";
import {
  refreshSyncStatus,
  REVOCATION_NOTICE_KEY,
  useSyncStatusStore,
} from "./syncStatusStore";

const REVOKED_STATUS = 410;

let loadController = null;

const stopSync = () => {
  loadController?.abort();
  stopSyncEngine();
  stopDeletionRetries();
};

const loadSync = async (signal) => {
  const code = await loadSyncCode();
  const queueState = await readQueueState();
  await refreshSyncStatus();
  if (signal.aborted) {
    return;
  }
  useSyncStatusStore.setState({ loadStatus: "ready", code, queueState });
  if (code && useSettingsStore.getState().syncEnabled) {
    startSyncEngine();
  }
};

/** Starts sync if it is on, and sends any pending deletion. Returns the stop function. */
export const startSync = () => {
  stopSync();
  if (!getServices().syncTransport.isAvailable) {
    useSyncStatusStore.setState({ loadStatus: "unavailable" });
    return stopSync;
  }
  loadController = new AbortController();
  loadSync(loadController.signal).catch(() =>
    useSyncStatusStore.setState({ loadStatus: "failed" }),
  );
  startDeletionRetries();
  return stopSync;
};

/** Stops sync, stores the deletion of the synced copy and forgets the code. The next `startSync` sends it. */
export const prepareSyncDeletion = async () => {
  const code = await loadSyncCode();
  if (code) {
    await addPendingDeletion(deriveKeys(code).token);
  }
  stopSync();
  await deletePairing();
};

/** Deletes the synced copy and keeps the records on this device. */
export const deleteSyncedCopy = async () => {
  await prepareSyncDeletion();
  startDeletionRetries();
};

/** Forgets the code and leaves the synced copy on the server. */
export const forgetSyncCode = async () => {
  stopSyncEngine();
  await deletePairing();
};

export const turnSyncOn = async () => {
  await updateSettings({ syncEnabled: true });
  startSyncEngine();
};

export const turnSyncOff = async () => {
  await updateSettings({ syncEnabled: false });
  stopSyncEngine();
};

const replaceSyncCode = async (code, { isJoining, shouldDeleteOldCopy }) => {
  await (shouldDeleteOldCopy ? deleteSyncedCopy() : forgetSyncCode());
  await createPairing(code, { isJoining });
  await turnSyncOn();
};

export const startNewSync = ({ shouldDeleteOldCopy = false } = {}) =>
  replaceSyncCode(generateSyncCode(), {
    isJoining: false,
    shouldDeleteOldCopy,
  });

/** Rejects with a `SyncError` unless the server holds a synced copy for `code`. */
export const verifySyncCode = async (code) => {
  const { token } = deriveKeys(code);
  if ((await loadPendingDeletions()).includes(token)) {
    throw createStatusError(REVOKED_STATUS);
  }
  await getServices().syncTransport.getRecords({ token, since: 0 });
};

export const joinSync = (code, { shouldDeleteOldCopy = false } = {}) =>
  replaceSyncCode(code, { isJoining: true, shouldDeleteOldCopy });

export const resolveStartDateConflict = async (runStartDate) => {
  await commitChanges(DAY_COUNT_TYPES, (connection) =>
    finishJoin(connection, runStartDate),
  );
  await refreshSyncStatus();
  syncNow();
};

export const dismissRevocationNotice = async () => {
  useSyncStatusStore.setState({ hasRevocationNotice: false });
  await removeLocalValue(REVOCATION_NOTICE_KEY);
};
