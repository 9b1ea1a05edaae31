/** Counts the urges with the outcome "rode_out", other than `excludedUrgeId`. */
export const countRodeOutUrges = async (connection, excludedUrgeId) => {
  const { urgeCount } = await connection.getFirstAsync(
    `SELECT count(*) AS urgeCount FROM records
     WHERE type = 'Urge' AND deleted = 0 AND id != ? AND body ->> 'outcome' = 'rode_out'`,
    [excludedUrgeId],
  );
  return urgeCount;
};
