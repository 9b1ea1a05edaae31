// The value that the widgets and the watch read. targets/_shared/Snapshot.swift decodes it.
import { addDays, countDaysBetween, getNightDate } from "../domain/dates";
import { getNightStart } from "../domain/plans";
import { getProgress } from "../domain/progress";

const SNAPSHOT_VERSION = 1;
const MAX_PLAN_COUNT = 10;

const describeRun = (profile, drinkDays) => {
  // getProgress moves a date after `today` to `today`. With the latest recorded date as
  // `today` none moves, so the result holds on every date, also after travel west.
  const latestDate = [
    profile.runStartDate,
    ...drinkDays.map(({ date }) => date),
  ]
    .sort()
    .at(-1);
  const { runs, currentRun } = getProgress({
    profile,
    drinkDays,
    today: latestDate,
  });
  return {
    startDate: currentRun.startDate,
    minimumDayCount: runs.length > 1 ? 0 : 1,
  };
};

/** Gives each plan the interval, in epoch milliseconds, in which `findTonightPlan` returns it. */
const describePlans = (plans) =>
  plans.slice(0, MAX_PLAN_COUNT).map((plan, index) => {
    const nightDate = getNightDate(plan.at);
    const isSameNight = (otherPlan) =>
      otherPlan && getNightDate(otherPlan.at) === nightDate;
    const previousPlan = plans[index - 1];
    const nextPlan = plans[index + 1];
    return {
      title: plan.title,
      drinkChoice: plan.drinkChoice || null,
      at: Date.parse(plan.at),
      visibleFrom: Date.parse(
        isSameNight(previousPlan) ? previousPlan.at : getNightStart(nightDate),
      ),
      visibleUntil: Date.parse(
        isSameNight(nextPlan) ? plan.at : getNightStart(addDays(nightDate, 1)),
      ),
    };
  });

/** `plans` are the upcoming plans in ascending order of `at`. `profile` is null before Setup. */
export const buildSnapshot = ({ profile, drinkDays, plans, settings }) => {
  const isDiscreet = profile !== null && settings.discreetMode;
  const isCountVisible = profile !== null && !isDiscreet;
  return {
    version: SNAPSHOT_VERSION,
    isDiscreet,
    run: isCountVisible ? describeRun(profile, drinkDays) : null,
    focusShowsPlan: settings.focusShowsPlan,
    plans:
      isCountVisible && !settings.biometricLock ? describePlans(plans) : [],
  };
};

/** Returns the day count that the snapshot's `run` gives on the date `today`. */
export const getRunDayCount = (run, today) =>
  Math.max(countDaysBetween(run.startDate, today) + 1, run.minimumDayCount);
