import { INITIAL_LOCK_STATE, reduceLock } from "../../client/domain/lock";

const createClock = (wallMs, monotonicMs = wallMs) => ({ wallMs, monotonicMs });
const createLaunchEvent = (isEnabled) => ({
  type: "launched",
  isEnabled,
  appState: "active",
});
const enterState = (appState, ...time) => ({
  type: "appStateChanged",
  appState,
  clock: createClock(...time),
});
const finishPrompt = (outcome, timeMs = 0) => ({
  type: "authenticationFinished",
  outcome,
  clock: createClock(timeMs),
});
const START_PROMPT = { type: "authenticationStarted" };
const UNLOCKED = [
  createLaunchEvent(true),
  START_PROMPT,
  finishPrompt("success"),
];

const reduceEvents = (...events) =>
  events.reduce(reduceLock, INITIAL_LOCK_STATE);

test("a launch with the lock on is locked and mounts no content", () => {
  expect(reduceEvents(createLaunchEvent(true))).toMatchObject({
    isLocked: true,
    canMountContent: false,
  });
});

test("the app never locks while the lock is off", () => {
  const state = reduceEvents(
    createLaunchEvent(false),
    enterState("background", 0),
    enterState("active", 600_000),
  );
  expect(state.isLocked).toBe(false);
});

test("a restart of the background tasks does not lock again", () => {
  expect(reduceEvents(...UNLOCKED, createLaunchEvent(true)).isLocked).toBe(
    false,
  );
});

test.each([
  ["success", false],
  ["noPasscode", false],
  ["cancelled", true],
  ["failed", true],
  ["lockout", true],
])("after the outcome %s, isLocked is %s", (outcome, expected) => {
  expect(
    reduceEvents(createLaunchEvent(true), START_PROMPT, finishPrompt(outcome))
      .isLocked,
  ).toBe(expected);
});

test.each([
  [59_999, false],
  [60_000, true],
])("after %i ms in the background, isLocked is %s", (durationMs, expected) => {
  const state = reduceEvents(
    ...UNLOCKED,
    enterState("background", 0),
    enterState("active", durationMs),
  );
  expect(state.isLocked).toBe(expected);
});

test("a clock that moved backwards locks", () => {
  const state = reduceEvents(
    ...UNLOCKED,
    enterState("background", 5000, 0),
    enterState("active", 4999, 1),
  );
  expect(state.isLocked).toBe(true);
});

test("a clock set back to just after the departure still locks", () => {
  const state = reduceEvents(
    ...UNLOCKED,
    enterState("background", 0),
    enterState("active", 1000, 600_000),
  );
  expect(state.isLocked).toBe(true);
});

test("a repeated background event does not restart the timeout", () => {
  const state = reduceEvents(
    ...UNLOCKED,
    enterState("background", 0),
    enterState("background", 120_000),
    enterState("active", 120_001),
  );
  expect(state.isLocked).toBe(true);
});

test("time spent inactive does not lock", () => {
  const state = reduceEvents(
    ...UNLOCKED,
    enterState("inactive", 0),
    enterState("active", 120_000),
  );
  expect(state.isLocked).toBe(false);
});

test("a clock check locks before the resume event", () => {
  const state = reduceEvents(...UNLOCKED, enterState("background", 0), {
    type: "clockChecked",
    clock: createClock(60_000),
  });
  expect(state.isLocked).toBe(true);
});

test("a slow passcode entry in the background does not lock again", () => {
  const state = reduceEvents(
    createLaunchEvent(true),
    START_PROMPT,
    enterState("background", 0),
    finishPrompt("success", 90_000),
    enterState("active", 90_100),
  );
  expect(state.isLocked).toBe(false);
});

test("leaving the app during a prompt still locks", () => {
  const state = reduceEvents(
    ...UNLOCKED,
    START_PROMPT,
    enterState("background", 0),
    finishPrompt("cancelled"),
    enterState("active", 90_000),
  );
  expect(state.isLocked).toBe(true);
});

test.each(["inactive", "background"])(
  "a cancelled prompt that made the app %s does not prompt again",
  (appState) => {
    const state = reduceEvents(
      createLaunchEvent(true),
      START_PROMPT,
      enterState(appState, 0),
      finishPrompt("cancelled"),
      enterState("active", 1000),
    );
    expect(state.isPromptDue).toBe(false);
  },
);

test("returning to a locked app prompts again", () => {
  const state = reduceEvents(
    createLaunchEvent(true),
    START_PROMPT,
    finishPrompt("cancelled"),
    enterState("background", 0),
    enterState("active", 1000),
  );
  expect(state.isPromptDue).toBe(true);
});

test("the app switcher covers the content", () => {
  expect(reduceEvents(...UNLOCKED, enterState("inactive", 0)).isCovered).toBe(
    true,
  );
});

test("the prompt does not cover the content", () => {
  expect(
    reduceEvents(...UNLOCKED, START_PROMPT, enterState("inactive", 0))
      .isCovered,
  ).toBe(false);
});
