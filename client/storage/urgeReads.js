import { selectCount } from "./recordReads";

/** Counts the urges with the outcome "rode_out", other than `excludedUrgeId`. */
export const countRodeOutUrges = (connection, excludedUrgeId) =>
  selectCount(
    connection,
    `SELECT count(*) AS count FROM records
     WHERE type = 'Urge' AND deleted = 0 AND id != ? AND body ->> 'outcome' = 'rode_out'`,
    [excludedUrgeId],
  );
