// Swift cannot import the JavaScript, so these tests compare what both sides declare.
import { colors, illustrationColors } from "../../client/constants/theme";
import { getCountText } from "../../client/widgets/countText";
import { BREATHING_LINK } from "../../client/widgets/links";
import { readClientFile } from "../native/support/swiftSources.cjs";
import { createPlan } from "../support/factories";
import { createSnapshot } from "../support/snapshots";

const snapshot = createSnapshot({ plans: [createPlan()] });
const modelSource = readClientFile("targets/_shared/Snapshot.swift");

const listMatches = (source, pattern) =>
  [...source.matchAll(pattern)].map((match) => match[1]);

const listStoredProperties = (structName) => {
  const [, declarations] = modelSource.match(
    new RegExp(`struct ${structName}: Decodable \\{([^{}]*)`),
  );
  return listMatches(declarations, /let (\w+):/g);
};

test.each([
  ["Snapshot", snapshot],
  ["Run", snapshot.run],
  ["Plan", snapshot.plans[0]],
])(
  "the snapshot's keys equal the properties of the Swift struct %s",
  (structName, value) => {
    expect(listStoredProperties(structName)).toEqual(Object.keys(value));
  },
);

test("Swift supports the snapshot's version", () => {
  expect(modelSource).toContain(`supportedVersion = ${snapshot.version}\n`);
});

test.each([
  ["before Setup", { run: null }],
  ["in discreet mode", { run: null, isDiscreet: true }],
  [
    "on the date of a reset",
    { run: { startDate: "2027-01-21", minimumDayCount: 0 } },
  ],
])("Swift has the same count text %s", (_, fields) => {
  const { label, value, summary } = getCountText(fields, "2027-01-20");
  expect(readClientFile("targets/_shared/CountText.swift")).toContain(
    `label: "${label}", value: "${value}", summary: "${summary}"`,
  );
});

test.each([
  BREATHING_LINK,
  "group.app.morrow",
  "Snapshot/snapshot.json",
  "pendingLink",
  "focusState",
  "active",
])("the Swift App Group uses the name %s", (name) => {
  expect(readClientFile("targets/widget/_shared/AppGroup.swift")).toContain(
    `"${name}"`,
  );
});

test.each(["targets/_shared/Palette.swift", "app.config.js"])(
  "every colour in %s is a theme colour",
  (filePath) => {
    const usedColors = listMatches(
      readClientFile(filePath),
      /(?:0x|#)([0-9A-F]{6})\b/g,
    ).map((digits) => `#${digits}`);
    expect(Object.values({ ...colors, ...illustrationColors }).flat()).toEqual(
      expect.arrayContaining(usedColors),
    );
  },
);

test("the watch breathes in for 4 s, holds for 4 s and breathes out for 6 s", () => {
  const source = readClientFile("targets/watch/BreathingView.swift");
  expect(listMatches(source, /durationSeconds: (\d+)/g)).toEqual([
    "4",
    "4",
    "6",
  ]);
});

test.each([
  BREATHING_LINK,
  "group.app.morrow",
  "pendingLink",
  "MorrowIntentPerformed",
])("the app-icon action uses the name %s", (name) => {
  expect(
    readClientFile("modules/system-shortcuts/ios/QuickActionSubscriber.swift"),
  ).toContain(`"${name}"`);
});
