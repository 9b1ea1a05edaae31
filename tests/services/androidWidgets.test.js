// The library runs for real, down to the calls that it makes to its native module.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppRegistry, NativeModules } from "react-native";
import {
  createAndroidWidgetService,
  registerAndroidWidgetTask,
} from "../../client/services/androidWidgets";
import { createPlan } from "../support/factories";
import { createSnapshot } from "../support/snapshots";

jest.mock("react-native-android-widget", () => {
  const { NativeModules: nativeModules, Platform } = require("react-native");
  Platform.OS = "android";
  nativeModules.AndroidWidget = {
    drawWidgetById: jest.fn(),
    getWidgetInfo: jest.fn(),
    requestPinWidget: jest.fn(),
  };
  return jest.requireActual("react-native-android-widget");
});

const WIDGET_INFO = {
  widgetName: "DayCount",
  widgetId: 1,
  width: 160,
  height: 160,
};
const nativeModule = NativeModules.AndroidWidget;

const listNodes = (node) => [node, ...node.children.flatMap(listNodes)];

/** Returns the `propName` values in the tree that was drawn last. */
const listDrawnProps = (propName) =>
  listNodes(nativeModule.drawWidgetById.mock.lastCall[0].light)
    .map(({ props }) => props[propName])
    .filter(Boolean);

const writeSnapshot = async (inputs) => {
  await createAndroidWidgetService().writeSnapshot(createSnapshot(inputs));
  await jest.advanceTimersByTimeAsync(0);
};

const runHeadlessUpdate = async () => {
  const registerTask = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation(() => {});
  registerAndroidWidgetTask();
  const [, getTask] = registerTask.mock.lastCall;
  await getTask()({ ...WIDGET_INFO, widgetAction: "WIDGET_UPDATE" });
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-20T23:50:00") });
  nativeModule.drawWidgetById.mockClear();
  nativeModule.getWidgetInfo.mockImplementation(async (name) =>
    name === "DayCount" ? [WIDGET_INFO] : [],
  );
});

afterEach(() => jest.useRealTimers());

test("a write draws the count and the breathing button", async () => {
  await writeSnapshot();
  expect(listDrawnProps("text")).toEqual(["Day", "11", "Need a minute"]);
});

test("the button opens the breathing link", async () => {
  await writeSnapshot();
  expect(listDrawnProps("clickActionData")).toContainEqual({
    uri: "morrow://breathe",
  });
});

test("acceptance 7: in discreet mode the Android widget shows no number", async () => {
  await writeSnapshot({ settings: { discreetMode: true } });
  expect(listDrawnProps("text")).toEqual(["Day", "•••", "Need a minute"]);
});

test("acceptance 7: in discreet mode TalkBack reads no number from the Android widget", async () => {
  await writeSnapshot({ settings: { discreetMode: true } });
  expect(listDrawnProps("accessibilityLabel")).toEqual([
    "Day count hidden",
    "Need a minute",
  ]);
});

test("the count advances after midnight with the app closed", async () => {
  await writeSnapshot();
  jest.setSystemTime(new Date("2027-01-21T00:20:00"));
  await runHeadlessUpdate();
  expect(listDrawnProps("text")).toEqual(["Day", "12", "Need a minute"]);
});

test("a widget added before the first launch shows the invitation", async () => {
  await runHeadlessUpdate();
  expect(listDrawnProps("text")).toEqual([
    "When you're ready",
    "Begin",
    "Need a minute",
  ]);
});

test("no plan text is stored", async () => {
  await writeSnapshot({ plans: [createPlan()] });
  expect(
    JSON.parse(await AsyncStorage.getItem("widgetSnapshot")).plans,
  ).toEqual([]);
});

test("requestWidgetPlacement asks the launcher to pin the widget", async () => {
  await createAndroidWidgetService().requestWidgetPlacement();
  expect(nativeModule.requestPinWidget).toHaveBeenCalledWith("DayCount");
});
