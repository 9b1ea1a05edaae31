import { addDays } from "../../domain/dates";
import { formatCount, formatDate, formatNumber } from "../../utils/format";

const SUNDAY_DATE = "2023-01-01";

/** `weekday` is 0 for Sunday, and `width` is an Intl.DateTimeFormat `weekday` option. */
export const formatWeekday = (weekday, width = "long") =>
  formatDate(addDays(SUNDAY_DATE, weekday), { weekday: width });

export const formatMean = (value) => formatNumber(value, 1);

/** Returns "1 more day" or "3 more days". */
export const formatMoreCount = (count, singular, plural = `${singular}s`) =>
  formatCount(count, `more ${singular}`, `more ${plural}`);

const describeChange = (change, noun) =>
  change > 0
    ? formatMoreCount(change, noun)
    : formatCount(-change, `fewer ${noun}`);

const describeUrges = ({ urgeCount }, changes) => {
  if (changes?.urgeCount) {
    return `${describeChange(changes.urgeCount, "craving")} than the week before`;
  }
  if (urgeCount === 0) {
    return "no cravings logged";
  }
  return `${formatCount(urgeCount, "craving")}${changes ? ", as in the week before" : " logged"}`;
};

/** Returns the opening sentence of a weekly review. */
export const describeWeek = ({ review, changes, isCurrentWeek }) => {
  const urgeText = describeUrges(review, changes);
  if (review.freeDays === 0) {
    return isCurrentWeek
      ? `The week is still open, with ${urgeText}.`
      : `No free days this time, and ${urgeText}.`;
  }
  const freeDayText = formatCount(review.freeDays, "free day");
  return `${freeDayText}${isCurrentWeek ? " so far" : ""}, and ${urgeText}.`;
};

const describeMoodChange = (change) =>
  change === 0
    ? "mood unchanged"
    : `mood ${change > 0 ? "up" : "down"} ${formatMean(Math.abs(change))}`;

/** Returns the changes in free days and mood from the week before. */
export const describeMomentum = ({ freeDays, avgMood }) =>
  [
    freeDays === 0
      ? "Just as many free days"
      : describeChange(freeDays, "free day"),
    avgMood !== null && describeMoodChange(avgMood),
  ]
    .filter(Boolean)
    .join(", ");
