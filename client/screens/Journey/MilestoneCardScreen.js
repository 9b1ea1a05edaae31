import { useState } from "react";
import { DiscreetGate, ScreenFrame } from "../../components";
import MilestoneCardView from "./components/MilestoneCardView";

/** Previews and shares the badge of `route.params.dayCount`. */
const MilestoneCardScreen = ({ route }) => {
  // Held above the gate, so that the choice survives a switch to another app in discreet mode.
  const [isMoneyShown, setIsMoneyShown] = useState(true);
  return (
    <ScreenFrame title="Milestone card">
      <DiscreetGate>
        <MilestoneCardView
          dayCount={route.params.dayCount}
          isMoneyShown={isMoneyShown}
          onChangeMoneyShown={setIsMoneyShown}
        />
      </DiscreetGate>
    </ScreenFrame>
  );
};

export default MilestoneCardScreen;
