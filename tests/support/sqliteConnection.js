import { Database } from "node-sqlite3-wasm";

/** Opens real SQLite behind the expo-sqlite methods that the app uses. */
export const openSqliteConnection = async (filePath = ":memory:") => {
  const database = new Database(filePath);
  // This build has no shared memory, so it supports WAL only with an exclusive lock.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
    withTransactionAsync: async (callback) => {
      database.exec("BEGIN");
      try {
        await callback();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
    closeAsync: async () => database.close(),
  };
};
