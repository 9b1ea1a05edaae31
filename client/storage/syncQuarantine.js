// Records that could not be synced. `envelope` is null for a local record that is too large to push.
import { selectCount } from "./recordReads";

export const addToQuarantine = (connection, entries) =>
  connection.runAsync(
    `INSERT OR REPLACE INTO sync_quarantine (id, envelope)
     SELECT value ->> 'id', value ->> 'envelope' FROM json_each(?)`,
    [JSON.stringify(entries)],
  );

export const removeFromQuarantine = (connection, ids) =>
  connection.runAsync(
    "DELETE FROM sync_quarantine WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );

export const readQuarantinedEnvelopes = async (connection) => {
  const rows = await connection.getAllAsync(
    "SELECT envelope FROM sync_quarantine WHERE envelope IS NOT NULL",
  );
  return rows.map(({ envelope }) => JSON.parse(envelope));
};

export const countQuarantinedRecords = (connection) =>
  selectCount(connection, "SELECT count(*) AS count FROM sync_quarantine");

export const clearQuarantine = (connection) =>
  connection.runAsync("DELETE FROM sync_quarantine");
