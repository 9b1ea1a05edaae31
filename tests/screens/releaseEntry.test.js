// Boots client/index.js on the real services. Only native modules are replaced.
import "../support/datePickerModules";
import "../support/iosNativeModules";
import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { Directory, File, Paths } from "expo-file-system";
import { AppRegistry, Linking, NativeModules } from "react-native";
import { advanceTime, pressControl } from "../support/renderApp";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/Documents/SQLite",
  openDatabaseAsync: () =>
    require("../support/sqliteConnection").openSqliteConnection(),
}));
jest.mock("expo-calendar", () => ({}));
jest.mock("expo-alternate-app-icons", () => ({ getAppIconName: () => null }));
// jest-expo's stand-in for the native module reports a malformed launch notification.
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  getLastNotificationResponse: () => null,
}));

// Android-only native modules that jest-expo does not provide.
globalThis.expo.modules.ExpoNotificationChannelManager = {};
globalThis.expo.modules.ExpoNotificationChannelGroupManager = {};
NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");

require("../../client/index");

const [[ReleaseApp]] = registerRootComponent.mock.calls;

const launchRelease = async (launchLink = null) => {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(launchLink);
  render(<ReleaseApp />);
  await advanceTime(100);
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-20T12:00:00") });
  jest.spyOn(Linking, "addEventListener").mockReturnValue({ remove: () => {} });
  jest
    .spyOn(Paths, "appleSharedContainers", "get")
    .mockReturnValue({ "group.app.morrow": new Directory("file:///group") });
  jest.spyOn(File.prototype, "write").mockImplementation(() => {});
});

test("the release entry goes from Setup to Day 1", async () => {
  await launchRelease();
  await pressControl("Begin");
  expect(await screen.findByLabelText("Day 1")).toBeOnTheScreen();
});

test("the release entry opens breathing from its launch link", async () => {
  await launchRelease("morrow://breathe");
  expect(
    await screen.findByRole("button", { name: "I'm okay now" }),
  ).toBeOnTheScreen();
});

test("the release entry registers the Android widget task", () => {
  expect(registerHeadlessTask).toHaveBeenCalledWith(
    "RNWidgetBackgroundTask",
    expect.any(Function),
  );
});
