import { getText, openTab, pressControl } from "../support/actions";
import { scrollDown, test } from "../support/screenshots";

const STATES = {
  "today-dry-month": { fixture: "dry-month" },
  "today-dry-month-upcoming": {
    fixture: "dry-month",
    profile: { goalStartDate: "2027-06-01" },
  },
  "today-cut-down": { fixture: "cut-down" },
  "today-discreet": { fixture: "day-48", settings: { discreetMode: true } },
  "today-day-1234": {
    fixture: "day-48",
    profile: { runStartDate: "2023-12-27" },
    records: { DrinkDay: [] },
  },
};

for (const [name, options] of Object.entries(STATES)) {
  test(name, async ({ openApp, capture }) => {
    await openApp(options);
    await capture(name);
  });
}

test("first day", async ({ page, openApp, capture }) => {
  await openApp();
  await pressControl(page, "Begin");
  await capture("today-first-day");
});

test("day 48", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await capture("today");
  await scrollDown(page);
  await capture("today-scrolled");
});

test("drinking day sheet", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await pressControl(page, "I drank");
  await capture("today-drink-sheet-open");
  await pressControl(page, "Another day", "radio");
  await pressControl(page, "Save");
  await capture("today-drink-sheet-error");
  await pressControl(page, "Today", "radio");
  await pressControl(page, /^Reset my count/, "radio");
  await capture("today-drink-sheet");
  await pressControl(page, "Save");
  await capture("today-reset");
});

test("dry month finish", async ({ page, openApp, capture }) => {
  await openApp({
    fixture: "dry-month",
    profile: { runStartDate: "2027-04-12", goalStartDate: "2027-04-12" },
  });
  await capture("today-dry-month-finished");
  await pressControl(page, "See how it went");
  await capture("today-dry-month-finish");
});

test("the morning after a plan", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await page.clock.fastForward("16:00:00");
  await getText(page, "How did it go?").scrollIntoViewIfNeeded();
  await capture("today-plan-outcome");
});

test("the goal in discreet mode", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "cut-down", settings: { discreetMode: true } });
  await openTab(page, "Journey");
  await pressControl(page, "Show");
  await capture("journey-discreet-goal");
});
