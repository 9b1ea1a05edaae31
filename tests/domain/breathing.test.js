import {
  BREATHING_CYCLE_MS,
  getBreathingPhase,
  getExpansion,
} from "../../client/domain/breathing";

test("a cycle lasts 14 seconds", () => {
  expect(BREATHING_CYCLE_MS).toBe(14_000);
});

test.each([
  [0, "inhale"],
  [3999, "inhale"],
  [4000, "hold"],
  [7999, "hold"],
  [8000, "exhale"],
  [13_999, "exhale"],
])("the phase at %i ms is %s", (elapsedMs, expectedPhase) => {
  expect(getBreathingPhase(elapsedMs)).toBe(expectedPhase);
});

test.each([
  [0, 0],
  [2000, 0.5],
  [4000, 1],
  [8000, 1],
  [11_000, 0.5],
  [14_000, 0],
])("the expansion at %i ms is %d", (elapsedMs, expectedExpansion) => {
  expect(getExpansion(elapsedMs)).toBeCloseTo(expectedExpansion);
});
