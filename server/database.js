import { runner as runMigrations } from "node-pg-migrate";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { HttpError } from "./errors.js";

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 30_000;

/** The SQLSTATE classes for connection exceptions, insufficient resources and operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;

/** Throws `error`, as a 503 unless PostgreSQL itself rejected the statement. */
const throwDatabaseError = (error) => {
  if (
    error instanceof pg.DatabaseError &&
    !UNAVAILABLE_SQLSTATE.test(error.code)
  ) {
    throw error;
  }
  throw new HttpError(
    503,
    "database_unavailable",
    "The database is unavailable",
    { cause: error },
  );
};

/** Applies pending migrations. Processes that start together wait for each other's lock. */
export const migrateDatabase = (databaseUrl, logger) =>
  runMigrations({
    databaseUrl,
    dir: fileURLToPath(new URL("migrations", import.meta.url)),
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    logger,
  });

export const createDatabase = (
  { DATABASE_URL, DATABASE_POOL_SIZE },
  logger,
) => {
  const pool = new pg.Pool({
    connectionString: DATABASE_URL,
    max: DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits "error" on its client, and on the pool if it was idle.
  // Either event would end the process without a listener.
  const logConnectionLoss = (error) =>
    logger.warn({ errorCode: error.code }, "Database connection lost");
  pool.on("error", logConnectionLoss);
  pool.on("connect", (client) => client.on("error", logConnectionLoss));

  const createQueryFunction = (client) => (statement, values) =>
    client.query(statement, values).catch(throwDatabaseError);

  /** Calls `callback(runQuery)` in a transaction, which is rolled back if it throws. */
  const runTransaction = async (callback) => {
    const client = await pool.connect().catch(throwDatabaseError);
    const runQuery = createQueryFunction(client);
    try {
      await runQuery("BEGIN");
      const result = await callback(runQuery);
      await runQuery("COMMIT");
      client.release();
      return result;
    } catch (error) {
      // A client released with an error is closed rather than reused.
      await client
        .query("ROLLBACK")
        .then(() => client.release(), client.release);
      throw error;
    }
  };

  return {
    runQuery: createQueryFunction(pool),
    runTransaction,
    close: () => pool.end(),
  };
};
