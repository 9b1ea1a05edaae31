import { getControl, getText, pressControl } from "./support/actions";
import { expect, test } from "./support/fixtures";

const setUpWithStartDate = async (page, date) => {
  await pressControl(page, "An earlier day", "radio");
  await page.getByLabel("Date", { exact: true }).fill(date);
  await pressControl(page, "Begin");
};

test("acceptance 1: a start date of today shows Day 1 and Add your usual spend", async ({
  page,
  openApp,
}) => {
  await openApp();
  await pressControl(page, "Begin");
  await expect(getControl(page, "Day 1", "heading")).toBeVisible();
  await expect(getText(page, "Add your usual spend")).toBeVisible();
});

test("acceptance 2: ten days at 4 units a day, 2 units a drink and 5.00 a drink save 100.00", async ({
  page,
  openApp,
}) => {
  await openApp({
    fixture: "dry-month",
    profile: {
      runStartDate: "2027-05-03",
      goalType: "quit",
      costPerDrink: null,
      unitsPerDay: null,
      unitsPerDrink: null,
    },
  });
  await pressControl(page, /^Add your usual spend/);
  await page.getByLabel("Drinks in a usual week").fill("14");
  await page.getByLabel("Units in one drink").fill("2");
  await page.getByLabel("Price of one drink").fill("5.00");
  await pressControl(page, "Save");
  await expect(getControl(page, "£100.00 money saved", "group")).toBeVisible();
});

for (const fixture of ["day-48", "dry-month", "cut-down"]) {
  test(`acceptance 7: discreet mode leaves no count in the text or labels of Today (${fixture})`, async ({
    page,
    openApp,
  }) => {
    await openApp({ fixture, records: { Plan: [] } });
    await pressControl(page, "Settings");
    await pressControl(page, /^Discreet mode/, "switch");
    await pressControl(page, "Back");
    await expect(getText(page, "•••")).toBeVisible();
    const spokenText = await page.locator("body").ariaSnapshot();
    const visibleText = await page.locator("body").innerText();
    expect(
      `${spokenText}${visibleText}`.replace(/13 May|level=\d/gi, ""),
    ).not.toMatch(/\d/);
  });
}

test("the profile is still there after a relaunch", async ({
  page,
  openApp,
}) => {
  await openApp();
  await setUpWithStartDate(page, "2027-05-12");
  await expect(getControl(page, "Day 2", "heading")).toBeVisible();
  await page.reload();
  await expect(getControl(page, "Day 2", "heading")).toBeVisible();
});

// Each clock starts a minute before the local midnight that ends the day of a DST transition.
const DST_CASES = [
  {
    timezoneId: "America/Santiago",
    runStartDate: "2026-09-06",
    now: "2026-09-06T23:59:00-03:00",
  },
  {
    timezoneId: "Europe/London",
    runStartDate: "2026-10-25",
    now: "2026-10-25T23:59:00+00:00",
  },
  {
    timezoneId: "America/Los_Angeles",
    runStartDate: "2027-03-14",
    now: "2027-03-14T23:59:00-07:00",
  },
  {
    timezoneId: "Pacific/Auckland",
    runStartDate: "2027-04-04",
    now: "2027-04-04T23:59:00+12:00",
  },
];

for (const { timezoneId, runStartDate, now } of DST_CASES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("Day 1 becomes Day 2 at the midnight after a DST transition", async ({
      page,
      openApp,
    }) => {
      await openApp({
        now,
        fixture: "dry-month",
        profile: { runStartDate, goalType: "quit" },
      });
      await expect(getControl(page, "Day 1", "heading")).toBeVisible();
      await page.clock.fastForward(60_000);
      await expect(getControl(page, "Day 2", "heading")).toBeVisible();
    });
  });
}
