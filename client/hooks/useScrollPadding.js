import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "../constants/theme";

/** The height that the breathing shortcut covers, with its margins. */
export const BREATHING_SHORTCUT_CLEARANCE =
  sizes.breathingShortcut + 2 * spacing.lg;

/** Returns the bottom padding that lets scroll content clear the breathing shortcut. */
export const useScrollPadding = () => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return BREATHING_SHORTCUT_CLEARANCE + (isAboveTabBar ? 0 : insets.bottom);
};
