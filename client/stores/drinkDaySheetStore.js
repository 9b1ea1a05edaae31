import { createStore } from "./createStore";

export const useDrinkDaySheetStore = createStore({ isOpen: false, date: null });

/** Without `date`, the sheet proposes one from the time of day. */
export const openDrinkDaySheet = ({ date = null } = {}) =>
  useDrinkDaySheetStore.setState({ isOpen: true, date });

export const closeDrinkDaySheet = () =>
  useDrinkDaySheetStore.setState({ isOpen: false });
