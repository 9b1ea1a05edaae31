import { useWindowDimensions } from "react-native";

const MAX_SHORT_WINDOW_HEIGHT = 640;

/** On a short phone, artwork shrinks so that the main action stays above the breathing shortcut. */
export const useIsShortWindow = () =>
  useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
