import { SwitchRow } from "../../../components";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useQuery } from "../../../hooks/useQuery";
import { useResumeEffect } from "../../../hooks/useResumeEffect";
import { loadBiometrics, setLockEnabled } from "../../../stores/lockStore";
import { useSettingsStore } from "../../../stores/settingsStore";
import { showErrorToast } from "../../../utils/toast";
import { FAILURE_MESSAGES } from "../lockMessages";

const KIND_NAMES = {
  faceId: "Face ID",
  touchId: "Touch ID",
  generic: "fingerprint or face",
};

const getDescription = ({ status, kindName, isOn }) => {
  if (status === "noPasscode") {
    return "Needs a passcode on this phone";
  }
  if (status === "available") {
    return "After a minute away";
  }
  if (isOn) {
    return "Uses your phone's passcode for now";
  }
  return {
    noHardware: "This phone has no fingerprint or face sensor",
    notEnrolled: `Set up ${kindName} in your phone's settings first`,
    denied: `Allow ${kindName} for Morrow in your phone's settings`,
    unknown: "This phone's sensor didn't answer",
  }[status];
};

const LockRow = () => {
  const isOn = useSettingsStore((state) => state.biometricLock);
  const query = useQuery(loadBiometrics);
  const { kind = "generic", status = "unknown" } = query.data ?? {};
  const kindName = KIND_NAMES[kind];

  useResumeEffect(query.reload);

  const [handleChange] = useAsyncAction(async (isEnabled) => {
    const message = FAILURE_MESSAGES[await setLockEnabled(isEnabled)];
    if (message) {
      showErrorToast(message);
    }
  });

  const isLoading = query.status === "loading";
  return (
    <SwitchRow
      icon="finger-print"
      color="secondary"
      title={isLoading ? "Lock" : `Lock with ${kindName}`}
      description={
        isLoading ? "Checking…" : getDescription({ status, kindName, isOn })
      }
      isOn={isOn}
      isDisabled={!isOn && status !== "available"}
      onChange={handleChange}
    />
  );
};

export default LockRow;
