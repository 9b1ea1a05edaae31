// The files that export writes. docs/data.md describes both formats.
import Papa from "papaparse";
import { getLocalDate, getLocalTime } from "./dates";

export const EXPORT_FORMAT = "morrow-export";
export const EXPORT_VERSION = 1;

/** The key of each record type's array. The Profile is a single object under `profile`. */
export const COLLECTION_KEYS = {
  DrinkDay: "drinkDays",
  Reason: "reasons",
  Urge: "urges",
  Plan: "plans",
  JournalEntry: "journalEntries",
};

const BYTE_ORDER_MARK = "\uFEFF";

/** Papa Parse's own pattern misses text that has more than one line. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const createExportedRecord = ({ record, updatedAt }) => ({
  ...record,
  updatedAt: new Date(updatedAt).toISOString(),
});

/** `versionsByType` holds an array of `{ record, updatedAt }` for each record type. */
export const createExportText = ({
  exportedAt,
  versionsByType,
  settings,
  badges,
  weeklyReviews,
  entitlement,
}) =>
  JSON.stringify(
    {
      format: EXPORT_FORMAT,
      version: EXPORT_VERSION,
      exportedAt,
      profile: createExportedRecord(versionsByType.Profile[0]),
      settings,
      ...Object.fromEntries(
        Object.entries(COLLECTION_KEYS).map(([type, key]) => [
          key,
          versionsByType[type].map(createExportedRecord),
        ]),
      ),
      badges,
      weeklyReviews,
      entitlement,
    },
    null,
    2,
  );

/** Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark. */
export const createJournalCsv = (entries) =>
  BYTE_ORDER_MARK +
  Papa.unparse(
    [
      ["Date", "Written", "Mood", "Tags", "Text"],
      ...entries.map(({ date, createdAt, mood, tags, text }) => [
        date,
        `${getLocalDate(createdAt)} ${getLocalTime(createdAt)}`,
        mood,
        tags.join(", "),
        text,
      ]),
    ],
    { escapeFormulae: FORMULA_PREFIX },
  );
