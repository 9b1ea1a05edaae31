import { createPlan } from "../../tests/support/factories";
import { openTab, pressControl } from "../support/actions";
import { scrollDown, test } from "../support/screenshots";

const createLongText = (length) =>
  "I would really rather keep a clear head for the whole of tomorrow "
    .repeat(40)
    .slice(0, length);

const OVERFULL_PLAN = createPlan({
  title: createLongText(80),
  at: "2027-05-13T18:30:00.000Z",
  type: "hosting",
  drinkChoice: createLongText(80),
  sayNoLines: Array(20).fill(createLongText(280)),
  ifThen: Array(3).fill({ if: createLongText(280), then: createLongText(280) }),
  menu: createLongText(2000),
  futureNote: createLongText(2000),
});

const openPlanTab = async ({ page, openApp }, options) => {
  await openApp({ fixture: "day-48", ...options });
  await openTab(page, "Plan");
  await page
    .getByText(/calendar/i)
    .first()
    .waitFor();
};

test("plan tab and read view", async ({ page, openApp, capture }) => {
  await openPlanTab({ page, openApp });
  await capture("plan-list");
  await scrollDown(page);
  await capture("plan-list-past");
  await pressControl(page, /^Dinner with the team, Tonight/);
  await capture("plan-detail");
  await scrollDown(page);
  await capture("plan-detail-actions");
});

test("first plan", async ({ page, openApp, capture }) => {
  await openPlanTab({ page, openApp }, { fixture: "dry-month" });
  await capture("plan-empty");
  await pressControl(page, "Make a plan");
  await page.getByLabel("Title").waitFor();
  await capture("plan-editor");
  await pressControl(page, "Suggestion: Not tonight, thanks.");
  await pressControl(page, "Write your own rule");
  await page.getByLabel("Rule 1, if").fill("they order shots");
  await pressControl(page, "Suggestion: Dinner");
  await pressControl(page, "Save");
  await scrollDown(page);
  await capture("plan-editor-rule-error");
  await pressControl(page, "Remove rule 1");
  await pressControl(page, "Remove line 1");
  await pressControl(page, "Save");
  await capture("plan-list-bare");
  await pressControl(page, /^Dinner, Tonight/);
  await capture("plan-detail-bare");
});

test("outcome", async ({ page, openApp, capture }) => {
  await openPlanTab(
    { page, openApp },
    { records: { Plan: [createPlan({ at: "2027-05-12T18:30:00.000Z" })] } },
  );
  await capture("plan-outcome");
});

test("overfull plan", async ({ page, openApp, capture }) => {
  await openPlanTab({ page, openApp }, { records: { Plan: [OVERFULL_PLAN] } });
  await capture("plan-overfull-list");
  await pressControl(page, /^I would really.*Tonight/);
  await capture("plan-overfull-detail");
  await pressControl(page, "Edit");
  await capture("plan-overfull-editor");
});

test("calendar suggestions beside plans", async ({
  page,
  openApp,
  capture,
}) => {
  await openPlanTab(
    { page, openApp },
    { fixture: "premium", query: { calendar: "granted" } },
  );
  await capture("plan-list-premium");
});

for (const mode of ["will-grant", "denied", "granted", "empty", "failing"]) {
  test(`calendar ${mode}`, async ({ page, openApp, capture }) => {
    const plan = createPlan({
      at: "2027-05-21T18:30:00.000Z",
      drinkChoice: "Chai",
    });
    await openPlanTab(
      { page, openApp },
      { isPremium: true, records: { Plan: [plan] }, query: { calendar: mode } },
    );
    await capture(`plan-calendar-${mode}`);
  });
}

for (const mode of ["will-grant", "granted", "denied", "failing"]) {
  test(`reminders ${mode}`, async ({ page, openApp, capture }) => {
    await openApp({
      fixture: "day-48",
      settings: { reminderTime: mode === "will-grant" ? null : "18:00" },
      query: { notifications: mode },
    });
    await pressControl(page, "Settings");
    await page.getByText(/^Reminders never mention/).scrollIntoViewIfNeeded();
    await capture(`plan-reminders-${mode}`);
  });
}
