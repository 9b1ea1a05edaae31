import { PROFILE_ID } from "../domain/schemas";
import { combineProfiles } from "../domain/profiles";
import { markEarnedBadgesCelebrated } from "../storage/celebrations";
import { readRecord } from "../storage/recordReads";
import { mergeVersions, writeLocalChanges } from "../storage/recordWrites";
import { updateCheckpoint } from "../storage/syncCheckpoint";
import {
  clearDeferredVersions,
  readDeferredVersions,
} from "../storage/syncDeferredVersions";
import { SyncError } from "./errors";

/** The types that decide the day count. A joining device applies them all at once. */
export const DAY_COUNT_TYPES = ["Profile", "DrinkDay"];

/**
 * Ends a join whose pull is complete, and returns true. If the two profiles have different start
 * dates and `chosenStartDate` is absent, stores the conflict and returns false. Call it in a transaction.
 */
export const finishJoin = async (connection, chosenStartDate) => {
  const versions = await readDeferredVersions(connection);
  const syncedProfile = versions.find(({ id }) => id === PROFILE_ID)?.record;
  if (!syncedProfile) {
    throw new SyncError("incomplete");
  }
  const localProfile = await readRecord(connection, PROFILE_ID);
  const syncedDate = syncedProfile.runStartDate;
  const localDate = localProfile?.runStartDate ?? syncedDate;
  if (localDate !== syncedDate && !chosenStartDate) {
    await updateCheckpoint(connection, {
      startDateConflict: { localDate, syncedDate },
    });
    return false;
  }

  await mergeVersions(connection, versions);
  if (localProfile) {
    // A local write is later than both versions, whichever of them the merge kept.
    const record = {
      ...combineProfiles(localProfile, syncedProfile),
      runStartDate: chosenStartDate ?? syncedDate,
    };
    await writeLocalChanges(connection, [
      { type: "Profile", id: PROFILE_ID, record },
    ]);
  }
  await markEarnedBadgesCelebrated(connection);
  await clearDeferredVersions(connection);
  await updateCheckpoint(connection, {
    isJoining: false,
    startDateConflict: null,
  });
  return true;
};
