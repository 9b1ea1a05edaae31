import DryMonthFinishScreen from "./DryMonthFinishScreen";

export const TODAY_ROUTES = [
  { name: "DryMonthFinish", component: DryMonthFinishScreen },
];
