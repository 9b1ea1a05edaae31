import cors from "cors";
import express from "express";
import helmet from "helmet";
import { pinoHttp } from "pino-http";
import { handleError, HttpError } from "./errors.js";
import { createSyncRouter } from "./syncRouter.js";
import { createSyncStorage } from "./syncStorage.js";

/** Request logs hold no header, query, body or address. */
const LOG_SERIALIZERS = {
  req: ({ id, method, url }) => ({ id, method, path: url.split("?")[0] }),
  res: ({ statusCode }) => ({ statusCode }),
};

export const createApp = ({ config, database, logger }) => {
  const app = express();
  app.set("trust proxy", config.TRUSTED_PROXY_COUNT);
  app.set("etag", false);
  app.use(pinoHttp({ logger, serializers: LOG_SERIALIZERS }));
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
  app.use(handleError);
  return app;
};
