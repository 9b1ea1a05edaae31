import {
  getControl,
  getText,
  pressControl,
  setFakeMode,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openPaywall } from "./support/navigation";

const DAY_MS = 24 * 3_600_000;

test("a purchase survives a relaunch without a connection", async ({
  page,
  openApp,
  previewUrl,
}) => {
  await openApp({ fixture: "day-48" });
  await openPaywall(page);
  await pressControl(page, /^Lifetime/, "radio");
  await pressControl(page, "Continue");
  await getControl(page, "Done").waitFor();
  await page.goto(`${previewUrl}/?billing=offline`);
  await pressControl(page, "Settings");
  await expect(
    getControl(page, "Morrow Premium, Yours for life"),
  ).toBeVisible();
});

test("an offline purchase is refused", async ({ page, openApp }) => {
  await openApp({ fixture: "day-48", query: { billing: "offline" } });
  await openPaywall(page);
  await pressControl(page, "Continue");
  await expect(getText(page, "Connect to complete purchase")).toBeVisible();
});

test("Restore reactivates Premium after 8 days offline", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "premium", query: { billing: "offline" } });
  await openPaywall(page);
  await page.clock.fastForward(8 * DAY_MS);
  await getText(page, "Your Premium is paused").waitFor();
  await setFakeMode(page, "billing", "succeed");
  await pressControl(page, "Restore purchase");
  await expect(getText(page, "Premium subscription")).toBeVisible();
});

test("a purchase in the upgrade sheet leads to a new entry", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "journal-full" });
  await pressControl(page, "Write");
  await pressControl(page, "Continue");
  await pressControl(page, "Write an entry");
  await expect(getControl(page, "Save")).toBeVisible();
});

test("the upgrade sheet opens again after it is closed", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "journal-full" });
  await pressControl(page, "Write");
  await pressControl(page, "Close");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await pressControl(page, "Write");
  await expect(page.getByRole("dialog")).toBeVisible();
});

test("the chosen app icon survives a relaunch", async ({ page, openApp }) => {
  await openApp({ fixture: "premium" });
  await pressControl(page, "Settings");
  await pressControl(page, /^App icon/);
  await pressControl(page, /^Plain/, "radio");
  await page.getByRole("radio", { name: /^Plain/, checked: true }).waitFor();
  await page.reload();
  await pressControl(page, "Settings");
  await expect(getControl(page, "App icon, Plain")).toBeVisible();
});
