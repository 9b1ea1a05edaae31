import { addToQuarantine } from "../storage/syncQuarantine";
import {
  clearDirtyFlags,
  countDirtyRows,
  readDirtyRows,
} from "../storage/syncQueue";
import { encryptRow } from "./envelope";
import { isOversized, MAX_BATCH_RECORD_COUNT } from "./limits";
import { commitSession, createSessionYieldPoint } from "./session";

const TARGET_BATCH_BYTE_COUNT = 256_000;
const ENVELOPE_HEADER_BYTE_COUNT = 150;

const encryptBatch = async (session, rows) => {
  const yieldIfDue = createSessionYieldPoint(session);
  const envelopes = [];
  let byteCount = 0;
  for (const row of rows) {
    const envelope = encryptRow(session.keys.encryptionKey, row);
    envelopes.push(envelope);
    byteCount += ENVELOPE_HEADER_BYTE_COUNT + envelope.payload.length;
    if (byteCount >= TARGET_BATCH_BYTE_COUNT) {
      break;
    }
    await yieldIfDue();
  }
  return envelopes;
};

/** Pushes one batch of dirty rows. Returns the number of rows that it took from the queue. */
export const pushBatch = async (session) => {
  const { database, transport, keys, signal } = session;
  const rows = await database.runExclusive((connection) =>
    readDirtyRows(connection, MAX_BATCH_RECORD_COUNT),
  );
  if (rows.length === 0) {
    return 0;
  }
  const envelopes = await encryptBatch(session, rows);
  // The server would refuse the whole batch for one oversized record, and the queue would never drain.
  const records = envelopes.filter((envelope) => !isOversized(envelope));
  if (records.length > 0) {
    await transport.putRecords({ token: keys.token, records, signal });
  }
  await commitSession(session, async (connection) => {
    await clearDirtyFlags(connection, envelopes);
    await addToQuarantine(
      connection,
      envelopes.filter(isOversized).map(({ id }) => ({ id, envelope: null })),
    );
  });
  return envelopes.length;
};

/** Pushes until no row is dirty, including rows that change meanwhile. */
export const pushRecords = async (session, initialDoneCount) => {
  let doneCount = initialDoneCount;
  let remainingCount = await session.database.runExclusive(countDirtyRows);
  while (remainingCount > 0) {
    const totalCount = doneCount + remainingCount;
    session.onProgress({ phase: "push", doneCount, totalCount });
    doneCount += await pushBatch(session);
    remainingCount = await session.database.runExclusive(countDirtyRows);
  }
};
