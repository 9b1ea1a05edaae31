// The sync queue is the set of dirty rows. Its retry state is in AsyncStorage.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { selectCount } from "./recordReads";

const QUEUE_STATE_KEY = "syncQueue";

export const INITIAL_QUEUE_STATE = {
  attemptCount: 0,
  nextAttemptAt: null,
  lastSuccessAt: null,
  lastError: null,
};

export const readQueueState = async () => ({
  ...INITIAL_QUEUE_STATE,
  ...JSON.parse(await AsyncStorage.getItem(QUEUE_STATE_KEY)),
});

export const writeQueueState = (queueState) =>
  AsyncStorage.setItem(QUEUE_STATE_KEY, JSON.stringify(queueState));

export const deleteQueueState = () => AsyncStorage.removeItem(QUEUE_STATE_KEY);

/**
 * Returns dirty rows with `body` as JSON text, or null for a tombstone. Drinking days come
 * first and then the profile, so a device that has the profile can compute the day count.
 */
export const readDirtyRows = (connection, limit) =>
  connection.getAllAsync(
    `SELECT id, type, updated_at AS updatedAt, revision, body FROM records WHERE dirty = 1
     ORDER BY type NOT IN ('DrinkDay', 'Profile'), type LIMIT ?`,
    [limit],
  );

export const countDirtyRows = (connection) =>
  selectCount(
    connection,
    "SELECT count(*) AS count FROM records WHERE dirty = 1",
  );

export const markAllRowsDirty = (connection) =>
  connection.runAsync("UPDATE records SET dirty = 1 WHERE dirty = 0");

const MATCHES_REVISION =
  "(id, revision) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))";

const serializeRevisions = (versions) =>
  JSON.stringify(versions.map(({ id, revision }) => [id, revision]));

/** Clears `dirty` on each row that still has the `revision` given for its `id`. */
export const clearDirtyFlags = (connection, versions) =>
  connection.runAsync(
    `UPDATE records SET dirty = 0 WHERE dirty != 0 AND ${MATCHES_REVISION}`,
    [serializeRevisions(versions)],
  );

/** Returns the set of ids whose row has the `revision` given for that `id`. */
export const findCurrentIds = async (connection, versions) => {
  const rows = await connection.getAllAsync(
    `SELECT id FROM records WHERE ${MATCHES_REVISION}`,
    [serializeRevisions(versions)],
  );
  return new Set(rows.map(({ id }) => id));
};
