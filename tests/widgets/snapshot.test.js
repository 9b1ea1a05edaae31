import fc from "fast-check";
import { addDays } from "../../client/domain/dates";
import { findTonightPlan } from "../../client/domain/plans";
import { getProgress } from "../../client/domain/progress";
import { getCountText } from "../../client/widgets/countText";
import { getRunDayCount } from "../../client/widgets/snapshot";
import {
  createDrinkDay,
  createPlan,
  createProfile,
} from "../support/factories";
import { createSnapshot } from "../support/snapshots";

const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };
const HOUR_MS = 3_600_000;

test("a snapshot holds dates and no count", () => {
  expect(
    createSnapshot({ plans: [createPlan({ drinkChoice: "Ginger beer" })] }),
  ).toEqual({
    version: 1,
    isDiscreet: false,
    run: { startDate: "2027-01-10", minimumDayCount: 1 },
    focusShowsPlan: true,
    plans: [
      {
        title: "Dinner",
        drinkChoice: "Ginger beer",
        at: Date.parse("2027-01-20T19:30Z"),
        visibleFrom: Date.parse("2027-01-20T04:00Z"),
        visibleUntil: Date.parse("2027-01-21T04:00Z"),
      },
    ],
  });
});

test("acceptance 7: in discreet mode the snapshot holds nothing from which the count follows", () => {
  expect(
    createSnapshot({ plans: [createPlan()], settings: { discreetMode: true } }),
  ).toEqual({
    version: 1,
    isDiscreet: true,
    run: null,
    focusShowsPlan: true,
    plans: [],
  });
});

test("with the lock on the snapshot holds no plan", () => {
  expect(
    createSnapshot({ plans: [createPlan()], settings: { biometricLock: true } })
      .plans,
  ).toEqual([]);
});

test("a snapshot holds at most 10 plans", () => {
  expect(
    createSnapshot({ plans: Array.from({ length: 60 }, () => createPlan()) })
      .plans,
  ).toHaveLength(10);
});

describe("count text", () => {
  const resetSnapshot = () =>
    createSnapshot({
      drinkDays: [createDrinkDay({ date: "2027-01-20", resetStreak: true })],
    });

  test("before Setup it is an invitation", () => {
    expect(
      getCountText(createSnapshot({ profile: null }), "2027-01-20").summary,
    ).toBe("Open Morrow to begin");
  });

  test("on the date of a reset it says that tomorrow is Day 1", () => {
    expect(getCountText(resetSnapshot(), "2027-01-20").summary).toBe(
      "Tomorrow is Day 1",
    );
  });

  test("on the date after a reset the same snapshot gives Day 1", () => {
    expect(getCountText(resetSnapshot(), "2027-01-21").summary).toBe("Day 1");
  });

  test("for the cut_down goal it gives Today's count and claims no unbroken run", () => {
    const snapshot = createSnapshot({
      profile: createProfile({ goalType: "cut_down" }),
      drinkDays: [createDrinkDay()],
    });
    expect(getCountText(snapshot, "2027-01-20")).toEqual({
      label: "Day",
      value: "11",
      summary: "Day 11",
      compactValue: "11",
    });
  });
});

test("one snapshot gives the count of getProgress on every date, also before a recorded one", () => {
  const dates = fc
    .integer({ min: 0, max: 20 })
    .map((offset) => addDays("2027-03-20", offset));
  const drinkDayLists = fc.array(
    fc.record({ date: dates, resetStreak: fc.boolean() }),
    { maxLength: 6 },
  );
  fc.assert(
    fc.property(
      dates,
      drinkDayLists,
      dates,
      (runStartDate, drinkDays, today) => {
        const profile = createProfile({ runStartDate });
        const { run } = createSnapshot({ profile, drinkDays });
        expect(getRunDayCount(run, today)).toBe(
          getProgress({ profile, drinkDays, today }).dayCount,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("at every hour around a DST change the visible plan is the one that findTonightPlan returns", () => {
  const instants = fc
    .integer({ min: 0, max: 96 })
    .map((hour) => Date.parse("2027-03-26T00:00Z") + hour * HOUR_MS);
  fc.assert(
    fc.property(
      fc.array(instants, { maxLength: 8 }),
      instants,
      (planInstants, now) => {
        const plans = [...planInstants]
          .sort((first, second) => first - second)
          .map((at, index) =>
            createPlan({
              title: `Plan ${index}`,
              at: new Date(at).toISOString(),
            }),
          );
        const visiblePlan = createSnapshot({ plans }).plans.find(
          ({ visibleFrom, visibleUntil }) =>
            visibleFrom <= now && now < visibleUntil,
        );
        expect(visiblePlan?.title).toBe(findTonightPlan(plans, now)?.title);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
