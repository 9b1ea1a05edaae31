import { getControl, getText, openTab, pressControl } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { scrollDown } from "./support/screenshots";

const TEXT_LABEL = "What's on your mind?";

test("acceptance 6: at 30 entries a free user gets the paywall and can still edit", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "journal-full" });
  await openTab(page, "Journal");
  await pressControl(page, "New entry");
  await expect(page.getByRole("dialog")).toContainText("Yearly");

  await pressControl(page, "Close");
  await pressControl(page, /^Today, Feeling/);
  await page.getByLabel(TEXT_LABEL).fill("Edited at the limit.");
  await pressControl(page, "Save");
  await expect(getControl(page, /Edited at the limit/)).toBeVisible();
});

test("Write on Today opens the upgrade sheet at the limit", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "journal-full" });
  await pressControl(page, "Write");
  await expect(page.getByRole("dialog")).toContainText("Yearly");
});

test("a premium user saves an entry beyond the limit", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "premium" });
  await openTab(page, "Journal");
  await pressControl(page, "New entry");
  await pressControl(page, "Great", "radio");
  await page.getByLabel(TEXT_LABEL).fill("Entry 86.");
  await pressControl(page, "Save");
  await expect(getControl(page, /Feeling great, Entry 86/)).toBeVisible();
});

test("a draft survives Back", async ({ page, openApp }) => {
  await openApp({ fixture: "day-48" });
  await pressControl(page, "Write");
  await page.getByLabel(TEXT_LABEL).fill("Half a thought");
  await pressControl(page, "Back");
  await pressControl(page, "Write");
  await expect(page.getByLabel(TEXT_LABEL)).toHaveValue("Half a thought");
});

test("the search field keeps focus while results change", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "day-48" });
  await openTab(page, "Journal");
  const searchField = page.getByLabel("Search your journal");
  await searchField.pressSequentially("zebra", { delay: 50 });
  await getText(page, "Nothing matches").waitFor();
  await expect(searchField).toBeFocused();
});

test("scrolling loads pages up to the earliest entry", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "premium" });
  await openTab(page, "Journal");
  await expect(async () => {
    await scrollDown(page);
    await expect(getControl(page, /^Thursday,? 7 January/)).toBeVisible({
      timeout: 300,
    });
  }).toPass({ timeout: 60_000 });
});
