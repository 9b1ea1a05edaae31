// A celebration is `{ dayCount, date }`: the badge that was celebrated, and when.
import { listBadges } from "./milestones";

/** The badge that Setup awards at once. Its celebration does not cover Today. */
export const FIRST_BADGE_DAY_COUNT = 1;

/**
 * A celebration also covers the lower badges earned by its date. It does not cover those
 * earned later, which happens when a start date that was too early is corrected.
 */
const coversBadge = (celebration, badge) =>
  celebration.dayCount === badge.dayCount ||
  (celebration.dayCount > badge.dayCount &&
    celebration.date >= badge.earnedDate);

/**
 * Returns the highest earned badge if it is still to be celebrated, or null.
 * Nothing is celebrated on a drinking date, or for a badge that only an earlier run reached.
 */
export const findPendingBadge = (progress, celebrations) => {
  const badge = listBadges(progress)
    .filter(({ earnedDate }) => earnedDate)
    .at(-1);
  const isPending =
    progress.consecutiveDayCount > 0 &&
    progress.currentRun.milestoneDayCount >= badge.dayCount &&
    !celebrations.some((celebration) => coversBadge(celebration, badge));
  return isPending ? badge : null;
};
