import * as v from "valibot";
import { splitIntoBatches } from "./batches";
import { COLLECTION_KEYS, EXPORT_FORMAT, EXPORT_VERSION } from "./exportFormat";
import { RECORD_SCHEMAS } from "./schemas";
import { EARLIEST_START_DATE } from "./startDate";

export const MAX_EXPORT_BYTE_COUNT = 100_000_000;

const DECODE_BATCH_BYTE_COUNT = 2 ** 20;
const VALIDATION_BATCH_SIZE = 500;

/** The fraction of the reported progress that decoding takes. */
const DECODE_FRACTION = 0.2;

/**
 * `code` is "tooLarge", "empty", "encoding", "truncated", "malformed", "foreign", "newerVersion",
 * "invalidSection", "invalidRecord" or "duplicateRecord". For the last three, `details` holds
 * the record's `type` and `index` and the invalid `field`, where they apply.
 */
export class ExportFileError extends Error {
  constructor(code, details = {}) {
    super(
      `Export file rejected with code "${code}": ${JSON.stringify(details)}`,
    );
    this.name = "ExportFileError";
    this.code = code;
    this.details = details;
  }
}

const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(Date.parse),
  v.minValue(0),
  v.finite(),
);

const documentSchema = v.object({
  version: v.literal(EXPORT_VERSION),
  exportedAt: timestampSchema,
  profile: v.looseObject({}),
  ...Object.fromEntries(
    Object.values(COLLECTION_KEYS).map((key) => [key, v.array(v.unknown())]),
  ),
});

const getSyntaxErrorCode = (text) => {
  if (!text.includes(`"${EXPORT_FORMAT}"`)) {
    return "foreign";
  }
  return text.startsWith("{") && !text.endsWith("}")
    ? "truncated"
    : "malformed";
};

const decodeText = async (bytes, reportProgress) => {
  // TextDecoder drops a byte-order mark. `fatal` stops another encoding from corrupting the text.
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const batches = splitIntoBatches(bytes, DECODE_BATCH_BYTE_COUNT);
  let text = "";
  for (const [index, batch] of batches.entries()) {
    try {
      text += decoder.decode(batch, { stream: true });
    } catch {
      throw new ExportFileError("encoding");
    }
    await reportProgress((index + 1) / batches.length);
  }
  return text;
};

const parseJson = (text) => {
  if (text.trim() === "") {
    throw new ExportFileError("empty");
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new ExportFileError(getSyntaxErrorCode(text.trim()));
  }
};

const parseDocument = (text) => {
  const json = parseJson(text);
  if (json?.format !== EXPORT_FORMAT) {
    throw new ExportFileError("foreign");
  }
  if (json.version > EXPORT_VERSION) {
    throw new ExportFileError("newerVersion");
  }
  const { success, output, issues } = v.safeParse(documentSchema, json);
  if (!success) {
    throw new ExportFileError("invalidSection", {
      field: v.getDotPath(issues[0]),
    });
  }
  return output;
};

const listEntries = (exportDocument) => [
  { type: "Profile", index: 0, value: exportDocument.profile },
  ...Object.entries(COLLECTION_KEYS).flatMap(([type, key]) =>
    exportDocument[key].map((value, index) => ({ type, index, value })),
  ),
];

const parseEntry = ({ type, index, value }) => {
  const createError = (field) =>
    new ExportFileError("invalidRecord", { type, index, field });

  const parsedRecord = v.safeParse(RECORD_SCHEMAS[type], value);
  if (!parsedRecord.success) {
    throw createError(v.getDotPath(parsedRecord.issues[0]));
  }
  const { updatedAt, ...record } = parsedRecord.output;
  const parsedTimestamp = v.safeParse(timestampSchema, updatedAt);
  if (!parsedTimestamp.success) {
    throw createError("updatedAt");
  }
  if (type === "Profile" && record.runStartDate < EARLIEST_START_DATE) {
    throw createError("runStartDate");
  }
  return { type, id: record.id, record, updatedAt: parsedTimestamp.output };
};

/**
 * Validates the whole file and returns `{ exportedAt, versions }`, or throws an `ExportFileError`.
 * Each version is `{ type, id, record, updatedAt }`, and the first is the Profile.
 * `reportProgress(fraction)` is awaited after each batch, so the caller can yield to the UI.
 */
export const parseExportFile = async (bytes, reportProgress) => {
  const exportDocument = parseDocument(
    await decodeText(bytes, (fraction) =>
      reportProgress(fraction * DECODE_FRACTION),
    ),
  );
  const entries = listEntries(exportDocument);
  const versionsById = new Map();
  for (const batch of splitIntoBatches(entries, VALIDATION_BATCH_SIZE)) {
    for (const entry of batch) {
      const version = parseEntry(entry);
      if (versionsById.has(version.id)) {
        const { type, index } = entry;
        throw new ExportFileError("duplicateRecord", { type, index });
      }
      versionsById.set(version.id, version);
    }
    await reportProgress(
      DECODE_FRACTION +
        ((1 - DECODE_FRACTION) * versionsById.size) / entries.length,
    );
  }
  return {
    exportedAt: exportDocument.exportedAt,
    versions: [...versionsById.values()],
  };
};
