import {
  closeDrinkDaySheet,
  useDrinkDaySheetStore,
} from "../../stores/drinkDaySheetStore";
import DrinkDaySheet from "./components/DrinkDaySheet";

const DrinkDaySheetHost = () => {
  const { isOpen, date } = useDrinkDaySheetStore();
  return (
    isOpen && <DrinkDaySheet initialDate={date} onClose={closeDrinkDaySheet} />
  );
};

export default DrinkDaySheetHost;
