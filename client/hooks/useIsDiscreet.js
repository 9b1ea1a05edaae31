import { useSettingsStore } from "../stores/settingsStore";

export const useIsDiscreet = () =>
  useSettingsStore((settings) => settings.discreetMode);
