import { createStore } from "./createStore";

export const useDrinkDaySheetStore = createStore({
  isOpen: false,
  date: null,
  onSaved: null,
});

/** Without `date`, the sheet proposes one from the time of day. The async `onSaved` runs after a save. */
export const openDrinkDaySheet = ({ date = null, onSaved = null } = {}) =>
  useDrinkDaySheetStore.setState({ isOpen: true, date, onSaved });

export const closeDrinkDaySheet = () =>
  useDrinkDaySheetStore.setState({ isOpen: false });
