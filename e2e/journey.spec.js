import { readFile } from "node:fs/promises";
import { getControl, getText, openTab, pressControl } from "./support/actions";
import { expect, test } from "./support/fixtures";

const countDots = async (page, status) => {
  const path = await page.getByTestId(`year-dots-${status}`).getAttribute("d");
  return path.split("M").length - 1;
};

test("acceptance 9: a reset restarts the count and turns today's dot to drank", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "day-48", records: { DrinkDay: [] } });
  await openTab(page, "Journey");
  const todayDot = await page.getByTestId("year-dots-today").boundingBox();

  await openTab(page, "Today");
  await pressControl(page, "I drank");
  await pressControl(page, /Reset my count/, "radio");
  await pressControl(page, "Save");
  await expect(getControl(page, "Tomorrow is Day 1", "heading")).toBeVisible();

  await openTab(page, "Journey");
  await expect(getControl(page, /Today is a drinking day/)).toBeVisible();
  expect(await countDots(page, "today")).toBe(0);
  expect(await countDots(page, "drank")).toBe(1);
  const drankDot = await page.getByTestId("year-dots-drank").boundingBox();
  expect(drankDot.x + drankDot.width / 2).toBeCloseTo(
    todayDot.x + todayDot.width / 2,
    0,
  );
  expect(drankDot.y + drankDot.height / 2).toBeCloseTo(
    todayDot.y + todayDot.height / 2,
    0,
  );
});

test("the timeline opens at the current card", async ({ page, openApp }) => {
  await openApp({ fixture: "day-48" });
  await openTab(page, "Journey");
  await pressControl(page, "Story", "tab");
  await expect(getText(page, "Day 45 · You are here")).toBeInViewport();
});

test("a backdated start is celebrated with its highest badge", async ({
  page,
  openApp,
}) => {
  await openApp();
  await pressControl(page, "An earlier day", "radio");
  await page.getByLabel("Date").fill("2027-04-01");
  await pressControl(page, "Begin");
  await expect(
    getControl(page, "New badge: One month", "dialog"),
  ).toBeVisible();
});

test("a milestone card is shared as a PNG image", async ({ page, openApp }) => {
  await openApp({ fixture: "premium" });
  await openTab(page, "Journey");
  await pressControl(page, "One month, earned");
  await pressControl(page, "Share a card");
  const downloadPromise = page.waitForEvent("download");
  await pressControl(page, "Share");
  const bytes = await readFile(await (await downloadPromise).path());
  expect(bytes.toString("ascii", 1, 4)).toBe("PNG");
});
