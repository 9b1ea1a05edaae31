import { requireNativeModule } from "expo-modules-core";
import { Platform } from "react-native";
import { createCalendarService } from "../../client/services/calendar";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
}));

// The package's own JavaScript runs, over a mock of its native module.
jest.mock("expo-modules-core", () => {
  const core = jest.requireActual("expo-modules-core");
  const calendarModule = {
    ExpoCalendar: class {},
    ExpoCalendarAttendee: class {},
    ExpoCalendarEvent: class {},
    ExpoCalendarReminder: class {},
    getCalendarPermissions: jest.fn(async () => ({ status: "undetermined" })),
    requestCalendarPermissions: jest.fn(async () => ({ status: "denied" })),
    getCalendars: jest.fn(async () => [{ id: "home" }, { id: "work" }]),
    listEvents: jest.fn(),
  };
  return {
    ...core,
    requireNativeModule: (name) =>
      name === "CalendarNext" ? calendarModule : core.requireNativeModule(name),
  };
});

const nativeCalendar = requireNativeModule("CalendarNext");

const service = createCalendarService();

const listEvents = (fields) => {
  nativeCalendar.listEvents.mockResolvedValue([
    {
      id: "1",
      title: "Wedding",
      notes: "Private",
      startDate: "2027-07-03T13:00:00.000Z",
      allDay: false,
      status: "confirmed",
      recurrenceRule: null,
      ...fields,
    },
  ]);
  return service.listEvents(
    new Date("2027-07-01T00:00Z"),
    new Date("2027-07-15T00:00Z"),
  );
};

test("getPermission returns the status", async () => {
  expect(await service.getPermission()).toBe("undetermined");
});

test("requestPermission asks for full access, not write-only access", async () => {
  await service.requestPermission();
  expect(nativeCalendar.requestCalendarPermissions).toHaveBeenCalledWith();
});

test("listEvents reads every calendar over the range", async () => {
  await listEvents();
  expect(nativeCalendar.listEvents).toHaveBeenLastCalledWith(
    ["home", "work"],
    "2027-07-01T00:00:00.000Z",
    "2027-07-15T00:00:00.000Z",
  );
});

test("an event has its local date and time, and no other details", async () => {
  expect(await listEvents()).toEqual([
    {
      id: "1",
      title: "Wedding",
      date: "2027-07-03",
      time: "14:00",
      isRecurring: false,
    },
  ]);
});

test("an all-day event keeps its date", async () => {
  const startDate = Platform.select({
    ios: "2027-07-02T23:00:00.000Z",
    android: "2027-07-03T00:00:00.000Z",
  });
  expect(await listEvents({ allDay: true, startDate })).toMatchObject([
    { date: "2027-07-03", time: null },
  ]);
});

test("an event with a recurrence rule is recurring", async () => {
  expect(
    await listEvents({ recurrenceRule: { frequency: "weekly" } }),
  ).toMatchObject([{ isRecurring: true }]);
});

test("an event with no title has an empty one", async () => {
  expect(await listEvents({ title: null })).toMatchObject([{ title: "" }]);
});

test.each(["canceled", "cancelled"])(
  "an event with the status %s is left out",
  async (status) => {
    expect(await listEvents({ status })).toEqual([]);
  },
);
