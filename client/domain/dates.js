// A "date" is a local calendar date as YYYY-MM-DD, and a "time" is HH:mm.
// Date arithmetic runs in UTC, where no day is shortened by a DST transition.
import moment from "moment";

const DATE_FORMAT = "YYYY-MM-DD";
const TIME_FORMAT = "HH:mm";

export const DAYS_PER_WEEK = 7;
export const DAYS_PER_YEAR = 365;

/** The local hour at which one night ends and the next begins. */
export const NIGHT_BOUNDARY_HOUR = 4;

export const isValidDate = (text) =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && moment.utc(text).isValid();

export const getLocalDate = (instant) => moment(instant).format(DATE_FORMAT);

export const getLocalTime = (instant) => moment(instant).format(TIME_FORMAT);

/** Returns the `Date` at the local `time` on `date`. */
export const createLocalInstant = (date, time = "12:00") =>
  moment(`${date}T${time}`).toDate();

/** Returns the date on which the night that contains `instant` began. */
export const getNightDate = (instant) =>
  addDays(
    getLocalDate(instant),
    moment(instant).hour() < NIGHT_BOUNDARY_HOUR ? -1 : 0,
  );

export const addDays = (date, dayCount) =>
  moment.utc(date).add(dayCount, "days").format(DATE_FORMAT);

export const addMonths = (date, monthCount) =>
  moment.utc(date).add(monthCount, "months").format(DATE_FORMAT);

/** Returns `endDate` minus `startDate` in days. */
export const countDaysBetween = (startDate, endDate) =>
  moment.utc(endDate).diff(moment.utc(startDate), "days");

export const listDates = (startDate, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));

export const getEarlierDate = (first, second) =>
  first < second ? first : second;

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekday = (date) => moment.utc(date).day();

export const getWeekStartDate = (date, firstWeekday) =>
  addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));

export const getMonthStartDate = (date) => `${date.slice(0, 7)}-01`;

export const countDaysInMonth = (date) => moment.utc(date).daysInMonth();
