import {
  listCalendarSuggestions,
  matchEventKeywords,
} from "../../client/domain/calendarSuggestions";

const createEvent = (fields) => ({
  id: "1",
  title: "Wedding",
  date: "2027-01-23",
  time: "14:00",
  isRecurring: false,
  ...fields,
});

const listSuggestions = (events, handledEventIds = []) =>
  listCalendarSuggestions({
    events,
    handledEventIds,
    now: Date.parse("2027-01-20T12:00Z"),
  });

const listIds = (...parameters) =>
  listSuggestions(...parameters).map(({ sourceEventId }) => sourceEventId);

test.each([
  ["Cousin's WEDDING", "Wedding"],
  ["wedding party", "Wedding"],
  ["Party🎉", "Party"],
  ["Night-out with Jo", "Night out"],
  ["New Year’s Eve", "New Year's Eve"],
  ["Dinner at ours", "Guests at home"],
])("%s matches %s", (title, expectedLabel) => {
  expect(matchEventKeywords(createEvent({ title })).label).toBe(expectedLabel);
});

test.each(["Barber", "Public holiday", "Staging review", "Barð", ""])(
  '"%s" matches nothing',
  (title) => {
    expect(matchEventKeywords(createEvent({ title }))).toBeNull();
  },
);

test("an all-day birthday matches nothing", () => {
  expect(
    matchEventKeywords({ title: "Sam's birthday", time: null }),
  ).toBeNull();
});

test("an all-day event is planned for its evening", () => {
  expect(listSuggestions([createEvent({ time: null })])[0].at).toBe(
    "2027-01-23T19:00:00.000Z",
  );
});

test("suggestions are ordered by time", () => {
  expect(
    listIds([createEvent(), createEvent({ id: "2", date: "2027-01-21" })]),
  ).toEqual(["2", "1"]);
});

test("an event that has started is not suggested", () => {
  expect(listIds([createEvent({ date: "2027-01-20", time: "11:00" })])).toEqual(
    [],
  );
});

test("a handled event is not suggested again after it moves", () => {
  expect(listIds([createEvent({ date: "2027-01-30" })], ["1"])).toEqual([]);
});

test("each occurrence of a recurring event is handled separately", () => {
  const events = ["2027-01-23", "2027-01-30"].map((date) =>
    createEvent({ date, isRecurring: true }),
  );
  expect(listIds(events, ["1@2027-01-23"])).toEqual(["1@2027-01-30"]);
});

test("an event in two calendars is suggested once", () => {
  expect(listIds([createEvent(), createEvent({ id: "2" })])).toHaveLength(1);
});

test("handling one copy of an event handles the other", () => {
  expect(listIds([createEvent(), createEvent({ id: "2" })], ["1"])).toEqual([]);
});
