import dotenv from "dotenv";
import { once } from "node:events";
import pino from "pino";
import { createApp } from "./app.js";
import { parseConfig } from "./config.js";
import { createDatabase, migrateDatabase } from "./database.js";

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** After `close`, a keep-alive connection ends this long after its last response. */
const SHUTDOWN_KEEP_ALIVE_MS = 1;

const startServer = async () => {
  dotenv.config({ quiet: true });
  const config = parseConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  await migrateDatabase(config.DATABASE_URL, logger);

  const database = createDatabase(config, logger);
  const server = createApp({ config, database, logger }).listen(
    config.PORT,
    config.HOST,
  );
  await once(server, "listening");

  const stopServer = () => {
    logger.info("Shutting down");
    server.keepAliveTimeout = SHUTDOWN_KEEP_ALIVE_MS;
    server.close(database.close);
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  };
  process.once("SIGTERM", stopServer);
  process.once("SIGINT", stopServer);
  logger.info({ port: server.address().port }, "Listening");
};

try {
  await startServer();
} catch (error) {
  console.error(`Cannot start the sync server: ${error.message || error.code}`);
  process.exit(1);
}
