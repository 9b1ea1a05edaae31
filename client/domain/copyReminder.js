import { countDaysBetween, getLocalDate } from "./dates";

const REMINDER_DELAY_DAYS = 30;

/** Whether to offer an export. `lastExportAt` is in milliseconds, or null. */
export const isCopyReminderDue = ({
  profile,
  lastExportAt,
  isDismissed,
  isSyncEnabled,
  today,
}) =>
  !isDismissed &&
  !isSyncEnabled &&
  countDaysBetween(getLocalDate(lastExportAt ?? profile.createdAt), today) >=
    REMINDER_DELAY_DAYS;
