import { getControl, getText, openTab, pressControl } from "./support/actions";
import { expect, test } from "./support/fixtures";

test("acceptance 10: a plan saves in airplane mode", async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ fixture: "dry-month" });
  await context.setOffline(true);
  await openTab(page, "Plan");
  await pressControl(page, "New plan");
  await page.getByLabel("Title").fill("Dinner with Sam");
  await page.getByLabel("Date").fill("2027-05-14");
  await pressControl(page, "Save");
  await expect(getControl(page, /^Dinner with Sam, Tomorrow/)).toBeVisible();

  // The preview itself is served over HTTP, so a relaunch needs the network.
  await context.setOffline(false);
  await page.reload();
  await openTab(page, "Plan");
  await expect(getControl(page, /^Dinner with Sam, Tomorrow/)).toBeVisible();
});

test("acceptance 12: denied calendar access shows the permission card", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "premium", query: { calendar: "will-deny" } });
  await openTab(page, "Plan");
  await pressControl(page, "Connect calendar");
  await expect(getText(page, "Calendar access is off")).toBeVisible();
  await expect(getControl(page, "Open settings")).toBeVisible();
  await expect(getText(page, "Coming up")).toBeVisible();
});

test("scrolling the past plans loads later pages", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "one-year" });
  await openTab(page, "Plan");
  await getText(page, "Past plans").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getControl(page, /2026/).first()).toBeAttached({
      timeout: 200,
    });
  }).toPass({ intervals: [50] });
});
