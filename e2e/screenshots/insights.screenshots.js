import { openTab, pressControl, setFakeMode } from "../support/actions";
import { openInsights } from "../support/navigation";
import { scrollDown, test } from "../support/screenshots";

const SCROLL_DISTANCE = 620;

test("insights", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "premium" });
  await openInsights(page);
  await page.getByText(/You made time/).waitFor();
  await capture("insights");
  for (const pageNumber of [2, 3, 4, 5]) {
    await scrollDown(page, SCROLL_DISTANCE);
    await capture(`insights-${pageNumber}`);
  }
});

test("insights over ten years", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "ten-years" });
  await openInsights(page);
  await openTab(page, "All");
  await page.getByText(/of 5,000 cravings/).waitFor();
  await pressControl(page, /choose another week/);
  await capture("insights-ten-years");
  await scrollDown(page, SCROLL_DISTANCE / 2);
  await capture("insights-ten-years-2");
  await scrollDown(page);
  await capture("insights-ten-years-3");
});

test("insights without data", async ({ page, openApp, capture }) => {
  await openApp({
    fixture: "premium",
    profile: { runStartDate: "2027-05-13" },
    records: { JournalEntry: [], Urge: [], DrinkDay: [] },
  });
  await openInsights(page);
  await page.getByText("When cravings gather").waitFor();
  await capture("insights-empty");
});

test("insights for a free user", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await openInsights(page);
  await capture("insights-free");
});

test("insights read failure", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "premium" });
  await openTab(page, "Journey");
  await setFakeMode(page, "database", "reads-fail");
  await openTab(page, "Insights");
  await capture("insights-failed");
});
