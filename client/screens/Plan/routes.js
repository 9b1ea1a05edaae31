import PlanDetailScreen from "./PlanDetailScreen";
import PlanEditorScreen from "./PlanEditorScreen";

export const PLAN_ROUTES = [
  { name: "PlanDetail", component: PlanDetailScreen },
  { name: "PlanEditor", component: PlanEditorScreen },
];
