import { ExportFileError } from "../../domain/exportParser";
import { formatNumber } from "../../utils/format";

const RECORD_NAMES = {
  DrinkDay: "Drinking day",
  Reason: "Reason",
  Urge: "Craving",
  Plan: "Plan",
  JournalEntry: "Journal entry",
};

const DAMAGED_TITLE = "This export is damaged";

const describeRecord = ({ type, index }) =>
  type === "Profile"
    ? "The profile"
    : `${RECORD_NAMES[type]} ${formatNumber(index + 1)}`;

const MESSAGE_BUILDERS = {
  tooLarge: () => ({
    title: "This file is too large",
    message: "Morrow can restore a file of up to 100 MB.",
  }),
  empty: () => ({
    title: "This file is empty",
    message: "It may not have finished downloading.",
  }),
  encoding: () => ({
    title: "This file isn't readable text",
    message:
      "Choose the .json file as Morrow exported it. If you edited it, save it as UTF-8.",
  }),
  truncated: () => ({
    title: "This export is incomplete",
    message: "It stops partway. Copy it over again, or make a new export.",
  }),
  malformed: () => ({
    title: DAMAGED_TITLE,
    message:
      "It was edited or cut short, and is no longer valid JSON. Use the original, or make a new export.",
  }),
  foreign: () => ({
    title: "This isn't a Morrow export",
    message:
      "Look for a file that starts with morrow-export and ends in .json. The journal spreadsheet can't be restored.",
  }),
  newerVersion: () => ({
    title: "This export is from a newer Morrow",
    message: "Update the app, then choose the file again.",
  }),
  invalidSection: ({ field }) => ({
    title: DAMAGED_TITLE,
    message: `Its “${field}” is missing or unreadable.`,
  }),
  invalidRecord: (details) => ({
    title: DAMAGED_TITLE,
    message: details.field
      ? `${describeRecord(details)} has a missing or unreadable “${details.field}”.`
      : `${describeRecord(details)} is unreadable.`,
  }),
  duplicateRecord: (details) => ({
    title: DAMAGED_TITLE,
    message: `${describeRecord(details)} is in the file twice.`,
  }),
};

/** Returns the `{ title, message }` that explains why a file could not be read. */
export const describeFileError = (error) =>
  error instanceof ExportFileError
    ? MESSAGE_BUILDERS[error.code](error.details)
    : {
        title: "This file couldn't be opened",
        message: "If it's in a cloud drive, download it to this phone first.",
      };
