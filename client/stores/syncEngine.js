// Runs sync while it is on, and publishes its state.
import { RECORD_TYPES } from "../domain/schemas";
import { writeQueueState } from "../storage/syncQueue";
import { getErrorReason } from "../sync/errors";
import { deriveKeys } from "../sync/keys";
import { retryQuarantinedRecords } from "../sync/pull";
import { runSync } from "../sync/runSync";
import { createScheduler } from "../sync/scheduler";
import { subscribeToResume } from "../utils/appState";
import { getDatabase, getServices } from "./dependencies";
import { saveLocalValue } from "./localValues";
import { refreshRecords, subscribeToRecords } from "./recordStore";
import { requestPermissionForPlans } from "./reminderStore";
import { deletePairing } from "./syncPairing";
import {
  refreshSyncStatus,
  REVOCATION_NOTICE_KEY,
  useSyncStatusStore,
} from "./syncStatusStore";

const WRITE_DEBOUNCE_MS = 1000;

let engine = null;

export const stopSyncEngine = () => {
  engine?.controller.abort();
  engine = null;
  useSyncStatusStore.setState({ isSyncing: false, progress: null });
};

const handleRevocation = async () => {
  await saveLocalValue(REVOCATION_NOTICE_KEY, true);
  stopSyncEngine();
  await deletePairing();
};

const createSession = (code, signal) => ({
  database: getDatabase(),
  transport: getServices().syncTransport,
  keys: deriveKeys(code),
  signal,
  onProgress: (progress) =>
    !signal.aborted && useSyncStatusStore.setState({ progress }),
  onChange: refreshRecords,
});

const createSyncTask = (session) => {
  let hasRetriedQuarantine = false;
  return async () => {
    const wasJoining = useSyncStatusStore.getState().isJoining;
    useSyncStatusStore.setState({ isSyncing: true });
    try {
      if (!hasRetriedQuarantine) {
        await retryQuarantinedRecords(session);
        hasRetriedQuarantine = true;
      }
      await runSync(session);
      if (wasJoining) {
        await requestPermissionForPlans();
      }
    } catch (error) {
      if (getErrorReason(error) === "revoked" && !session.signal.aborted) {
        await handleRevocation();
      }
      throw error;
    } finally {
      await refreshSyncStatus();
    }
  };
};

const publishQueueState = (queueState) => {
  useSyncStatusStore.setState({ queueState, isSyncing: false, progress: null });
  // If this write fails, the next launch only starts from an older backoff.
  writeQueueState(queueState).catch(() => {});
};

/** Schedules a sync if a row is dirty, which is not so after a change that a pull made. */
const scheduleAfterChange = async (scheduler) => {
  const hasDirtyRows = await refreshSyncStatus().then(
    () => useSyncStatusStore.getState().pendingCount > 0,
    () => true,
  );
  if (hasDirtyRows) {
    scheduler.runAfter(WRITE_DEBOUNCE_MS);
  }
};

export const startSyncEngine = () => {
  stopSyncEngine();
  const { code, queueState } = useSyncStatusStore.getState();
  const controller = new AbortController();
  const { signal } = controller;
  const session = createSession(code, signal);
  const scheduler = createScheduler({
    runTask: createSyncTask(session),
    initialQueueState: queueState,
    signal,
    onSettle: publishQueueState,
  });
  const unsubscribeFunctions = [
    subscribeToRecords(RECORD_TYPES, () => scheduleAfterChange(scheduler)),
    subscribeToResume(scheduler.runOnConnection),
    session.transport.subscribeToReconnect(scheduler.runOnConnection),
  ];
  signal.addEventListener("abort", () =>
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  );
  engine = { controller, scheduler };
  scheduler.runOnConnection();
};

/** Syncs at once, whatever the backoff. */
export const syncNow = () => engine?.scheduler.runNow();
