import { getText, openTab, pressControl } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openInsights } from "./support/navigation";

test("a cluster opens a plan for that evening", async ({ page, openApp }) => {
  await openApp({ fixture: "premium" });
  await openInsights(page);
  await pressControl(page, "Plan Friday");
  await expect(page.locator("input[value='Friday evening']")).toBeVisible();
  await expect(page.getByLabel("Date")).toHaveValue("2027-05-14");
});

test("the weekly review follows a backdated entry", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "premium", records: { JournalEntry: [] } });
  await openInsights(page);
  await page.getByLabel("No mood logged").waitFor();
  await openTab(page, "Journal");
  await pressControl(page, "New entry");
  await pressControl(page, "Good", "radio");
  await page.getByLabel("Date").fill("2027-05-05");
  await pressControl(page, "Save");
  await openInsights(page);
  await expect(page.getByLabel("4 average mood")).toBeVisible();
});

test("a free user reaches the paywall from Insights", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "day-48" });
  await openInsights(page);
  await pressControl(page, "See plans");
  await expect(getText(page, "Yearly")).toBeVisible();
});
