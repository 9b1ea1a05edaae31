import { addDays, getLocalDate } from "../domain/dates";
import { listBadges } from "../domain/milestones";
import { getProgress } from "../domain/progress";
import { PROFILE_ID } from "../domain/schemas";
import { readLocalValue, writeLocalValue } from "./localValues";
import { readRecord, readRecords } from "./recordReads";

const CELEBRATIONS_KEY = "celebrations";

export const readCelebrations = async (connection) =>
  (await readLocalValue(connection, CELEBRATIONS_KEY)) ?? [];

export const writeCelebrations = (connection, celebrations) =>
  writeLocalValue(connection, CELEBRATIONS_KEY, celebrations);

/** Records every earned badge as celebrated, so that history from another phone replays none. */
export const markEarnedBadgesCelebrated = async (connection) => {
  const today = getLocalDate(Date.now());
  const profile = await readRecord(connection, PROFILE_ID);
  const drinkDays = await readRecords(connection, "DrinkDay");
  await writeCelebrations(
    connection,
    listBadges(getProgress({ profile, drinkDays, today }))
      .filter(({ earnedDate }) => earnedDate)
      .map(({ dayCount }) => ({ dayCount, date: addDays(today, -1) })),
  );
};
