import { useKeepAwake } from "expo-keep-awake";
import { AppText, Stack } from "../../../components";
import BreathingCircle from "./BreathingCircle";
import StepContent from "./StepContent";

const WakeLock = () => {
  // Deactivation rejects if the Android activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

const BreatheStep = ({ reason, isRunning }) => (
  <StepContent>
    {isRunning && <WakeLock />}
    <BreathingCircle isRunning={isRunning} />
    <AppText color="muted" align="center">
      In for 4 · hold for 4 · out for 6
    </AppText>
    {reason && (
      <Stack gap="sm">
        <AppText variant="label" color="secondaryDeep" align="center">
          You wrote
        </AppText>
        <AppText variant="heading" align="center">
          {reason.text}
        </AppText>
      </Stack>
    )}
  </StepContent>
);

export default BreatheStep;
