import { durationsMs } from "../../constants/theme";
import SupportScreen from "../Support/SupportScreen";
import CravingScreen from "./CravingScreen";
import UrgeEditorScreen from "./UrgeEditorScreen";
import UrgeListScreen from "./UrgeListScreen";

const FADE_SPEC = {
  animation: "timing",
  config: { duration: durationsMs.short },
};

/** These routes need no profile and no database. */
export const CRAVING_ROUTES = [
  {
    name: "Craving",
    component: CravingScreen,
    options: {
      animation: "fade",
      transitionSpec: { open: FADE_SPEC, close: FADE_SPEC },
      gestureEnabled: false,
    },
  },
  { name: "Support", component: SupportScreen },
];

export const URGE_ROUTES = [
  { name: "Urges", component: UrgeListScreen },
  { name: "UrgeEditor", component: UrgeEditorScreen },
];
