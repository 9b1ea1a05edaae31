import {
  addDays,
  createLocalInstant,
  getLocalDate,
} from "../client/domain/dates";
import { definePermissionMode } from "./permissionMode";

const { getMode: getCalendarMode, permissionMethods } = definePermissionMode(
  "calendar",
  ["empty", "failing"],
);

/** `dayOffset` counts from today. */
const SAMPLE_EVENTS = [
  { id: "101", title: "Barber", dayOffset: 1, time: "12:30" },
  { id: "102", title: "Cousin's wedding", dayOffset: 2, time: "14:00" },
  { id: "103", title: "Public holiday", dayOffset: 4, time: null },
  {
    id: "104",
    title: "Pub quiz",
    dayOffset: 11,
    time: "20:00",
    isRecurring: true,
  },
  {
    id: "104",
    title: "Pub quiz",
    dayOffset: 18,
    time: "20:00",
    isRecurring: true,
  },
];

const listEvents = async (startInstant, endInstant) => {
  const mode = getCalendarMode();
  if (mode === "empty") {
    return [];
  }
  if (mode !== "granted") {
    throw new Error(`listEvents failed in the calendar mode "${mode}"`);
  }
  return SAMPLE_EVENTS.map(({ dayOffset, ...event }) => ({
    isRecurring: false,
    ...event,
    date: addDays(getLocalDate(Date.now()), dayOffset),
  })).filter(({ date, time }) => {
    const instant = createLocalInstant(date, time ?? "00:00");
    return instant >= startInstant && instant <= endInstant;
  });
};

export const createCalendarFake = () => ({
  ...permissionMethods,
  listEvents,
});
