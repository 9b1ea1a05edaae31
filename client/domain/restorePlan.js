import { COLLECTION_KEYS } from "./exportFormat";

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
 * Decides what a restore does with each of the file's `versions`. `storedById` is a Map of the
 * local rows. `hasStartDateConflict` means that the user chooses between the two profiles.
 */
export const planRestore = ({ versions, storedById, localProfile }) => {
  const [profile, ...records] = versions.map((version) => ({
    ...version,
    action: getAction(version, storedById.get(version.id)),
  }));
  return {
    profile,
    records,
    hasStartDateConflict:
      localProfile !== null &&
      localProfile.runStartDate !== profile.record.runStartDate,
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
