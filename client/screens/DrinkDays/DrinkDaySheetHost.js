import {
  closeDrinkDaySheet,
  useDrinkDaySheetStore,
} from "../../stores/drinkDaySheetStore";
import DrinkDaySheet from "./components/DrinkDaySheet";

const DrinkDaySheetHost = () => {
  const { isOpen, date, onSaved } = useDrinkDaySheetStore();
  return (
    isOpen && (
      <DrinkDaySheet
        initialDate={date}
        onSaved={onSaved}
        onClose={closeDrinkDaySheet}
      />
    )
  );
};

export default DrinkDaySheetHost;
