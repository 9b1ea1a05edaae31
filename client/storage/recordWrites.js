// The only module that inserts into the records table. Call these functions in a transaction.
import { randomUUID } from "expo-crypto";
import { parseRecord } from "../domain/schemas";
import { normalizeSearchText } from "../domain/text";

/** The field copied to the indexed `date` column. */
const DATE_FIELDS = {
  DrinkDay: "date",
  JournalEntry: "date",
  Plan: "at",
  Urge: "startedAt",
};

const INSERT_ROWS = `
  INSERT INTO records (id, type, updated_at, revision, dirty, deleted, date, search_text, body)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
         value ->> 5, value ->> 6, value ->> 7, value ->> 8
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET
    type = excluded.type, revision = excluded.revision, dirty = excluded.dirty,
    deleted = excluded.deleted, date = excluded.date,
    search_text = excluded.search_text, body = excluded.body`;

// An edit is later than the version that it replaces, whatever the clock says.
const WRITE_LOCAL_ROWS = `${INSERT_ROWS},
    updated_at = max(excluded.updated_at, records.updated_at + 1)`;

const MERGE_ROWS = `${INSERT_ROWS}, updated_at = excluded.updated_at
  WHERE (excluded.updated_at, excluded.revision) > (records.updated_at, records.revision)`;

const getSearchText = (type, record) =>
  type === "JournalEntry"
    ? normalizeSearchText([record.text, ...record.tags].join("\n"))
    : null;

/** Returns the values of `deleted`, `date`, `search_text` and `body`. */
const createContentValues = ({ type, id, record }) => {
  if (record === null) {
    return [true, null, null, null];
  }
  const body = parseRecord(type, record);
  if (body.id !== id) {
    throw new Error(`record.id ${body.id} does not match id ${id}`);
  }
  return [
    false,
    body[DATE_FIELDS[type]] ?? null,
    getSearchText(type, body),
    JSON.stringify(body),
  ];
};

const writeRows = async (connection, statement, versions) => {
  const rows = versions.map((version) => [
    version.id,
    version.type,
    version.updatedAt,
    version.revision,
    version.isDirty,
    ...createContentValues(version),
  ]);
  const { changes } = await connection.runAsync(statement, [
    JSON.stringify(rows),
  ]);
  return changes;
};

/** Writes each `{ type, id, record }` as an edit on this device. A null `record` leaves a tombstone. */
export const writeLocalChanges = (connection, changes) =>
  writeRows(
    connection,
    WRITE_LOCAL_ROWS,
    changes.map((change) => ({
      ...change,
      updatedAt: Date.now(),
      revision: randomUUID(),
      isDirty: true,
    })),
  );

/**
 * Writes each `{ type, id, record, updatedAt, revision, isDirty }` that is later than the
 * stored version, by `updatedAt` and then `revision`. Returns the number of rows written.
 */
export const mergeVersions = (connection, versions) =>
  writeRows(connection, MERGE_ROWS, versions);
