import { EmptyState, ScrollContent } from "../../../components";
import { useIsDiscreet } from "../../../hooks/useIsDiscreet";
import {
  revealJourney,
  useJourneyVisitStore,
} from "../../../stores/journeyVisitStore";

/** In discreet mode, mounts `children` only after "Show" is tapped in this visit to Journey. */
const DiscreetGate = ({ children }) => {
  const isDiscreet = useIsDiscreet();
  const isRevealed = useJourneyVisitStore((state) => state.isRevealed);

  if (!isDiscreet || isRevealed) {
    return children;
  }
  return (
    <ScrollContent>
      <EmptyState
        icon="eye-off-outline"
        color="secondary"
        title="For your eyes only"
        message="Discreet mode is on. This covers itself again when you leave."
        actionLabel="Show"
        onAction={revealJourney}
      />
    </ScrollContent>
  );
};

export default DiscreetGate;
