import DrinkDayEditorScreen from "./DrinkDayEditorScreen";
import DrinkDayListScreen from "./DrinkDayListScreen";

export const DRINK_DAY_ROUTES = [
  { name: "DrinkDays", component: DrinkDayListScreen },
  { name: "DrinkDayEditor", component: DrinkDayEditorScreen },
];
