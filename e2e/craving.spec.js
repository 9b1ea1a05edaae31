import { createReason } from "../tests/support/factories";
import { getControl, getText, openTab, pressControl } from "./support/actions";
import { measureBreathingStart } from "./support/breathing";
import { expect, test } from "./support/fixtures";
import { openUrgeHistory } from "./support/navigation";

const BREATHING_START_TIMEOUT_MS = 1000;

for (const tabName of ["Today", "Journey", "Plan", "Journal"]) {
  test(`acceptance 3: the circle moves within 1 s from ${tabName} for a free user with 30 entries`, async ({
    page,
    openApp,
  }) => {
    await openApp({ fixture: "journal-full" });
    await openTab(page, tabName);
    expect(await measureBreathingStart(page)).toBeLessThan(
      BREATHING_START_TIMEOUT_MS,
    );
  });
}

test("acceptance 4: one of two saved reasons shows on the first step", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "day-48", records: { Reason: [] } });
  await pressControl(page, "Settings");
  await pressControl(page, /^Reasons/);
  for (const text of ["My sleep", "My family"]) {
    await pressControl(page, "New reason");
    await getControl(page, "Your reason", "textbox").fill(text);
    await pressControl(page, "Save");
    await getControl(page, text).waitFor();
  }
  await page.reload();
  await pressControl(page, "Log a craving");
  await expect(
    getControl(page, /^My (sleep|family)$/, "heading"),
  ).toBeVisible();
});

test("acceptance 5: a finished flow shows in history as ridden out", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "day-48", records: { Urge: [] } });
  await pressControl(page, "Log a craving");
  for (const name of ["Breathe", "Skip", ...Array(9).fill("Next")]) {
    await pressControl(page, name);
  }
  await pressControl(page, "6 of 10", "radio");
  await pressControl(page, "Breathing", "checkbox");
  await pressControl(page, "Save");
  await openUrgeHistory(page);
  await expect(
    getControl(
      page,
      /^Rode it out\. Today at .+\. Strength 6 of 10\. What helped: Breathing$/,
    ),
  ).toBeVisible();
});

test("an urge survives a relaunch during the flow", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "day-48", records: { Urge: [] } });
  await pressControl(page, "Need a minute");
  await pressControl(page, "Skip");
  await page.reload();
  await openUrgeHistory(page);
  await expect(getControl(page, /^Left early\. Today/)).toBeVisible();
});

test("with Reduce Motion the cues still advance", async ({ page, openApp }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp({ fixture: "day-48" });
  await pressControl(page, "Need a minute");
  await expect(getText(page, "Hold")).toBeVisible();
});

test("dragging a reason saves its new position", async ({ page, openApp }) => {
  const reasons = ["My sleep", "My family", "My money"].map((text, order) =>
    createReason({ text, order }),
  );
  await openApp({ fixture: "day-48", records: { Reason: reasons } });
  await pressControl(page, /^Your reasons/);
  const handles = page.getByTestId("drag-handle");
  const { x, y } = await handles.first().boundingBox();
  await handles.last().hover();
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(x + 20, y + 10, { steps: 20 });
  await page.mouse.up();
  await expect(getControl(page, /^My /)).toHaveText([
    "My money",
    "My sleep",
    "My family",
  ]);
  await pressControl(page, "Back");
  await expect(getControl(page, /^Your reasons, My money/)).toBeVisible();
});
