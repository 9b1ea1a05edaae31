import { getNightDate } from "../domain/dates";
import { getNightStart } from "../domain/plans";
import { readUpcomingPlans } from "../storage/planReads";
import { runQuery } from "./recordStore";

const UPCOMING_PLAN_LIMIT = 60;

/** Returns the nearest upcoming plans from the start of the night that contains `now`. */
export const loadUpcomingPlans = (now) =>
  runQuery(readUpcomingPlans, {
    start: getNightStart(getNightDate(now)),
    limit: UPCOMING_PLAN_LIMIT,
  });
