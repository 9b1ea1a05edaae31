import { defineMode } from "./fakeModes";

const getDatabaseMode = defineMode("database", [
  "working",
  "writes-fail",
  "reads-fail",
  "open-fails",
]);

const failInMode =
  (mode, operation) =>
  async (...parameters) => {
    if (getDatabaseMode() === mode) {
      throw new Error(`SQLITE_IOERR: the database mode is "${mode}"`);
    }
    return operation(...parameters);
  };

/** Wraps the real SQLite connection of `openConnection` so that the "database" mode can make it fail. */
export const createDatabaseFake = (openConnection) => {
  let connectionPromise = null;
  return {
    openConnection: failInMode("open-fails", async () => {
      const connection = await (connectionPromise ??= openConnection());
      return {
        execAsync: (sql) => connection.execAsync(sql),
        withTransactionAsync: (callback) =>
          connection.withTransactionAsync(callback),
        runAsync: failInMode("writes-fail", (...query) =>
          connection.runAsync(...query),
        ),
        getAllAsync: failInMode("reads-fail", (...query) =>
          connection.getAllAsync(...query),
        ),
        getFirstAsync: failInMode("reads-fail", (...query) =>
          connection.getFirstAsync(...query),
        ),
      };
    }),
  };
};
