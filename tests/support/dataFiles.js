import { createProfile } from "./factories";

const UPDATED_AT = "2027-01-16T10:00:00.000Z";

const addUpdatedAt = (record) => ({ updatedAt: UPDATED_AT, ...record });

/** Builds an export document. Each record gets a default `updatedAt`. */
export const createExportDocument = ({
  profile = createProfile(),
  drinkDays = [],
  reasons = [],
  urges = [],
  plans = [],
  journalEntries = [],
  ...fields
} = {}) => ({
  format: "morrow-export",
  version: 1,
  exportedAt: "2027-01-17T10:00:00.000Z",
  profile: addUpdatedAt(profile),
  drinkDays: drinkDays.map(addUpdatedAt),
  reasons: reasons.map(addUpdatedAt),
  urges: urges.map(addUpdatedAt),
  plans: plans.map(addUpdatedAt),
  journalEntries: journalEntries.map(addUpdatedAt),
  ...fields,
});

/** Returns `text` as the file service's `pickFile` does. */
export const createPickedFile = (text) => ({
  name: "morrow-export.json",
  bytes: new Uint8Array(Buffer.from(text)),
});

export const createExportFile = (fields) =>
  createPickedFile(JSON.stringify(createExportDocument(fields)));
