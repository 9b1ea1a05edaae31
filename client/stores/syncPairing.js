// Pairs this install with a sync code. The code counts only while the checkpoint exists,
// so one that an earlier install left in the keychain is never used.
import { deleteLocalValue } from "../storage/localValues";
import {
  createCheckpoint,
  deleteCheckpoint,
  readCheckpoint,
} from "../storage/syncCheckpoint";
import { deleteQueueState, INITIAL_QUEUE_STATE } from "../storage/syncQueue";
import { getDatabase, getServices } from "./dependencies";
import { runQuery } from "./recordStore";
import { updateSettings } from "./settingsStore";
import {
  refreshSyncStatus,
  REVOCATION_NOTICE_KEY,
  useSyncStatusStore,
} from "./syncStatusStore";

const SYNC_CODE_KEY = "sync-code";

export const loadSyncCode = async () =>
  (await runQuery(readCheckpoint))
    ? getServices().secureStorage.getItem(SYNC_CODE_KEY)
    : null;

/** Turns sync off and forgets the code. Stop the engine first. */
export const deletePairing = async () => {
  await updateSettings({ syncEnabled: false });
  await getDatabase().runTransaction(deleteCheckpoint);
  useSyncStatusStore.setState({ code: null, queueState: INITIAL_QUEUE_STATE });
  await getServices().secureStorage.deleteItem(SYNC_CODE_KEY);
  await deleteQueueState();
  await refreshSyncStatus();
};

/** Call `deletePairing` first, so that an interruption never pairs `code` with another code's cursor. */
export const createPairing = async (code, { isJoining }) => {
  await getServices().secureStorage.setItem(SYNC_CODE_KEY, code);
  await getDatabase().runTransaction(async (connection) => {
    await createCheckpoint(connection, { isJoining });
    await deleteLocalValue(connection, REVOCATION_NOTICE_KEY);
  });
  await refreshSyncStatus();
  useSyncStatusStore.setState({ code });
};
