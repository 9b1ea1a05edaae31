import {
  getControl,
  getText,
  pressControl,
  setAppVisibility,
  setFakeMode,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

const LOCKED_APP = { fixture: "day-48", settings: { biometricLock: true } };

const resumeAppAfter = async (page, duration) => {
  await setAppVisibility(page, false);
  await page.clock.fastForward(duration);
  await setAppVisibility(page, true);
};

const relockApp = async (page) => {
  await setFakeMode(page, "authentication", "cancelled");
  await resumeAppAfter(page, "02:00");
  await expect(getText(page, "Morrow is locked")).toBeVisible();
};

const unlockApp = async (page) => {
  // The cancelled automatic prompt comes first, so the tap below is what unlocks.
  await page.clock.runFor(1000);
  await setFakeMode(page, "authentication", "success");
  await pressControl(page, "Unlock");
};

test("acceptance 8: after two minutes in the background the lock shows, and cancelling keeps content hidden", async ({
  page,
  openApp,
}) => {
  await openApp({ fixture: "day-48" });
  await pressControl(page, "Settings");
  await pressControl(page, /^Lock with Face ID/, "switch");
  await expect(getControl(page, /^Lock with/, "switch")).toBeChecked();
  await pressControl(page, "Back");
  await relockApp(page);
  await pressControl(page, "Unlock");

  const visibleText = await page.evaluate(() => document.body.innerText);
  expect(visibleText.match(/\p{L}+|\d+/gu).join(" ")).toBe(
    "Morrow Morrow is locked Only you can open it Unlock Support and safety Need a minute",
  );
});

test("a short absence does not lock", async ({ page, openApp }) => {
  await openApp(LOCKED_APP);
  await getControl(page, "Settings").waitFor();
  await setFakeMode(page, "authentication", "cancelled");
  await resumeAppAfter(page, "00:30");
  await expect(getControl(page, "Settings")).toBeVisible();
});

test("an open sheet is still open after the unlock", async ({
  page,
  openApp,
}) => {
  await openApp(LOCKED_APP);
  await pressControl(page, "I drank");
  await expect(page.getByRole("dialog")).toBeInViewport({ ratio: 1 });
  await relockApp(page);
  await unlockApp(page);
  await page.clock.runFor(1000);
  await expect(page.getByRole("dialog")).toBeInViewport({ ratio: 1 });
});

test("a journal draft is still there after the unlock", async ({
  page,
  openApp,
}) => {
  await openApp(LOCKED_APP);
  await pressControl(page, "Write");
  await page.getByLabel("What's on your mind?").fill("Half a thought");
  await relockApp(page);
  await unlockApp(page);
  await expect(page.getByLabel("What's on your mind?")).toHaveValue(
    "Half a thought",
  );
});
