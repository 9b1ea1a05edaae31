import { loadCalendarSuggestions } from "../../client/stores/calendarSuggestions";
import {
  loadOpenPlans,
  loadPastPlans,
  loadUpcomingPlans,
  savePlan,
} from "../../client/stores/plans";
import { deleteRecord } from "../../client/stores/recordStore";
import { setMode } from "../../dev/fakeModes";
import { createPlan } from "../support/factories";
import { setUpStores } from "../support/testServices";

const PLANS = [
  createPlan({ title: "Stale", at: "2027-01-12T19:00:00.000Z" }),
  createPlan({ title: "Done", at: "2027-01-18T19:00:00.000Z", status: "done" }),
  createPlan({ title: "Last night", at: "2027-01-20T03:00:00.000Z" }),
  createPlan({ title: "Breakfast", at: "2027-01-20T08:00:00.000Z" }),
  createPlan({
    title: "Skipped",
    at: "2027-01-22T19:00:00.000Z",
    status: "skipped",
  }),
  createPlan({ title: "Future", at: "2027-01-25T19:00:00.000Z" }),
];

const listTitles = async (plansPromise) =>
  (await plansPromise).map(({ title }) => title);

describe("queries", () => {
  beforeEach(() => setUpStores({ records: { Plan: PLANS } }));

  test("upcoming plans start with the current night", async () => {
    expect(await listTitles(loadUpcomingPlans(Date.now()))).toEqual([
      "Breakfast",
      "Future",
    ]);
  });

  test("open plans include the past week's plans with no outcome", async () => {
    expect(await listTitles(loadOpenPlans("2027-01-20"))).toEqual([
      "Last night",
      "Breakfast",
      "Future",
    ]);
  });

  test("past plans are all the others, latest first", async () => {
    expect(
      await listTitles(
        loadPastPlans({ nightDate: "2027-01-20", limit: 30, offset: 0 }),
      ),
    ).toEqual(["Skipped", "Done", "Stale"]);
  });

  test("past plans are paged", async () => {
    expect(
      await listTitles(
        loadPastPlans({ nightDate: "2027-01-20", limit: 1, offset: 1 }),
      ),
    ).toEqual(["Done"]);
  });
});

describe("calendar suggestions", () => {
  const weddingPlan = createPlan({ sourceEventId: "102" });

  const listLabels = async () => {
    setMode("calendar", "granted");
    const { suggestions } = await loadCalendarSuggestions("2027-01-20");
    return suggestions.map(({ label }) => label);
  };

  test("cover the next 14 days", async () => {
    await setUpStores();
    expect(await listLabels()).toEqual(["Wedding", "Night out"]);
  });

  test("leave out the event of a restored plan", async () => {
    await setUpStores({ records: { Plan: [weddingPlan] } });
    expect(await listLabels()).toEqual(["Night out"]);
  });

  test("leave out an event whose plan was deleted", async () => {
    await setUpStores();
    await savePlan(weddingPlan);
    await deleteRecord("Plan", weddingPlan.id);
    expect(await listLabels()).toEqual(["Night out"]);
  });
});
