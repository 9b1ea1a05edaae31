// JSON values that never leave this device, such as drafts and the sync cursor.

/** Returns null if `key` is absent. */
export const readLocalValue = async (connection, key) => {
  const row = await connection.getFirstAsync(
    "SELECT value FROM local_values WHERE key = ?",
    [key],
  );
  return row ? JSON.parse(row.value) : null;
};

export const writeLocalValue = (connection, key, value) =>
  connection.runAsync(
    "INSERT OR REPLACE INTO local_values (key, value) VALUES (?, ?)",
    [key, JSON.stringify(value)],
  );

export const deleteLocalValue = (connection, key) =>
  connection.runAsync("DELETE FROM local_values WHERE key = ?", [key]);
