import fc from "fast-check";
import { addDays } from "../../client/domain/dates";
import {
  countStatuses,
  filterDrinkDaysByDate,
  getDayStatus,
  listYearMonths,
} from "../../client/domain/dayStatuses";
import { createProgress } from "../support/createProgress";
import { createDrinkDay, createProfile } from "../support/factories";

const TODAY = "2027-01-20";

const listYearStatuses = (year, progress) =>
  listYearMonths(year, progress, TODAY).flatMap(({ statuses }) => statuses);

test.each([
  ["2027-01-05", "beforeStart"],
  ["2027-01-09", "beforeStart"],
  ["2027-01-10", "free"],
  ["2027-01-15", "drank"],
  ["2027-01-19", "free"],
  ["2027-01-20", "today"],
  ["2027-01-21", "future"],
])("%s has the status %s", (date, expectedStatus) => {
  const progress = createProgress({
    loggedDates: ["2027-01-05", "2027-01-15"],
  });
  expect(getDayStatus(date, progress, TODAY)).toBe(expectedStatus);
});

test("today has the status drank after a reset", () => {
  const progress = createProgress({ resetDates: [TODAY] });
  expect(getDayStatus(TODAY, progress, TODAY)).toBe("drank");
});

test.each([
  [2027, 365],
  [2024, 366],
])("%i has %i dots", (year, expectedCount) => {
  expect(listYearStatuses(year, createProgress())).toHaveLength(expectedCount);
});

test("the free dots of all years add up to freeDayCount", () => {
  const date = fc
    .integer({ min: -700, max: 1 })
    .map((offset) => addDays(TODAY, offset));
  const history = fc.record({
    runStartDate: date,
    loggedDates: fc.array(date),
    resetDates: fc.array(date),
  });
  fc.assert(
    fc.property(history, (options) => {
      const progress = createProgress(options);
      const statuses = [2025, 2026, 2027].flatMap((year) =>
        listYearStatuses(year, progress),
      );
      expect(countStatuses(statuses).freeDayCount).toBe(progress.freeDayCount);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("a record ahead of today is listed under today", () => {
  const drinkDay = createDrinkDay({ date: "2027-01-21" });
  expect(
    filterDrinkDaysByDate({
      profile: createProfile(),
      drinkDays: [drinkDay, createDrinkDay({ date: "2027-01-19" })],
      date: TODAY,
      today: TODAY,
    }),
  ).toEqual([drinkDay]);
});
