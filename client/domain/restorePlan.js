import { COLLECTION_KEYS } from "./exportFormat";
import { combineProfiles } from "./profiles";

/** `stored` is the local `{ updatedAt, isDeleted }` of the version's id, or undefined. */
const getAction = (version, stored) => {
  if (!stored) {
    return "add";
  }
  if (stored.isDeleted) {
    return "undelete";
  }
  return version.updatedAt > stored.updatedAt ? "update" : "keep";
};

/**
 * Setup on a new phone writes a later profile that has no spend or goal, so they come from the file.
 * The result takes the file's `createdAt`, which limits this to the first restore.
 */
const completeNewProfile = (profile, localProfile, stored) => {
  const { createdAt } = profile.record;
  if (profile.action !== "keep" || localProfile.createdAt === createdAt) {
    return profile;
  }
  const combinedProfile = combineProfiles(profile.record, localProfile);
  if (JSON.stringify(combinedProfile) === JSON.stringify(localProfile)) {
    return profile;
  }
  return {
    ...profile,
    record: { ...combinedProfile, createdAt },
    updatedAt: stored.updatedAt + 1,
    action: "update",
  };
};

/**
 * Decides what a restore does with each of the file's `versions`. `storedById` is a Map of the
 * local rows. `hasStartDateConflict` means that the user chooses between the two profiles.
 */
export const planRestore = ({ versions, storedById, localProfile }) => {
  const [profile, ...records] = versions.map((version) => ({
    ...version,
    action: getAction(version, storedById.get(version.id)),
  }));
  const hasStartDateConflict =
    localProfile !== null &&
    localProfile.runStartDate !== profile.record.runStartDate;
  return {
    profile: hasStartDateConflict
      ? profile
      : completeNewProfile(profile, localProfile, storedById.get(profile.id)),
    records,
    hasStartDateConflict,
  };
};

const countBy = (records, field, values) =>
  Object.fromEntries(
    values.map((value) => [
      value,
      records.filter((record) => record[field] === value).length,
    ]),
  );

/** `countsByType` and `countsByAction` leave out the Profile. */
export const summarizeRestore = ({
  profile,
  records,
  hasStartDateConflict,
}) => ({
  fileStartDate: profile.record.runStartDate,
  profileAction: profile.action,
  hasStartDateConflict,
  countsByType: countBy(records, "type", Object.keys(COLLECTION_KEYS)),
  countsByAction: countBy(records, "action", [
    "add",
    "update",
    "undelete",
    "keep",
  ]),
  hasChanges:
    hasStartDateConflict ||
    [profile, ...records].some(({ action }) => action !== "keep"),
});
