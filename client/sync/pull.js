import { splitIntoBatches } from "../domain/batches";
import { mergeVersions } from "../storage/recordWrites";
import {
  readCheckpoint,
  resetCursor,
  updateCheckpoint,
} from "../storage/syncCheckpoint";
import { deferVersions } from "../storage/syncDeferredVersions";
import {
  addToQuarantine,
  readQuarantinedEnvelopes,
  removeFromQuarantine,
} from "../storage/syncQuarantine";
import { clearDirtyFlags, findCurrentIds } from "../storage/syncQueue";
import { decryptEnvelope } from "./envelope";
import { DAY_COUNT_TYPES } from "./join";
import { commitSession, createSessionYieldPoint } from "./session";

/** `mergeVersions` validates synchronously, so a page is merged in batches. */
const MERGE_BATCH_SIZE = 100;

const decryptEnvelopes = async (session, envelopes) => {
  const yieldIfDue = createSessionYieldPoint(session);
  const versions = [];
  const rejectedEntries = [];
  for (const envelope of envelopes) {
    try {
      versions.push(decryptEnvelope(session.keys.encryptionKey, envelope));
    } catch {
      rejectedEntries.push({ id: envelope.id, envelope });
    }
    await yieldIfDue();
  }
  return { versions, rejectedEntries };
};

const storeVersions = async (connection, versions, isJoining) => {
  const isDeferred = ({ type }) => isJoining && DAY_COUNT_TYPES.includes(type);
  await deferVersions(connection, versions.filter(isDeferred));
  const mergedVersions = versions.filter((version) => !isDeferred(version));
  for (const batch of splitIntoBatches(mergedVersions, MERGE_BATCH_SIZE)) {
    await mergeVersions(connection, batch);
  }
  return [...new Set(mergedVersions.map(({ type }) => type))];
};

/** Commits `envelopes` together with `checkpointChanges`. Returns the number of versions that were new. */
const applyEnvelopes = async (session, envelopes, checkpointChanges) => {
  // A device pulls back what it pushed, and need not decrypt that. A join needs the synced profile.
  const currentIds = await session.database.runExclusive(async (connection) =>
    (await readCheckpoint(connection)).isJoining
      ? new Set()
      : findCurrentIds(connection, envelopes),
  );
  const { versions, rejectedEntries } = await decryptEnvelopes(
    session,
    envelopes.filter(({ id }) => !currentIds.has(id)),
  );
  const changedTypes = await commitSession(session, async (connection) => {
    const { isJoining } = await readCheckpoint(connection);
    await clearDirtyFlags(connection, envelopes);
    await removeFromQuarantine(
      connection,
      envelopes.map(({ id }) => id),
    );
    await addToQuarantine(connection, rejectedEntries);
    await updateCheckpoint(connection, checkpointChanges);
    return storeVersions(connection, versions, isJoining);
  });
  if (changedTypes.length > 0) {
    await session.onChange(changedTypes);
  }
  return versions.length;
};

/** Pulls every page after the stored cursor. */
export const pullRecords = async (session) => {
  const { database, transport, keys, signal } = session;
  let doneCount = 0;
  let hasNextPage = true;
  while (hasNextPage) {
    const { cursor, epoch } = await database.runExclusive(readCheckpoint);
    const page = await transport.getRecords({
      token: keys.token,
      since: cursor,
      signal,
    });
    if (page.epoch !== epoch) {
      await commitSession(session, (connection) =>
        resetCursor(connection, page.epoch),
      );
      if (cursor !== 0) {
        continue;
      }
    }
    if (page.records.length > 0) {
      doneCount += await applyEnvelopes(session, page.records, {
        cursor: page.cursor,
      });
    }
    hasNextPage = page.hasNextPage;
    if (hasNextPage && doneCount > 0) {
      session.onProgress({ phase: "pull", doneCount, totalCount: null });
    }
  }
};

/** Applies the quarantined records that this version of the app can read. */
export const retryQuarantinedRecords = async (session) => {
  const envelopes = await session.database.runExclusive(
    readQuarantinedEnvelopes,
  );
  if (envelopes.length > 0) {
    await applyEnvelopes(session, envelopes, {});
  }
};
