import { useSettingsStore } from "../stores/settingsStore";
import { useSyncStatusStore } from "../stores/syncStatusStore";

/** False if the keychain has lost the code, even though `syncEnabled` is set. */
export const useIsSyncOn = () => {
  const isEnabled = useSettingsStore((state) => state.syncEnabled);
  const hasCode = useSyncStatusStore((state) => state.code !== null);
  return isEnabled && hasCode;
};
