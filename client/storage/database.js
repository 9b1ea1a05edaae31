import { Mutex } from "async-mutex";
import { MIGRATIONS } from "./migrations";

// The 32 MB page cache holds ten years of records. temp_store keeps copies of deleted text off the disk.
const CONNECTION_PRAGMAS = `
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;`;

export class NewerDatabaseError extends Error {
  constructor(version) {
    super(
      `Database user_version ${version} is newer than the supported version ${MIGRATIONS.length}`,
    );
    this.name = "NewerDatabaseError";
  }
}

const applyMigrations = async (connection, currentVersion) => {
  for (let version = currentVersion; version < MIGRATIONS.length; version++) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(
        `${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`,
      ),
    );
  }
};

/**
 * Migrates an expo-sqlite `connection` and serializes access to it.
 * expo-sqlite runs other queries inside an open transaction, so reads take the
 * mutex too and never see rows that are then rolled back. The mutex is not
 * reentrant: a callback uses only the `connection` that it is given.
 */
export const createDatabase = async (connection) => {
  const { user_version: version } = await connection.getFirstAsync(
    "PRAGMA user_version",
  );
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(version);
  }
  await connection.execAsync(CONNECTION_PRAGMAS);
  await applyMigrations(connection, version);

  const mutex = new Mutex();

  const runExclusive = (callback) =>
    mutex.runExclusive(() => callback(connection));

  const runTransaction = (callback) =>
    runExclusive(async () => {
      let result;
      await connection.withTransactionAsync(async () => {
        result = await callback(connection);
      });
      // secure_delete clears deleted text from its pages, but earlier WAL frames keep it until a checkpoint.
      await connection.execAsync("PRAGMA wal_checkpoint(TRUNCATE)");
      return result;
    });

  return { runExclusive, runTransaction };
};
