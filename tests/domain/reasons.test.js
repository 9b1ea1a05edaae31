import { getNextReasonOrder, moveReason } from "../../client/domain/reasons";
import { createReason } from "../support/factories";

const REASONS = [
  createReason({ text: "A", order: 0 }),
  createReason({ text: "B", order: 4 }),
  createReason({ text: "C", order: 4 }),
];

test("the first reason has order 0", () => {
  expect(getNextReasonOrder([])).toBe(0);
});

test("a new reason follows the highest order", () => {
  expect(getNextReasonOrder(REASONS)).toBe(5);
});

test.each([
  [0, 2, ["B", "C", "A"]],
  [2, 0, ["C", "A", "B"]],
])("moving index %i to %i gives %j", (fromIndex, toIndex, expectedTexts) => {
  expect(
    moveReason(REASONS, fromIndex, toIndex).map(({ text }) => text),
  ).toEqual(expectedTexts);
});

test("a move renumbers equal orders", () => {
  expect(moveReason(REASONS, 1, 2).map(({ order }) => order)).toEqual([
    0, 1, 2,
  ]);
});
