/** Deletes every row of every table, and leaves none of their bytes in the database file or its WAL. */
export const eraseDatabase = async (database) => {
  await database.runTransaction(async (connection) => {
    const tables = await connection.getAllAsync(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    await connection.execAsync(
      tables.map(({ name }) => `DELETE FROM "${name}";`).join(""),
    );
  });
  await database.runExclusive((connection) =>
    connection.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);"),
  );
};
