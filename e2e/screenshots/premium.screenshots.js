import { getControl, pressControl, setFakeMode } from "../support/actions";
import { openPaywall } from "../support/navigation";
import { scrollDown, test } from "../support/screenshots";

const openIconPicker = async (page) => {
  await pressControl(page, "Settings");
  await pressControl(page, /^App icon/);
};

test("paywall", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await pressControl(page, "Settings");
  await capture("premium-banner");
  await pressControl(page, /^Morrow Premium/);
  await capture("paywall");
  await scrollDown(page);
  await capture("paywall-end");
  await pressControl(page, "Restore purchase");
  await capture("paywall-nothing-to-restore");
});

test("purchase outcomes", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await openPaywall(page);
  for (const mode of ["cancelled", "offline", "refused"]) {
    await setFakeMode(page, "billing", mode);
    await pressControl(page, "Continue");
    await capture(`paywall-purchase-${mode}`);
  }
  await setFakeMode(page, "billingStore", "slow");
  await pressControl(page, "Continue");
  await capture("paywall-purchase-pending");
});

for (const mode of ["slow", "unreachable", "throws", "unavailable"]) {
  test(`store ${mode}`, async ({ page, openApp, capture }) => {
    await openApp({ fixture: "day-48", query: { billingStore: mode } });
    await openPaywall(page);
    await capture(`paywall-store-${mode}`);
  });
}

test("already premium", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "premium" });
  await pressControl(page, "Settings");
  await capture("premium-banner-active");
  await pressControl(page, /^Morrow Premium/);
  await capture("paywall-active");
  await pressControl(page, "Terms", "link");
  await capture("premium-terms");
});

test("offline for over 7 days", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "premium", query: { billingStore: "unreachable" } });
  await pressControl(page, "Settings");
  await page.clock.fastForward(8 * 24 * 3_600_000);
  await getControl(page, /^Morrow Premium, Paused/).waitFor();
  await capture("premium-banner-paused");
  await pressControl(page, /^Morrow Premium/);
  await capture("paywall-paused");
});

test("upgrade sheet", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "journal-full" });
  await pressControl(page, "Write");
  await capture("upgrade-sheet");
  await scrollDown(page);
  await capture("upgrade-sheet-end");
  await pressControl(page, "Continue");
  await capture("upgrade-sheet-purchased");
});

test("upgrade sheet without a store", async ({ page, openApp, capture }) => {
  await openApp({
    fixture: "journal-full",
    query: { billingStore: "unavailable" },
  });
  await pressControl(page, "Write");
  await capture("upgrade-sheet-unavailable");
});

test("locked app icons", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await openIconPicker(page);
  await capture("app-icon-locked");
});

test("app icons", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "premium" });
  await openIconPicker(page);
  await pressControl(page, /^Moonlight/, "radio");
  await capture("app-icon");
  await setFakeMode(page, "appIcons", "refused");
  await pressControl(page, /^Plain/, "radio");
  await capture("app-icon-refused");
});
