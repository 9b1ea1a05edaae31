// Pulled versions that a joining device applies only when its first pull is complete.

export const deferVersions = (connection, versions) =>
  connection.runAsync(
    `INSERT OR REPLACE INTO sync_deferred_versions (id, version)
     SELECT value ->> 'id', value FROM json_each(?)`,
    [JSON.stringify(versions)],
  );

export const readDeferredVersions = async (connection) => {
  const rows = await connection.getAllAsync(
    "SELECT version FROM sync_deferred_versions",
  );
  return rows.map(({ version }) => JSON.parse(version));
};

export const clearDeferredVersions = (connection) =>
  connection.runAsync("DELETE FROM sync_deferred_versions");
