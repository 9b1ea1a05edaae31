import {
  getControl,
  getText,
  openTab,
  pressControl,
  setFakeMode,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

const readSnapshot = (page) =>
  page.evaluate(() => window.morrowDev.services.widgets.getSnapshot());

test("the breathing link opens breathing from a cold start", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "day-48", query: { link: "morrow://breathe" } });
  await expect(getControl(page, "I'm okay now")).toBeVisible();
});

test("an unknown link opens Today", async ({ page, openApp }) => {
  await openApp({ fixture: "day-48" });
  await openTab(page, "Journal");
  await setFakeMode(page, "link", "morrow://unknown");
  await expect(getControl(page, "Log a craving")).toBeVisible();
});

test("acceptance 7: the discreet mode switch removes the count from the widgets", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "day-48" });
  await pressControl(page, "Settings");
  await page.getByRole("switch", { name: /^Discreet mode/ }).click();
  await pressControl(page, "Widgets and shortcuts");
  await expect(getText(page, "Day •••")).toBeVisible();
  await expect
    .poll(() => readSnapshot(page))
    .toMatchObject({ isDiscreet: true, run: null, plans: [] });
});
