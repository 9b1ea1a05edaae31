import { createJournalEntry } from "../../tests/support/factories";
import { openTab, pressControl, setFakeMode } from "../support/actions";
import { scrollDown, test } from "../support/screenshots";

const OVERFULL_ENTRY = createJournalEntry({
  date: "2026-09-30",
  text: "A very long day that went on and on. ".repeat(270),
  tags: Array.from(
    { length: 20 },
    (_, index) => `${index} ${"a long tag ".repeat(3)}`,
  ),
});

test("journal list", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await openTab(page, "Journal");
  await page
    .getByText(/Woke before/)
    .first()
    .waitFor();
  await capture("journal");
  await pressControl(page, "Show calendar");
  await capture("journal-calendar");
  await pressControl(page, "12 May 2027");
  await capture("journal-calendar-empty-day");
  await pressControl(page, "Hide calendar");
  await page.getByLabel("Search your journal").fill("zebra");
  await page.getByText("Nothing matches").waitFor();
  await capture("journal-no-match");
});

test("journal editor", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48", records: { JournalEntry: [] } });
  await openTab(page, "Journal");
  await page.getByText("A page just for you").waitFor();
  await capture("journal-empty");
  await pressControl(page, "New entry");
  await pressControl(page, "Give me a prompt");
  await pressControl(page, "Good", "radio");
  await capture("journal-editor-new");
});

test("journal editor errors", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await openTab(page, "Journal");
  await pressControl(page, "New entry");
  await page.getByLabel("What's on your mind?").fill("word ".repeat(2010));
  await pressControl(page, "Save");
  await capture("journal-editor-errors");
});

test("journal overfull", async ({ page, openApp, capture }) => {
  await openApp({
    fixture: "day-48",
    records: {
      JournalEntry: [OVERFULL_ENTRY, createJournalEntry({ text: "" })],
    },
  });
  await openTab(page, "Journal");
  await page.getByText("Feeling okay").waitFor();
  await capture("journal-overfull");
  await page.getByRole("button", { name: /A very long day/ }).click();
  await page.getByRole("button", { name: "Delete entry" }).waitFor();
  await scrollDown(page);
  await capture("journal-editor-overfull");
});

test("journal at the free limit", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "journal-full" });
  await openTab(page, "Journal");
  await page
    .getByText(/Woke before/)
    .first()
    .waitFor();
  await capture("journal-limit");
});

test("journal read failure", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await setFakeMode(page, "database", "reads-fail");
  await openTab(page, "Journal");
  await capture("journal-failed");
});
