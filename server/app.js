import cors from "cors";
import express from "express";
import helmet from "helmet";
import { createErrorHandler, HttpError } from "./errors.js";
import { createSyncRouter } from "./syncRouter.js";
import { createSyncStorage } from "./syncStorage.js";

/** Logs one line per request, with no header, query, body or address. */
const createRequestLogger = (logger) => (request, response, next) => {
  const { method, path } = request;
  const startTime = performance.now();
  response.on("close", () => {
    const durationMs = Math.round(performance.now() - startTime);
    logger.info(
      { method, path, statusCode: response.statusCode, durationMs },
      response.writableFinished ? "Request completed" : "Request aborted",
    );
  });
  next();
};

export const createApp = ({ config, database, logger }) => {
  const app = express();
  app.set("trust proxy", config.TRUSTED_PROXY_COUNT);
  app.set("etag", false);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  // Any origin is safe: the only credential is a header that a browser never adds by itself.
  app.use(cors({ exposedHeaders: ["Retry-After"], maxAge: 3600 }));

  app.get("/health", async (_request, response) => {
    await database.runQuery("SELECT 1");
    response.json({ status: "ok" });
  });
  app.use(
    "/sync",
    createSyncRouter(createSyncStorage(database, config), config),
  );

  // Not 404, which tells a client that its data is gone and makes it upload everything.
  app.use(() => {
    throw new HttpError(
      400,
      "unknown_route",
      "The method and path match no route",
    );
  });
  app.use(createErrorHandler(logger));
  return app;
};
