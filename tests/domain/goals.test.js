import {
  getDryMonthProgress,
  getWeeklyLimitProgress,
} from "../../client/domain/goals";
import { getProgress } from "../../client/domain/progress";
import { createDrinkDay, createProfile } from "../support/factories";

const MONDAY = 1;
const SUNDAY = 0;

const createInput = (today, drinkDates = [], profileFields = {}) => {
  const profile = createProfile({
    runStartDate: "2027-01-01",
    goalStartDate: "2027-01-01",
    weeklyDrinkDayLimit: 2,
    ...profileFields,
  });
  const drinkDays = drinkDates.map((date) => createDrinkDay({ date }));
  return {
    profile,
    today,
    progress: getProgress({ profile, drinkDays, today }),
    firstWeekday: MONDAY,
  };
};

test("the twelfth day of a dry January counts 12 of 31", () => {
  expect(getDryMonthProgress(createInput("2027-01-12"))).toMatchObject({
    status: "active",
    dryDayCount: 12,
    totalDayCount: 31,
  });
});

test("a dry month is active on its last day", () => {
  expect(getDryMonthProgress(createInput("2027-01-31")).status).toBe("active");
});

test("a finished dry month counts only its own drinking days", () => {
  expect(
    getDryMonthProgress(
      createInput("2027-02-05", ["2027-01-09", "2027-02-01"]),
    ),
  ).toMatchObject({ status: "finished", dryDayCount: 30 });
});

test("a dry month that starts in February has 28 days", () => {
  expect(
    getDryMonthProgress(
      createInput("2027-01-20", [], { goalStartDate: "2027-02-01" }),
    ),
  ).toMatchObject({ status: "upcoming", totalDayCount: 28 });
});

test("days before runStartDate are not counted as dry", () => {
  expect(
    getDryMonthProgress(
      createInput("2027-01-12", [], { runStartDate: "2027-01-10" }),
    ).dryDayCount,
  ).toBe(3);
});

test.each([
  [MONDAY, 1],
  [SUNDAY, 2],
])(
  "a week that starts on weekday %i holds %i of the drinking days",
  (firstWeekday, expectedCount) => {
    const input = createInput("2027-01-20", ["2027-01-17", "2027-01-19"]);
    expect(
      getWeeklyLimitProgress({ ...input, firstWeekday }).drinkDayCount,
    ).toBe(expectedCount);
  },
);

test("a completed week over the limit is not on target", () => {
  const input = createInput("2027-01-20", [
    "2027-01-04",
    "2027-01-05",
    "2027-01-10",
    "2027-01-11",
    "2027-01-12",
  ]);
  expect(getWeeklyLimitProgress(input)).toMatchObject({
    completedWeekCount: 3,
    onTargetWeekCount: 2,
  });
});
