import ReasonEditorScreen from "./ReasonEditorScreen";
import ReasonListScreen from "./ReasonListScreen";

export const REASON_ROUTES = [
  { name: "Reasons", component: ReasonListScreen },
  { name: "ReasonEditor", component: ReasonEditorScreen },
];
