import * as Calendar from "expo-calendar";
import { Linking, Platform } from "react-native";
import { getLocalDate, getLocalTime } from "../domain/dates";

/** The spelling on Android, and the spelling on iOS. */
const CANCELED_STATUSES = ["canceled", "cancelled"];

// An all-day event starts at midnight UTC on Android, and at local midnight on iOS.
const getEventDate = ({ startDate, allDay }) =>
  allDay && Platform.OS === "android"
    ? new Date(startDate).toISOString().slice(0, 10)
    : getLocalDate(startDate);

const toEvent = (event) => ({
  id: event.id,
  title: event.title ?? "",
  date: getEventDate(event),
  time: event.allDay ? null : getLocalTime(event.startDate),
  isRecurring: Boolean(event.recurrenceRule || event.isDetached),
});

/** A permission is "undetermined", "granted" or "denied". */
export const createCalendarService = () => ({
  getPermission: async () => (await Calendar.getCalendarPermissions()).status,

  requestPermission: async () =>
    (await Calendar.requestCalendarPermissions()).status,

  /** Returns `{ id, title, date, time, isRecurring }` for each occurrence. `time` is null for an all-day event. */
  listEvents: async (startInstant, endInstant) => {
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    const events = await Calendar.listEvents(
      calendars,
      startInstant,
      endInstant,
    );
    return events
      .filter(({ status }) => !CANCELED_STATUSES.includes(status))
      .map(toEvent);
  },

  openSettings: () => Linking.openSettings(),
});
