import {
  listAndroidSurfaces,
  listIosSurfaces,
} from "../../client/widgets/surfaces";

const listSurfaces = (fields) =>
  listIosSurfaces({
    majorVersion: 16,
    modelIdentifier: "iPhone15,4",
    isWatchPaired: false,
    ...fields,
  });

test("iOS 16 has the widgets, Siri, the quick action and Focus", () => {
  expect(listSurfaces()).toEqual([
    "homeScreen",
    "lockScreen",
    "siri",
    "quickAction",
    "focus",
  ]);
});

test.each([
  ["standBy", { majorVersion: 17 }],
  ["control", { majorVersion: 18 }],
  ["actionButton", { modelIdentifier: "iPhone16,1" }],
  ["watch", { isWatchPaired: true }],
])("%s is supported with %o", (surface, fields) => {
  expect(listSurfaces(fields)).toContain(surface);
});

test("iOS 17 has no control", () => {
  expect(listSurfaces({ majorVersion: 17 })).not.toContain("control");
});

test("an iPad has no Action button", () => {
  expect(listSurfaces({ modelIdentifier: "iPad16,3" })).not.toContain(
    "actionButton",
  );
});

test("Android 7.0 has no app-icon shortcut", () => {
  expect(listAndroidSurfaces({ apiLevel: 24 })).toEqual(["androidWidget"]);
});
