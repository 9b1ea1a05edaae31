import { useIsDiscreet } from "../hooks/useIsDiscreet";
import {
  revealJourney,
  useJourneyVisitStore,
} from "../stores/journeyVisitStore";
import EmptyState from "./EmptyState";
import Screen from "./Screen";
import ScrollContent from "./ScrollContent";

/**
 * In discreet mode, mounts `children` only after "Show" is tapped in this visit to Journey.
 * Pass `screenTitle` if `children` include the header, so that the cover has its own.
 */
const DiscreetGate = ({ screenTitle, children }) => {
  const isDiscreet = useIsDiscreet();
  const isRevealed = useJourneyVisitStore((state) => state.isRevealed);

  if (!isDiscreet || isRevealed) {
    return children;
  }
  const cover = (
    <EmptyState
      icon="eye-off-outline"
      color="secondary"
      title="For your eyes only"
      message="Discreet mode is on. This covers itself again when you leave."
      actionLabel="Show"
      onAction={revealJourney}
    />
  );
  return screenTitle ? (
    <Screen title={screenTitle}>{cover}</Screen>
  ) : (
    <ScrollContent>{cover}</ScrollContent>
  );
};

export default DiscreetGate;
