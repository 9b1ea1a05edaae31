import { useEffect, useState } from "react";
import { Button, NoticeCard } from "../../../components";
import { useIsDiscreet } from "../../../hooks/useIsDiscreet";
import { subscribeToSuspend } from "../../../utils/appState";

/** In discreet mode, hides `children` until Show is pressed, and again when the app leaves the screen. */
const DiscreetDateCover = ({ children }) => {
  const isDiscreet = useIsDiscreet();
  const [isRevealed, setIsRevealed] = useState(false);
  useEffect(() => subscribeToSuspend(() => setIsRevealed(false)), []);

  if (!isDiscreet || isRevealed) {
    return children;
  }
  return (
    <NoticeCard
      icon="eye-off-outline"
      title="Date hidden"
      message="Discreet mode is on."
    >
      <Button
        variant="tonal"
        color="secondary"
        isCompact
        label="Show"
        onPress={() => setIsRevealed(true)}
      />
    </NoticeCard>
  );
};

export default DiscreetDateCover;
