import fixedMilestones from "../content/milestones.json";
import { addDays, DAYS_PER_YEAR } from "./dates";

/** Returns the fixed milestones, then one per further 365 days up to the first after `dayCount`. */
const listMilestones = (dayCount) => {
  const yearlyMilestones = Array.from(
    { length: Math.floor(dayCount / DAYS_PER_YEAR) },
    (_, index) => {
      const yearCount = index + 2;
      return {
        dayCount: yearCount * DAYS_PER_YEAR,
        title: `${yearCount} years`,
      };
    },
  );
  return [...fixedMilestones, ...yearlyMilestones];
};

/** A title such as "Two months" claims an unbroken run. This one does not. */
const formatFreeDayTitle = ({ dayCount }) =>
  dayCount === 1 ? "1 free day" : `${dayCount.toLocaleString("en")} free days`;

export const getNextMilestone = (progress) => {
  const { milestoneDayCount, loggedDates } = progress.currentRun;
  const milestone = listMilestones(milestoneDayCount).find(
    ({ dayCount }) => dayCount > milestoneDayCount,
  );
  return {
    ...milestone,
    title:
      progress.isCuttingDown || loggedDates.length > 0
        ? formatFreeDayTitle(milestone)
        : milestone.title,
    remainingDayCount: milestone.dayCount - milestoneDayCount,
    completedFraction: milestoneDayCount / milestone.dayCount,
  };
};

/** Each date logged before the milestone postpones it by one day. */
const getEarnedDate = (run, milestone) =>
  run.loggedDates.reduce(
    (earnedDate, loggedDate) =>
      loggedDate < earnedDate ? addDays(earnedDate, 1) : earnedDate,
    addDays(run.startDate, milestone.dayCount - 1),
  );

/** Returns each milestone with the `earnedDate` of the first run that reached it, or null. */
export const listBadges = ({ runs, isCuttingDown }) => {
  const highestDayCount = Math.max(...runs.map((run) => run.milestoneDayCount));
  return listMilestones(highestDayCount).map((milestone) => {
    const run = runs.find(
      ({ milestoneDayCount }) => milestoneDayCount >= milestone.dayCount,
    );
    return {
      ...milestone,
      title: isCuttingDown ? formatFreeDayTitle(milestone) : milestone.title,
      earnedDate: run ? getEarnedDate(run, milestone) : null,
    };
  });
};
