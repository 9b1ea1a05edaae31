import { readCelebrations, writeCelebrations } from "../storage/celebrations";
import { useClockStore } from "./clockStore";
import { createStore } from "./createStore";
import { runQuery } from "./recordStore";

/** `celebrations` is null until it has loaded. */
export const useCelebrationStore = createStore({ celebrations: null });

export const loadCelebrations = async () =>
  useCelebrationStore.setState({
    celebrations: await runQuery(readCelebrations),
  });

/** Updates the store before the write, so that a failed write cannot keep a celebration open. */
export const saveCelebration = (dayCount) => {
  const celebrations = [
    ...useCelebrationStore.getState().celebrations,
    { dayCount, date: useClockStore.getState().today },
  ];
  useCelebrationStore.setState({ celebrations });
  return runQuery(writeCelebrations, celebrations);
};
