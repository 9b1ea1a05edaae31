import { loadInsights } from "../../client/stores/insights";
import { createJournalEntry, createProfile } from "../support/factories";
import { setUpStores } from "../support/testServices";

test.each([
  [90, 2],
  [null, 3],
])("a dayCount of %s covers %i entries", async (dayCount, expectedCount) => {
  await setUpStores({
    records: {
      Profile: [createProfile()],
      JournalEntry: ["2026-10-22", "2026-10-23", "2027-01-20"].map((date) =>
        createJournalEntry({ date }),
      ),
    },
  });
  const insights = await loadInsights({ dayCount, today: "2027-01-20" });
  expect(insights.writingSummary.entryCount).toBe(expectedCount);
});
