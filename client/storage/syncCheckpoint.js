// The checkpoint is `{ cursor, epoch, isJoining, startDateConflict }`. It exists while this
// install has a sync code, and commits in the same transaction as the records that it describes.
import {
  deleteLocalValue,
  readLocalValue,
  writeLocalValue,
} from "./localValues";
import { clearDeferredVersions } from "./syncDeferredVersions";
import { clearQuarantine } from "./syncQuarantine";
import { markAllRowsDirty } from "./syncQueue";

const CHECKPOINT_KEY = "sync:checkpoint";

export const readCheckpoint = (connection) =>
  readLocalValue(connection, CHECKPOINT_KEY);

export const updateCheckpoint = async (connection, changes) =>
  writeLocalValue(connection, CHECKPOINT_KEY, {
    ...(await readCheckpoint(connection)),
    ...changes,
  });

/** Makes the next sync pull from the start and push every row that the server lacks. */
export const resetCursor = async (connection, epoch) => {
  await updateCheckpoint(connection, { cursor: 0, epoch });
  await markAllRowsDirty(connection);
};

export const createCheckpoint = async (connection, { isJoining }) => {
  await updateCheckpoint(connection, { isJoining, startDateConflict: null });
  await resetCursor(connection, null);
};

export const deleteCheckpoint = async (connection) => {
  await deleteLocalValue(connection, CHECKPOINT_KEY);
  await clearDeferredVersions(connection);
  await clearQuarantine(connection);
};
