import { RECORD_TYPES } from "../domain/schemas";
import { readLocalValue, writeLocalValue } from "./localValues";

const LAST_EXPORT_KEY = "lastExportAt";

/** Returns the `{ record, updatedAt }` of each live record of `type`, earliest first. */
export const readVersions = async (connection, type) => {
  const rows = await connection.getAllAsync(
    `SELECT body, updated_at AS updatedAt FROM records
     WHERE type = ? AND deleted = 0 ORDER BY date, rowid`,
    [type],
  );
  return rows.map(({ body, updatedAt }) => ({
    record: JSON.parse(body),
    updatedAt,
  }));
};

export const readVersionsByType = async (connection) => {
  const versionsByType = {};
  for (const type of RECORD_TYPES) {
    versionsByType[type] = await readVersions(connection, type);
  }
  return versionsByType;
};

/** Returns the time of the latest known export in milliseconds, or null. */
export const readLastExportTime = (connection) =>
  readLocalValue(connection, LAST_EXPORT_KEY);

/** Keeps the later of `exportedAt` and the stored time. */
export const writeLastExportTime = async (connection, exportedAt) =>
  writeLocalValue(
    connection,
    LAST_EXPORT_KEY,
    Math.max(exportedAt, await readLastExportTime(connection)),
  );
