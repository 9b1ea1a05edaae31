import { addDays, getLocalTime } from "../domain/dates";
import { getLocale } from "./locale";

const formatters = new Map();

/** Caches Intl formatters, whose constructors are slow on Hermes. */
const getFormatter = (Formatter, options) => {
  const key = JSON.stringify(options);
  if (!formatters.has(key)) {
    formatters.set(key, new Formatter(getLocale().languageTag, options));
  }
  return formatters.get(key);
};

export const formatNumber = (value, maximumFractionDigits = 0) =>
  getFormatter(Intl.NumberFormat, { maximumFractionDigits }).format(value);

/** Returns "1 day" or "1,234 days". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const formatMoney = (amount, currency) =>
  getFormatter(Intl.NumberFormat, { style: "currency", currency }).format(
    amount,
  );

// Formatting in UTC keeps a cached formatter correct after the time zone changes.
const formatWallClock = (date, time, options) =>
  getFormatter(Intl.DateTimeFormat, { ...options, timeZone: "UTC" }).format(
    new Date(`${date}T${time}:00Z`),
  );

/** Formats a YYYY-MM-DD `date` with Intl.DateTimeFormat `options`. */
export const formatDate = (
  date,
  options = { day: "numeric", month: "long", year: "numeric" },
) => formatWallClock(date, "12:00", options);

const getYearOption = (date, today) =>
  date.slice(0, 4) === today.slice(0, 4) ? undefined : "numeric";

/** Returns "March", with the year if it is not the year of `today`. */
export const formatMonth = (date, today) =>
  formatDate(date, { month: "long", year: getYearOption(date, today) });

/** Returns "27 March", with the year if it is not the year of `today`. */
export const formatDayAndMonth = (date, today) =>
  formatDate(date, {
    day: "numeric",
    month: "long",
    year: getYearOption(date, today),
  });

/** Returns "Tuesday 11 May", with the year if it is not the year of `today`. */
export const formatWeekdayAndDate = (date, today) =>
  formatDate(date, {
    weekday: "long",
    day: "numeric",
    month: "long",
    year: getYearOption(date, today),
  });

/** Returns "Today", "Yesterday", "Tomorrow" or "Tuesday 11 May". */
export const formatRelativeDate = (date, today) => {
  const labels = {
    [today]: "Today",
    [addDays(today, -1)]: "Yesterday",
    [addDays(today, 1)]: "Tomorrow",
  };
  return labels[date] ?? formatWeekdayAndDate(date, today);
};

/** Keyed by `uses24hourClock`. If that is null, the locale decides. */
const HOUR_CYCLES = new Map([
  [true, "h23"],
  [false, "h12"],
]);

/** Formats an HH:mm `time` for the phone's 12-hour or 24-hour clock. */
export const formatTime = (time) =>
  formatWallClock("2000-01-01", time, {
    hour: "numeric",
    minute: "2-digit",
    hourCycle: HOUR_CYCLES.get(getLocale().uses24hourClock),
  });

export const formatInstantTime = (instant) => formatTime(getLocalTime(instant));
