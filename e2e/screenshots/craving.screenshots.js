import {
  createPlan,
  createReason,
  createUrge,
} from "../../tests/support/factories";
import { getControl, pressControl, setFakeMode } from "../support/actions";
import { openUrgeHistory } from "../support/navigation";
import { scrollDown, test } from "../support/screenshots";

const LONGEST_TEXT =
  "I want to be there for all of it, and to remember it the next day too. "
    .repeat(4)
    .slice(0, 280);
const INHALE_MS = 3000;

const pressRepeatedly = async (page, name, pressCount) => {
  for (let index = 0; index < pressCount; index++) {
    await pressControl(page, name);
  }
};

test("craving flow", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await pressControl(page, "Log a craving");
  await capture("craving-reason");
  await pressControl(page, "Breathe");
  await page.waitForTimeout(INHALE_MS);
  await capture("craving-breathe");
  await pressControl(page, "Skip");
  await pressControl(page, "2 of 5", "checkbox");
  await capture("craving-ground");
  await pressRepeatedly(page, "Next", 7);
  await capture("craving-talk");
  await pressControl(page, "I'm okay now");
  await pressControl(page, "6 of 10", "radio");
  await pressControl(page, "After work", "checkbox");
  await pressControl(page, "Breathing", "checkbox");
  await capture("craving-done");
  await setFakeMode(page, "database", "writes-fail");
  await pressControl(page, "Save");
  await capture("craving-done-failed");
});

test("craving flow on first use", async ({ page, openApp, capture }) => {
  await openApp({
    fixture: "day-48",
    records: { Reason: [], Urge: [], Plan: [] },
  });
  await pressControl(page, "Log a craving");
  await capture("craving-first-reason");
  await pressControl(page, "Breathe");
  await pressControl(page, "Skip");
  await pressRepeatedly(page, "Next", 5);
  await capture("craving-first-talk");
  await pressControl(page, "I'm okay now");
  await getControl(page, "Save").waitFor();
  await scrollDown(page);
  await capture("craving-first-done");
});

test("craving flow with the longest text", async ({
  page,
  openApp,
  capture,
}) => {
  const rule = { if: LONGEST_TEXT, then: LONGEST_TEXT };
  await openApp({
    fixture: "day-48",
    records: {
      Reason: [createReason({ text: LONGEST_TEXT })],
      Plan: [
        createPlan({
          at: "2027-05-13T18:30:00.000Z",
          ifThen: [rule, rule],
          futureNote: LONGEST_TEXT,
        }),
      ],
    },
  });
  await pressControl(page, "Log a craving");
  await capture("craving-long-reason");
  await pressControl(page, "Breathe");
  await capture("craving-long-breathe");
  await pressControl(page, "Skip");
  await pressRepeatedly(page, "Next", 5);
  await capture("craving-long-talk");
});

test("breathing before Setup, with Reduce Motion", async ({
  page,
  openApp,
  capture,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp();
  await pressControl(page, "Need a minute");
  await capture("craving-anonymous");
});

test("urge history", async ({ page, openApp, capture }) => {
  await openApp({
    fixture: "day-48",
    records: {
      Urge: [
        createUrge({
          startedAt: "2027-05-12T17:40:00Z",
          intensity: 6,
          triggers: ["After work", "Stress"],
          helped: ["breathing", "reason"],
        }),
        createUrge({ startedAt: "2027-05-08T20:15:00Z", outcome: "abandoned" }),
        createUrge({
          startedAt: "2027-04-30T19:05:00Z",
          intensity: 4,
          helped: ["grounding"],
        }),
        createUrge({
          startedAt: "2026-12-30T21:30:00Z",
          outcome: "drank",
          intensity: 10,
          triggers: ["Other people", LONGEST_TEXT.slice(0, 40)],
        }),
      ],
    },
  });
  await openUrgeHistory(page);
  await capture("urges");
  await pressControl(page, /^Rode it out. Yesterday/);
  await page.getByLabel("Date").waitFor();
  await capture("urges-editor");
  await page.getByLabel("Date").fill("2027-06-01");
  await pressControl(page, "Save");
  await capture("urges-editor-future");
  await pressControl(page, "Delete craving");
  await capture("urges-deleted");
});

test("empty urge history", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "dry-month" });
  await openUrgeHistory(page);
  await capture("urges-empty");
});

test("reasons", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48" });
  await scrollDown(page);
  await capture("reasons-card");
  await pressControl(page, /^Your reasons/);
  await capture("reasons");
  await pressControl(page, "Saturday mornings with my daughter.");
  await page
    .getByRole("textbox", { name: "Your reason" })
    .fill(`${LONGEST_TEXT} And more.`);
  await pressControl(page, "Save");
  await capture("reasons-editor-too-long");
});

test("reasons on first use", async ({ page, openApp, capture }) => {
  await openApp({ fixture: "day-48", records: { Reason: [] } });
  await scrollDown(page);
  await capture("reasons-card-empty");
  await pressControl(page, "Settings");
  await pressControl(page, /^Reasons/);
  await capture("reasons-empty");
  await pressControl(page, "Write a reason");
  await capture("reasons-editor-new");
});

test("support", async ({ page, openApp, capture }) => {
  await openApp();
  await pressControl(page, /Read this first/, "link");
  await capture("support");
  await scrollDown(page);
  await capture("support-end");
});

test.describe("in a region without helplines", () => {
  test.use({ locale: "en-ZA" });

  test("support", async ({ page, openApp, capture }) => {
    await openApp();
    await pressControl(page, /Read this first/, "link");
    await capture("support-elsewhere");
  });
});
