import { SwitchRow } from "../../../components";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import {
  updateSettings,
  useSettingsStore,
} from "../../../stores/settingsStore";

const DiscreetModeRow = () => {
  const isOn = useSettingsStore((state) => state.discreetMode);
  const [handleChange] = useAsyncAction((discreetMode) =>
    updateSettings({ discreetMode }),
  );

  return (
    <SwitchRow
      icon="eye-off-outline"
      color="secondary"
      title="Discreet mode"
      description="Hides your count everywhere"
      isOn={isOn}
      onChange={handleChange}
    />
  );
};

export default DiscreetModeRow;
