import { selectRecords } from "./recordReads";

/** Returns plans with the status "upcoming" and `at >= start`, earliest first. A `limit` of -1 means no limit. */
export const readUpcomingPlans = (connection, { start, limit = -1 }) =>
  selectRecords(
    connection,
    `SELECT body FROM records
     WHERE type = 'Plan' AND deleted = 0 AND date >= ? AND body ->> 'status' = 'upcoming'
     ORDER BY date, rowid LIMIT ?`,
    [start, limit],
  );
