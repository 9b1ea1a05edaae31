import { readLocalValue } from "../storage/localValues";
import { readCheckpoint } from "../storage/syncCheckpoint";
import { countQuarantinedRecords } from "../storage/syncQuarantine";
import { countDirtyRows, INITIAL_QUEUE_STATE } from "../storage/syncQueue";
import { createStore } from "./createStore";
import { runQuery } from "./recordStore";

export const REVOCATION_NOTICE_KEY = "sync:revocationNotice";

/** `loadStatus` is "loading", "ready", "failed" or "unavailable". `code` stays set while sync is off. */
export const useSyncStatusStore = createStore({
  loadStatus: "loading",
  code: null,
  isSyncing: false,
  progress: null,
  queueState: INITIAL_QUEUE_STATE,
  pendingCount: 0,
  quarantinedCount: 0,
  isJoining: false,
  startDateConflict: null,
  hasRevocationNotice: false,
  hasPendingDeletion: false,
});

const readStoredStatus = async (connection) => {
  const checkpoint = await readCheckpoint(connection);
  return {
    pendingCount: checkpoint ? await countDirtyRows(connection) : 0,
    quarantinedCount: checkpoint
      ? await countQuarantinedRecords(connection)
      : 0,
    isJoining: checkpoint?.isJoining ?? false,
    startDateConflict: checkpoint?.startDateConflict ?? null,
    hasRevocationNotice: Boolean(
      await readLocalValue(connection, REVOCATION_NOTICE_KEY),
    ),
  };
};

/** Reloads the fields that SQLite holds. */
export const refreshSyncStatus = async () =>
  useSyncStatusStore.setState(await runQuery(readStoredStatus));
