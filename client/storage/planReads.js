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

/** Returns a page of the plans that have an outcome or are earlier than `cutoff`, latest first. */
export const readPastPlans = (connection, { cutoff, limit, offset }) =>
  selectRecords(
    connection,
    `SELECT body FROM records
     WHERE type = 'Plan' AND deleted = 0 AND (date < ? OR body ->> 'status' <> 'upcoming')
     ORDER BY date DESC, rowid DESC LIMIT ? OFFSET ?`,
    [cutoff, limit, offset],
  );

/** Returns the `sourceEventId` of each plan with `at >= start`, whatever its status. */
export const readSourceEventIds = async (connection, start) => {
  const rows = await connection.getAllAsync(
    `SELECT body ->> 'sourceEventId' AS sourceEventId FROM records
     WHERE type = 'Plan' AND deleted = 0 AND date >= ? AND sourceEventId IS NOT NULL`,
    [start],
  );
  return rows.map(({ sourceEventId }) => sourceEventId);
};
