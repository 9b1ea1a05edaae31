import { readCheckpoint, resetCursor } from "../storage/syncCheckpoint";
import { getErrorReason, SyncError } from "./errors";
import { DAY_COUNT_TYPES, finishJoin } from "./join";
import { pullRecords } from "./pull";
import { pushBatch, pushRecords } from "./push";
import { commitSession } from "./session";

const readIsJoining = async ({ database }) =>
  (await database.runExclusive(readCheckpoint)).isJoining;

/** Pulls. If the server does not know the token, creates the install first. Returns the number of rows pushed. */
const pullOrCreateInstall = async (session) => {
  try {
    await pullRecords(session);
    return 0;
  } catch (error) {
    if (getErrorReason(error) !== "notFound") {
      throw error;
    }
    await commitSession(session, (connection) => resetCursor(connection, null));
    if (await readIsJoining(session)) {
      throw new SyncError("incomplete");
    }
    // Only a pull reveals the epoch, which must be stored before the other batches are pushed.
    const pushedCount = await pushBatch(session);
    if (pushedCount > 0) {
      await pullRecords(session);
    }
    return pushedCount;
  }
};

/** Pulls and then pushes. A joining device pushes nothing until its start date is settled. */
export const runSync = async (session) => {
  const pushedCount = await pullOrCreateInstall(session);
  if (await readIsJoining(session)) {
    if (!(await commitSession(session, finishJoin))) {
      return;
    }
    await session.onChange(DAY_COUNT_TYPES);
  }
  await pushRecords(session, pushedCount);
};
