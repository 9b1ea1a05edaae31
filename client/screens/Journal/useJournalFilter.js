import { useState } from "react";
import { addDays, addMonths, getMonthStartDate } from "../../domain/dates";
import { getTagKey } from "../../domain/text";

const getDateRange = (calendar) => {
  if (!calendar) {
    return {};
  }
  const { monthStartDate, selectedDate } = calendar;
  return selectedDate
    ? { start: selectedDate, end: addDays(selectedDate, 1) }
    : { start: monthStartDate, end: addMonths(monthStartDate, 1) };
};

/** Holds the search text, tag and calendar state. `calendar` is null while the calendar is closed. */
export const useJournalFilter = ({ tags, today }) => {
  const [searchText, setSearchText] = useState("");
  const [selectedTag, setSelectedTag] = useState("");
  const [calendar, setCalendar] = useState(null);
  // A tag stops filtering once no entry has it, because its chip is gone.
  const tag =
    tags.find((other) => getTagKey(other) === getTagKey(selectedTag)) ?? "";

  const showMonth = (date) =>
    setCalendar({
      monthStartDate: getMonthStartDate(date),
      selectedDate: null,
    });

  return {
    filter: { searchText, tag, ...getDateRange(calendar) },
    calendar,
    setSearchText,
    setSelectedTag,
    showMonth,
    toggleCalendar: () => (calendar ? setCalendar(null) : showMonth(today)),
    toggleDate: (date) =>
      setCalendar({
        ...calendar,
        selectedDate: date === calendar.selectedDate ? null : date,
      }),
    clearFilter: () => {
      setSearchText("");
      setSelectedTag("");
      setCalendar(null);
    },
  };
};
