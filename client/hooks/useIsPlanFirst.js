import { useSettingsStore } from "../stores/settingsStore";
import { useWidgetStore } from "../stores/widgetStore";

export const useIsPlanFirst = () => {
  const isFocusActive = useWidgetStore((state) => state.isFocusActive);
  const focusShowsPlan = useSettingsStore((state) => state.focusShowsPlan);
  return isFocusActive && focusShowsPlan;
};
