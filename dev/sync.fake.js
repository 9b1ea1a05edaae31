import { createStatusError, SyncError } from "../client/sync/errors";
import { REQUEST_TIMEOUT_MS } from "../client/sync/httpClient";
import { isOversized, MAX_BATCH_RECORD_COUNT } from "../client/sync/limits";
import { defineMode, subscribeToModes } from "./fakeModes";

const getSyncMode = defineMode("sync", [
  "working",
  "fail",
  "delay",
  "timeout",
  "401",
  "offline",
  "unavailable",
]);

const DELAYS_MS = { delay: 3000, timeout: REQUEST_TIMEOUT_MS };
const TOKEN_PATTERN = /^[0-9a-f]{64}$/;

const simulateRequest = async (token) => {
  const mode = getSyncMode();
  if (mode in DELAYS_MS) {
    await new Promise((resolve) => setTimeout(resolve, DELAYS_MS[mode]));
  }
  if (mode === "timeout") {
    throw new SyncError("timeout");
  }
  if (mode === "offline") {
    throw new SyncError("unreachable");
  }
  if (mode === "fail") {
    throw createStatusError(503);
  }
  if (mode === "401" || !TOKEN_PATTERN.test(token)) {
    throw createStatusError(401);
  }
};

const isLaterVersion = (record, storedRecord) =>
  record.updatedAt === storedRecord.updatedAt
    ? record.revision > storedRecord.revision
    : record.updatedAt > storedRecord.updatedAt;

/** The sync server as an in-memory map. The "unavailable" mode is a build without a server address. */
export const createSyncFake = ({
  pageSize = MAX_BATCH_RECORD_COUNT,
  epoch = 1,
} = {}) => {
  const entriesByToken = new Map();
  const revokedTokens = new Set();
  let lastTimestamp = 0;

  const authorizeRequest = async (token) => {
    await simulateRequest(token);
    if (revokedTokens.has(token)) {
      throw createStatusError(410);
    }
  };

  return {
    get isAvailable() {
      return getSyncMode() !== "unavailable";
    },

    subscribeToReconnect: (listener) =>
      subscribeToModes((name, mode) => {
        if (name === "sync" && mode === "working") {
          listener();
        }
      }),

    putRecords: async ({ token, records }) => {
      await authorizeRequest(token);
      if (
        records.length > MAX_BATCH_RECORD_COUNT ||
        records.some(isOversized)
      ) {
        throw createStatusError(413);
      }
      const entries = entriesByToken.get(token) ?? new Map();
      entriesByToken.set(token, entries);
      for (const record of records) {
        const storedEntry = entries.get(record.id);
        if (!storedEntry || isLaterVersion(record, storedEntry.record)) {
          lastTimestamp = Math.max(Date.now(), lastTimestamp + 1);
          entries.set(record.id, { record, timestamp: lastTimestamp });
        }
      }
    },

    getRecords: async ({ token, since }) => {
      await authorizeRequest(token);
      if (!entriesByToken.has(token)) {
        throw createStatusError(404);
      }
      const laterEntries = [...entriesByToken.get(token).values()]
        .filter(({ timestamp }) => timestamp > since)
        .sort((first, second) => first.timestamp - second.timestamp);
      const pageEntries = laterEntries.slice(0, pageSize);
      return {
        records: pageEntries.map(({ record }) => record),
        cursor: pageEntries.at(-1)?.timestamp ?? since,
        hasNextPage: laterEntries.length > pageSize,
        epoch,
      };
    },

    deleteAll: async ({ token }) => {
      await simulateRequest(token);
      entriesByToken.delete(token);
      revokedTokens.add(token);
    },
  };
};
