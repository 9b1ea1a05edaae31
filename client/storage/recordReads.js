/** Runs `sql`, which selects a `body` column, and returns the records. */
export const selectRecords = async (connection, sql, parameters) => {
  const rows = await connection.getAllAsync(sql, parameters);
  return rows.map(({ body }) => JSON.parse(body));
};

/** Runs `sql`, which selects one row with a `count` column, and returns the count. */
export const selectCount = async (connection, sql, parameters = []) =>
  (await connection.getFirstAsync(sql, parameters)).count;

/** Returns null if the record is missing or deleted. */
export const readRecord = async (connection, id) => {
  const [record] = await selectRecords(
    connection,
    "SELECT body FROM records WHERE id = ? AND deleted = 0",
    [id],
  );
  return record ?? null;
};

/** Returns records of `type`, latest first. A `limit` of -1 means no limit. */
export const readRecords = (
  connection,
  type,
  { limit = -1, offset = 0 } = {},
) =>
  selectRecords(
    connection,
    `SELECT body FROM records WHERE type = ? AND deleted = 0
     ORDER BY date DESC, rowid DESC LIMIT ? OFFSET ?`,
    [type, limit, offset],
  );

/** Returns records of `type` with `start <= date < end`, earliest first. */
export const readRecordsInRange = (connection, type, { start, end }) =>
  selectRecords(
    connection,
    `SELECT body FROM records
     WHERE type = ? AND deleted = 0 AND date >= ? AND date < ? ORDER BY date`,
    [type, start, end],
  );

export const countRecords = (connection, type) =>
  selectCount(
    connection,
    "SELECT count(*) AS count FROM records WHERE type = ? AND deleted = 0",
    [type],
  );
