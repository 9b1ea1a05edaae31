import { randomUUID } from "expo-crypto";
import { splitIntoBatches } from "../domain/batches";
import { planRestore } from "../domain/restorePlan";
import { PROFILE_ID } from "../domain/schemas";
import { markEarnedBadgesCelebrated } from "./celebrations";
import { readRecord } from "./recordReads";
import { mergeVersions, writeLocalChanges } from "./recordWrites";

const WRITE_BATCH_SIZE = 500;

/** Compares the file's `versions` with the stored rows. Returns the result of `planRestore`, with `localProfile`. */
export const readRestorePlan = async (connection, versions) => {
  const rows = await connection.getAllAsync(
    "SELECT id, updated_at AS updatedAt, deleted AS isDeleted FROM records",
  );
  const storedById = new Map(rows.map((row) => [row.id, row]));
  const localProfile = await readRecord(connection, PROFILE_ID);
  return {
    ...planRestore({ versions, storedById, localProfile }),
    localProfile,
  };
};

const mergeFileVersions = (connection, versions) =>
  mergeVersions(
    connection,
    versions.map((version) => ({
      ...version,
      revision: randomUUID(),
      isDirty: true,
    })),
  );

const writeVersions = async (connection, versions) => {
  const undeleted = versions.filter(({ action }) => action === "undelete");
  if (undeleted.length > 0) {
    await writeLocalChanges(connection, undeleted);
  }
  // An undeleted record is merged too, so a file from a fast clock is not later on a second restore.
  await mergeFileVersions(connection, versions);
};

/** Writes the profile that has `startDate` as an edit later than both versions, so it wins on every device. */
const writeChosenProfile = async (connection, plan, startDate) => {
  const { profile, localProfile } = plan;
  const record =
    localProfile.runStartDate === startDate ? localProfile : profile.record;
  await mergeFileVersions(connection, [profile]);
  await writeLocalChanges(connection, [{ ...profile, record }]);
};

/** Call in a transaction. It plans again, because a sync can change rows after the summary was shown. */
export const writeRestore = async (
  connection,
  { versions, startDate, reportProgress },
) => {
  const plan = await readRestorePlan(connection, versions);
  if (plan.hasStartDateConflict) {
    await writeChosenProfile(connection, plan, startDate);
  }
  const changedVersions = (
    plan.hasStartDateConflict ? plan.records : [plan.profile, ...plan.records]
  ).filter(({ action }) => action !== "keep");
  const batches = splitIntoBatches(changedVersions, WRITE_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await writeVersions(connection, batch);
    reportProgress((index + 1) / batches.length);
  }
  await markEarnedBadgesCelebrated(connection);
};
