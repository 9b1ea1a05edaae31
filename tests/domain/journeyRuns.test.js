import { findLongestRun, listEarlierRuns } from "../../client/domain/runs";
import { createProgress } from "../support/createProgress";

test("the longest run can be an earlier one", () => {
  const progress = createProgress({ resetDates: ["2027-01-17"] });
  expect(findLongestRun(progress).dayCount).toBe(7);
});

test("the latest run wins a tie", () => {
  const progress = createProgress({ resetDates: ["2027-01-15"] });
  expect(findLongestRun(progress).startDate).toBe("2027-01-16");
});

test("earlier runs are listed latest first", () => {
  const progress = createProgress({ resetDates: ["2027-01-12", "2027-01-17"] });
  expect(listEarlierRuns(progress).map((run) => run.dayCount)).toEqual([4, 2]);
});

test("consecutive resets add no earlier run", () => {
  const progress = createProgress({ resetDates: ["2027-01-12", "2027-01-13"] });
  expect(listEarlierRuns(progress)).toHaveLength(1);
});
