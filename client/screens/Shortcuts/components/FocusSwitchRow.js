import { SwitchRow } from "../../../components";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import {
  updateSettings,
  useSettingsStore,
} from "../../../stores/settingsStore";

const FocusSwitchRow = () => {
  const focusShowsPlan = useSettingsStore((state) => state.focusShowsPlan);
  const [handleChange] = useAsyncAction((isOn) =>
    updateSettings({ focusShowsPlan: isOn }),
  );
  return (
    <SwitchRow
      icon="moon-outline"
      color="tertiary"
      title="Plan first during Focus"
      description="Needs Morrow's Focus filter"
      isOn={focusShowsPlan}
      onChange={handleChange}
    />
  );
};

export default FocusSwitchRow;
