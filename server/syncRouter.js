import express from "express";
import { authenticateRequest } from "./authentication.js";
import {
  createInstallRateLimit,
  createNewInstallRateLimit,
} from "./rateLimits.js";
import { MAX_BODY_BYTES, parseCursor, parseRecords } from "./validation.js";

/** Replaces the body with its validated records as JSON text, which is all that a queued write holds in memory. */
const serializeRecords = (request, _response, next) => {
  request.body = JSON.stringify(parseRecords(request.body));
  next();
};

export const createSyncRouter = (storage, config) => {
  const limitNewInstalls = createNewInstallRateLimit(config);

  /**
   * Returns the handlers for `write(request)`, which resolves to false for an unknown token.
   * Only then is the address's limit charged, the install created and the write repeated.
   */
  const createWriteHandlers = (write) => [
    async (request, response, next) =>
      (await write(request)) ? response.sendStatus(204) : next(),
    limitNewInstalls,
    async (request, response) => {
      await storage.createInstall(request.tokenHash);
      await write(request);
      response.sendStatus(204);
    },
  ];

  const router = express.Router();
  router.use(authenticateRequest, createInstallRateLimit(config));

  router.get("/records", async (request, response) => {
    const { recordsJson, cursor, hasNextPage } = await storage.readPage(
      request.tokenHash,
      parseCursor(request.query),
    );
    response
      .set("Cache-Control", "no-store")
      .type("json")
      .end(
        `{"records":${recordsJson},"cursor":${cursor},"hasNextPage":${hasNextPage},"epoch":${config.SYNC_EPOCH}}`,
      );
  });

  router.put(
    "/records",
    express.json({ limit: MAX_BODY_BYTES }),
    serializeRecords,
    createWriteHandlers(({ tokenHash, body }) =>
      storage.mergeRecords(tokenHash, body),
    ),
  );

  // An unknown token is revoked too, in case its first PUT is still in flight.
  router.delete(
    "/all",
    createWriteHandlers(({ tokenHash }) =>
      storage.deleteInstallData(tokenHash),
    ),
  );

  return router;
};
