import { pressControl } from "../support/actions";
import { scrollDown, test } from "../support/screenshots";

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ fixture: "day-48" });
  await pressControl(page, "Settings");
});

test("settings", async ({ page, capture }) => {
  await capture("settings");
  await scrollDown(page);
  await capture("settings-scrolled");
});

test("goal", async ({ page, capture }) => {
  await pressControl(page, /^Goal/);
  await pressControl(page, /^A dry month/, "radio");
  await capture("settings-goal-dry-month");
  await pressControl(page, /^Cut down/, "radio");
  await capture("settings-goal-cut-down");
});

test("start date", async ({ page, capture }) => {
  await pressControl(page, /^Start date/);
  await capture("settings-start-date");
});

test("usual spend", async ({ page, capture }) => {
  await pressControl(page, /^Usual spend/);
  await capture("settings-spend");
  await page.getByLabel("Price of one drink").fill("abc");
  await page.getByLabel("Drinks in a usual week").fill("0");
  await pressControl(page, "Save");
  await capture("settings-spend-errors");
  await pressControl(page, /^Currency/);
  await capture("settings-currency");
  await page.getByLabel("Search currencies").fill("doubloon");
  await capture("settings-currency-empty");
});

test("withdrawal warning", async ({ page, capture }) => {
  await pressControl(page, /^Usual spend/);
  await page.getByLabel("Drinks in a usual week").fill("70");
  await pressControl(page, "Save");
  await capture("settings-spend-warning");
});
