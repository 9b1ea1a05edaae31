import CurrencyScreen from "./CurrencyScreen";
import GoalScreen from "./GoalScreen";
import SettingsScreen from "./SettingsScreen";
import StartDateScreen from "./StartDateScreen";
import UsualSpendScreen from "./UsualSpendScreen";

export const SETTINGS_ROUTES = [
  { name: "Settings", component: SettingsScreen },
  { name: "StartDate", component: StartDateScreen },
  { name: "Goal", component: GoalScreen },
  { name: "UsualSpend", component: UsualSpendScreen },
  { name: "Currency", component: CurrencyScreen },
];
