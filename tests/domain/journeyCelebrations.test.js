import { findPendingBadge } from "../../client/domain/celebrations";
import { createProgress } from "../support/createProgress";

test("a backdated start celebrates the highest badge", () => {
  expect(findPendingBadge(createProgress(), []).dayCount).toBe(7);
});

test("the lower badges of a backdated start are not celebrated afterwards", () => {
  const celebrations = [{ dayCount: 7, date: "2027-01-20" }];
  expect(findPendingBadge(createProgress(), celebrations)).toBeNull();
});

test("the next badge is celebrated on its date", () => {
  const progress = createProgress({ today: "2027-01-23" });
  const celebrations = [{ dayCount: 7, date: "2027-01-20" }];
  expect(findPendingBadge(progress, celebrations).dayCount).toBe(14);
});

test("a badge reached again after a reset is not celebrated again", () => {
  const progress = createProgress({
    resetDates: ["2027-01-17"],
    today: "2027-01-24",
  });
  const celebrations = [{ dayCount: 7, date: "2027-01-16" }];
  expect(findPendingBadge(progress, celebrations)).toBeNull();
});

test("nothing is celebrated on a drinking date", () => {
  const progress = createProgress({ loggedDates: ["2027-01-20"] });
  expect(findPendingBadge(progress, [])).toBeNull();
});

test("a badge that only an earlier run reached is not celebrated", () => {
  const progress = createProgress({ resetDates: ["2027-01-18"] });
  expect(findPendingBadge(progress, [])).toBeNull();
});

test("a logged date that removes a badge does not celebrate the one below it", () => {
  const progress = createProgress({
    loggedDates: ["2027-01-15"],
    today: "2027-01-16",
  });
  const celebrations = [{ dayCount: 7, date: "2027-01-16" }];
  expect(findPendingBadge(progress, celebrations)).toBeNull();
});

test("badges earned after a start date is corrected are celebrated", () => {
  const celebrations = [{ dayCount: 365, date: "2027-01-10" }];
  expect(findPendingBadge(createProgress(), celebrations).dayCount).toBe(7);
});
