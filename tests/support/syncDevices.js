import { createDatabase } from "../../client/storage/database";
import { readRecord } from "../../client/storage/recordReads";
import { writeLocalChanges } from "../../client/storage/recordWrites";
import { createCheckpoint } from "../../client/storage/syncCheckpoint";
import { countDirtyRows } from "../../client/storage/syncQueue";
import { deriveKeys } from "../../client/sync/keys";
import { runSync } from "../../client/sync/runSync";
import { encodeSyncCode } from "../../client/sync/syncCode";
import { openSqliteConnection } from "./sqliteConnection";

export const TEST_CODE = encodeSyncCode(new Uint8Array(16).fill(7));
export const TEST_KEYS = deriveKeys(TEST_CODE);

/** A device with its own database, paired with `code`. `sync` takes replacements for its session's fields. */
export const createDevice = async (
  transport,
  { isJoining = false, code = TEST_CODE } = {},
) => {
  const connection = await openSqliteConnection();
  const database = await createDatabase(connection);
  await database.runTransaction(() =>
    createCheckpoint(connection, { isJoining }),
  );
  const session = {
    database,
    transport,
    keys: deriveKeys(code),
    onProgress: () => {},
    onChange: () => {},
  };
  const writeChanges = (changes) =>
    database.runTransaction(() => writeLocalChanges(connection, changes));

  return {
    session,
    sync: (fields) => runSync({ ...session, ...fields }),
    saveRecords: (type, records) =>
      writeChanges(records.map((record) => ({ type, id: record.id, record }))),
    deleteRecord: (type, id) => writeChanges([{ type, id, record: null }]),
    readRecord: (id) => database.runExclusive(() => readRecord(connection, id)),
    countDirtyRows: () => database.runExclusive(countDirtyRows),
    readRows: () =>
      database.runExclusive(() =>
        connection.getAllAsync(
          "SELECT id, updated_at AS updatedAt, revision, body FROM records ORDER BY id",
        ),
      ),
    close: () => connection.closeAsync(),
  };
};

/** Returns a device that has synced `recordsByType`. */
export const createSyncedDevice = async (transport, recordsByType, options) => {
  const device = await createDevice(transport, options);
  for (const [type, records] of Object.entries(recordsByType)) {
    await device.saveRecords(type, records);
  }
  await device.sync();
  return device;
};
