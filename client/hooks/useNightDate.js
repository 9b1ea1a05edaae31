import { getNightDate } from "../domain/dates";
import { useClockStore } from "../stores/clockStore";

/** Returns the date on which the current night began. It changes at 04:00. */
export const useNightDate = () => useClockStore(({ now }) => getNightDate(now));
