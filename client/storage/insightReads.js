import { createLocalInstant } from "../domain/dates";
import { readRecordsInRange } from "./recordReads";

const getMidnightTimestamp = (date) =>
  createLocalInstant(date, "00:00").toISOString();

/** Returns the urges that began on the local dates from `start` to before `end`, earliest first. */
export const readUrgesInDateRange = (connection, { start, end }) =>
  readRecordsInRange(connection, "Urge", {
    start: getMidnightTimestamp(start),
    end: getMidnightTimestamp(end),
  });
