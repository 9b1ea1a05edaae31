import { screen } from "@testing-library/react-native";
import {
  describeMomentum,
  describeWeek,
} from "../../client/screens/Insights/insightText";
import { createJournalEntry, createUrge } from "../support/factories";
import {
  pickDate,
  pressControl,
  renderApp,
  selectTab,
} from "../support/renderApp";

const openInsights = async (records, isPremium = true) => {
  await renderApp({
    fixture: "premium",
    isPremium,
    records: { JournalEntry: [], Urge: [], DrinkDay: [], ...records },
  });
  await selectTab("Journey");
  await selectTab("Insights");
};

test("a free user sees no figures", async () => {
  await openInsights({ Urge: [createUrge()] }, false);
  expect(screen.queryByText(/\d/)).toBeNull();
});

test("the review opens on the latest completed week", async () => {
  await openInsights();
  expect(screen.getByText("Week of 11 January")).toBeOnTheScreen();
});

test("any past week can be chosen by date", async () => {
  await openInsights({
    Urge: [createUrge({ startedAt: "2026-11-05T18:00:00Z" })],
  });
  await pressControl(/choose another week/);
  await pickDate("Go to", "2026-11-04");
  expect(
    screen.getByText("7 free days, and 1 more craving than the week before."),
  ).toBeOnTheScreen();
});

test("the current week has no next week", async () => {
  await openInsights();
  await pressControl("Next week");
  expect(screen.getByRole("button", { name: "Next week" })).toBeDisabled();
});

test("an insight says how much more data it needs", async () => {
  await openInsights({ Urge: [createUrge(), createUrge()] });
  expect(
    screen.getByText("Shows after 3 more logged cravings."),
  ).toBeOnTheScreen();
});

test("a longer range includes older entries", async () => {
  await openInsights({
    JournalEntry: [createJournalEntry({ date: "2026-09-20" })],
  });
  await selectTab("Year");
  expect(screen.getByText("You made time to write on 1 day")).toBeOnTheScreen();
});

test("the mood chart has a spoken summary", async () => {
  await openInsights({
    JournalEntry: [2, 2, 3, 4, 4, 5].map((mood, index) =>
      createJournalEntry({ mood, date: `2027-01-1${index}` }),
    ),
  });
  expect(
    screen.getByLabelText(
      "Mood over time: 10 Jan 2, 11 Jan 2, 12 Jan 3, 13 Jan 4, 14 Jan 4, 15 Jan 5",
    ),
  ).toBeOnTheScreen();
});

test.each([
  [7, 3, -2, false, "7 free days, and 2 fewer cravings than the week before."],
  [1, 1, 0, false, "1 free day, and 1 craving, as in the week before."],
  [0, 0, 0, false, "No free days this time, and no cravings logged."],
  [2, 1, null, true, "2 free days so far, and 1 craving logged."],
  [0, 0, null, true, "The week is still open, with no cravings logged."],
])(
  "describeWeek with %i free days, %i urges, a change of %s and isCurrentWeek %s",
  (freeDays, urgeCount, urgeChange, isCurrentWeek, expected) => {
    const changes = urgeChange === null ? null : { urgeCount: urgeChange };
    expect(
      describeWeek({ review: { freeDays, urgeCount }, changes, isCurrentWeek }),
    ).toBe(expected);
  },
);

test.each([
  [{ freeDays: 2, avgMood: 0.5 }, "2 more free days, mood up 0.5"],
  [{ freeDays: -1, avgMood: -1 }, "1 fewer free day, mood down 1"],
  [{ freeDays: 0, avgMood: null }, "Just as many free days"],
])("describeMomentum of %j", (changes, expected) => {
  expect(describeMomentum(changes)).toBe(expected);
});
