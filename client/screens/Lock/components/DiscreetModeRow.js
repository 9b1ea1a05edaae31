import { SwitchRow } from "../../../components";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsDiscreet } from "../../../hooks/useIsDiscreet";
import { updateSettings } from "../../../stores/settingsStore";

const DiscreetModeRow = () => {
  const isOn = useIsDiscreet();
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
