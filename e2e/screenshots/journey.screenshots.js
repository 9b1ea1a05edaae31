import { getControl, getText, openTab, pressControl } from "../support/actions";
import { scrollDown, test } from "../support/screenshots";

const START_TODAY = {
  fixture: "day-48",
  profile: { runStartDate: "2027-05-13", costPerDrink: null },
};

const RESET_TODAY = {
  fixture: "day-48",
  records: {
    DrinkDay: [
      {
        id: "0b0f6f0e-5d0c-4b52-9d55-0c6f1f6f7a01",
        date: "2027-05-13",
        resetStreak: true,
      },
    ],
  },
};

const DAY_1234 = {
  fixture: "premium",
  profile: { runStartDate: "2023-12-27", costPerDrink: 12.5 },
  records: { DrinkDay: [] },
};

test("journey progress", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await openTab(page, "Journey");
  await capture("journey-progress");
  await pressControl(page, /money kept/);
  await capture("journey-money");
  await pressControl(page, "Close");
  await pressControl(page, "One month, earned");
  await capture("journey-badge-earned");
  await pressControl(page, "Close");
  await pressControl(page, "Six months, still ahead");
  await capture("journey-badge-ahead");
  await pressControl(page, "Close");
  await scrollDown(page);
  await capture("journey-progress-end");
  await pressControl(page, /longest run/);
  await capture("journey-runs");
});

test("journey calendar", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await openTab(page, "Journey");
  await pressControl(page, /Open the calendar/);
  await capture("journey-calendar");
  await pressControl(page, "Previous month");
  await pressControl(page, "Previous month");
  await pressControl(page, "26 March 2027, drinking day");
  await capture("journey-calendar-drinking-day");
});

test("journey story", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await getControl(page, "Read the story").scrollIntoViewIfNeeded();
  await scrollDown(page);
  await capture("journey-story-on-today");
  await pressControl(page, "Read the story");
  await capture("journey-story");
  await pressControl(page, "Source: BMJ Open");
  await capture("journey-story-source");
});

test("journey on the first day", async ({ page, openApp, capture }) => {
  await openApp({ ...START_TODAY, isCelebrationPending: true });
  await getText(page, "Your first badge").evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
  await capture("journey-first-badge");
  await openTab(page, "Journey");
  await capture("journey-first-progress");
  await pressControl(page, "Story", "tab");
  await capture("journey-first-story");
});

test("journey on the date of a reset", async ({ page, openApp, capture }) => {
  await openApp(RESET_TODAY);
  await scrollDown(page);
  await capture("journey-reset-today");
  await pressControl(page, "Read the story");
  await capture("journey-reset-story");
  await pressControl(page, "Progress", "tab");
  await pressControl(page, /longest run/);
  await capture("journey-reset-runs");
});

test("journey when cutting down", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "cut-down" });
  await openTab(page, "Journey");
  await capture("journey-cut-down");
});

test("journey over ten years", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "ten-years" });
  await openTab(page, "Journey");
  await pressControl(page, "Previous year");
  await capture("journey-ten-years");
  await pressControl(page, /longest run/);
  await capture("journey-ten-years-runs");
});

test("journey in discreet mode", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48", settings: { discreetMode: true } });
  await openTab(page, "Journey");
  await capture("journey-discreet");
});

test("celebration for a free user", async ({ page, openApp, capture }) => {
  await openApp({
    fixture: "dry-month",
    profile: { runStartDate: "2027-04-14", goalType: "quit" },
    isCelebrationPending: true,
  });
  await getControl(page, "Keep going").waitFor();
  await capture("journey-celebration");
  await pressControl(page, "Share a card");
  await capture("journey-card-free");
});

test("celebration after three years", async ({ page, openApp, capture }) => {
  await openApp({ ...DAY_1234, isCelebrationPending: true });
  await getControl(page, "Keep going").waitFor();
  await capture("journey-celebration-years");
  await pressControl(page, "Share a card");
  await capture("journey-card-premium");
});
