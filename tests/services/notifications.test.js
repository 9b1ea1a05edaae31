import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNotificationService } from "../../client/services/notifications";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
}));

// jest-expo has no mocks for the channel modules, which exist only on Android.
jest.mock("expo-modules-core", () => {
  const core = jest.requireActual("expo-modules-core");
  return {
    ...core,
    requireNativeModule: (name) =>
      name.startsWith("ExpoNotificationChannel")
        ? {}
        : core.requireNativeModule(name),
  };
});

// Only functions that the installed package exports are replaced, so a wrong name fails.
jest.mock("expo-notifications", () =>
  Object.fromEntries(
    Object.entries(jest.requireActual("expo-notifications")).map(
      ([name, value]) => [
        name,
        typeof value === "function" ? jest.fn() : value,
      ],
    ),
  ),
);

const { parseTrigger } = jest.requireActual(
  "expo-notifications/build/scheduleNotificationAsync",
);

const createResponse = (identifier) => ({
  notification: { request: { identifier } },
});

const getScheduledRequest = () => {
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  return { ...request, trigger: parseTrigger(request.trigger) };
};

let service;

beforeEach(() => {
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  service = createNotificationService();
});

test("schedule creates a date trigger", async () => {
  await service.schedule("plan:1", new Date(1_800_000_000_000), "Text");
  expect(getScheduledRequest()).toEqual({
    identifier: "plan:1",
    content: { body: "Text", sound: "default" },
    trigger: {
      type: "date",
      timestamp: 1_800_000_000_000,
      channelId: "reminders",
    },
  });
});

test("scheduleDailyReminder creates a daily trigger", async () => {
  await service.scheduleDailyReminder("daily", "08:05", "Text");
  expect(getScheduledRequest().trigger).toEqual({
    type: "daily",
    hour: 8,
    minute: 5,
    channelId: "reminders",
  });
});

test.each([
  ["granted", true, "granted"],
  ["undetermined", true, "undetermined"],
  ["denied", true, "undetermined"],
  ["denied", false, "denied"],
])(
  "status %s with canAskAgain %s is %s",
  async (status, canAskAgain, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status,
      canAskAgain,
    });
    expect(await service.getPermission()).toBe(expectedPermission);
  },
);

test("Android creates the channel before the permission prompt", async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(() =>
    calls.push("channel"),
  );
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    calls.push("prompt");
    return { status: "granted" };
  });
  await service.requestPermission();
  expect(calls).toEqual(
    Platform.select({ android: ["channel", "prompt"], ios: ["prompt"] }),
  );
});

test("no push token is requested, so the library never registers with a server", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({
    status: "granted",
  });
  await service.requestPermission();
  await service.scheduleDailyReminder("daily", "08:05", "Text");
  expect([
    ...Notifications.getExpoPushTokenAsync.mock.calls,
    ...Notifications.getDevicePushTokenAsync.mock.calls,
    ...Notifications.setAutoServerRegistrationEnabledAsync.mock.calls,
  ]).toEqual([]);
});

test("listScheduledIds returns identifiers", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "daily" },
  ]);
  expect(await service.listScheduledIds()).toEqual(["daily"]);
});

test("cancel cancels by identifier", async () => {
  await service.cancel("daily");
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    "daily",
  );
});

test.each([
  "cancelAllScheduledNotificationsAsync",
  "dismissAllNotificationsAsync",
])("cancelAll calls %s", async (functionName) => {
  await service.cancelAll();
  expect(Notifications[functionName]).toHaveBeenCalledTimes(1);
});

test("a reminder is shown while the app is open", async () => {
  const [{ handleNotification }] =
    Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("the tap that launched the app is delivered once", () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(
    createResponse("plan:1"),
  );
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  service.subscribeToTaps(listener);
  service.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([["plan:1"]]);
});

test("a tap while the app runs is delivered", () => {
  const listener = jest.fn();
  service.subscribeToTaps(listener);
  const [handleResponse] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(createResponse("daily"));
  expect(listener.mock.calls).toEqual([["daily"]]);
});
