import {
  canCreateEntry,
  getExcerpt,
  getRemainingEntryCount,
} from "../../client/domain/journal";

test.each([
  [29, false, true],
  [30, false, false],
  [45, false, false],
  [30, true, true],
])(
  "canCreateEntry with %i entries and isPremium %s is %s",
  (entryCount, isPremium, expected) => {
    expect(canCreateEntry({ entryCount, isPremium })).toBe(expected);
  },
);

test.each([
  [24, false, null],
  [25, false, 5],
  [30, false, 0],
  [45, false, 0],
  [25, true, null],
])(
  "getRemainingEntryCount with %i entries and isPremium %s is %s",
  (entryCount, isPremium, expected) => {
    expect(getRemainingEntryCount({ entryCount, isPremium })).toBe(expected);
  },
);

test("an excerpt joins lines", () => {
  expect(getExcerpt("One\n\nTwo", "")).toBe("One Two");
});

test("an excerpt has at most 240 characters", () => {
  expect(getExcerpt("a".repeat(10_000), "")).toHaveLength(240);
});

test("an excerpt starts at a word shortly before a late match", () => {
  expect(getExcerpt(`${"something ".repeat(50)}at the Café`, "cafe")).toBe(
    "…something something something at the Café",
  );
});

test("an excerpt starts at the beginning if the text has no match", () => {
  expect(getExcerpt("A quiet day", "sleep")).toBe("A quiet day");
});
