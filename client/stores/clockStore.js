import { getLocalDate } from "../domain/dates";
import { subscribeToResume } from "../utils/appState";
import { createStore } from "./createStore";

const MINUTE_MS = 60_000;

const readClock = () => ({ now: Date.now(), today: getLocalDate(Date.now()) });

/** `now` changes every minute. Select a value derived from it, so that an idle screen does not render. */
export const useClockStore = createStore(readClock());

/** Updates the store on each minute and on resume. Returns the stop function. */
export const startClock = () => {
  let timeoutId;
  const updateClock = () => {
    useClockStore.setState(readClock());
    clearTimeout(timeoutId);
    timeoutId = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  updateClock();
  const unsubscribe = subscribeToResume(updateClock);
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
};
