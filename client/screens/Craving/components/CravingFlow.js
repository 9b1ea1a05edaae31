import { useNavigation } from "@react-navigation/native";
import { getCurrentPage, hasPreviousPage } from "../../../domain/cravingFlow";
import { useBackHandler } from "../../../hooks/useBackHandler";
import { autosaveUrge } from "../../../stores/urges";
import { showErrorToast } from "../../../utils/toast";
import { useCravingFlow } from "../useCravingFlow";
import { useRandomReason } from "../useRandomReason";
import BreatheStep from "./BreatheStep";
import CravingFrame from "./CravingFrame";
import DoneStep from "./DoneStep";
import GroundStep from "./GroundStep";
import ReasonStep from "./ReasonStep";
import StepButtons from "./StepButtons";
import TalkStep from "./TalkStep";

/** `isVisible` is false while Support or the lock covers the flow. */
const CravingFlow = ({ initialStep, requestedAt, isVisible }) => {
  const navigation = useNavigation();
  const [flow, dispatch] = useCravingFlow(initialStep, requestedAt);
  const { reason, showNextReason } = useRandomReason();
  const { step, promptIndex } = getCurrentPage(flow);
  const { urge } = flow;

  const dispatchWithTimestamp = (type) =>
    dispatch({ type, timestamp: new Date().toISOString() });

  const handleClose = () => {
    navigation.goBack();
    const endedAt = urge.endedAt ?? new Date().toISOString();
    autosaveUrge({ ...urge, endedAt }).catch(() =>
      showErrorToast("This craving couldn't be added to your history."),
    );
  };

  useBackHandler(
    hasPreviousPage(flow) ? () => dispatch({ type: "previous" }) : handleClose,
    isVisible,
  );

  return (
    <CravingFrame step={step} onClose={handleClose}>
      {step === "reason" && (
        <ReasonStep reason={reason} onShowNext={showNextReason} />
      )}
      {step === "breathe" && (
        <BreatheStep reason={reason} isRunning={isVisible} />
      )}
      {step === "ground" && (
        <GroundStep key={promptIndex} promptIndex={promptIndex} />
      )}
      {step === "talk" && <TalkStep promptIndex={promptIndex} />}
      {step === "done" ? (
        <DoneStep
          urge={urge}
          hasReasons={reason !== undefined}
          onAnswer={(answers) => dispatch({ type: "answer", answers })}
          onRestart={() => dispatch({ type: "restartBreathing" })}
        />
      ) : (
        <StepButtons
          step={step}
          onNext={() => dispatchWithTimestamp("next")}
          onFinish={() => dispatchWithTimestamp("finish")}
        />
      )}
    </CravingFrame>
  );
};

export default CravingFlow;
