import { getNextMilestone, listBadges } from "../../client/domain/milestones";
import { getProgress } from "../../client/domain/progress";
import { createDrinkDay, createProfile } from "../support/factories";

const getProgressSince = (runStartDate, drinkDays = []) =>
  getProgress({
    profile: createProfile({ runStartDate }),
    drinkDays,
    today: "2027-01-20",
  });

const listEarnedDayCounts = (progress) =>
  listBadges(progress)
    .filter(({ earnedDate }) => earnedDate)
    .map(({ dayCount }) => dayCount);

test("the next milestone after Day 11 is two weeks", () => {
  expect(getNextMilestone(getProgressSince("2027-01-10"))).toMatchObject({
    title: "Two weeks",
    remainingDayCount: 3,
  });
});

test("a day logged before today postpones the next milestone", () => {
  expect(
    getNextMilestone(
      getProgressSince("2027-01-10", [createDrinkDay({ date: "2027-01-15" })]),
    ).remainingDayCount,
  ).toBe(4);
});

test("a day logged today does not yet postpone the next milestone", () => {
  expect(
    getNextMilestone(
      getProgressSince("2027-01-10", [createDrinkDay({ date: "2027-01-20" })]),
    ).remainingDayCount,
  ).toBe(3);
});

test("the milestone after Day 365 is Day 730", () => {
  expect(getNextMilestone(getProgressSince("2026-01-21"))).toMatchObject({
    dayCount: 730,
    title: "2 years",
  });
});

test("a reset on the day a badge was earned keeps the badge", () => {
  const progress = getProgressSince("2027-01-14", [
    createDrinkDay({ date: "2027-01-20", resetStreak: true }),
  ]);
  expect(listEarnedDayCounts(progress)).toEqual([1, 3, 7]);
});

test("a later start date has only the badges that it reaches", () => {
  expect(listEarnedDayCounts(getProgressSince("2027-01-15"))).toEqual([1, 3]);
});

test("earnedDate skips the logged days", () => {
  const drinkDays = ["2027-01-11", "2027-01-16"].map((date) =>
    createDrinkDay({ date }),
  );
  expect(listBadges(getProgressSince("2027-01-10", drinkDays))[2]).toEqual({
    dayCount: 7,
    title: "One week",
    earnedDate: "2027-01-18",
  });
});
