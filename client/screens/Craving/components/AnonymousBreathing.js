import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../components";
import BreatheStep from "./BreatheStep";
import CravingFrame from "./CravingFrame";
import StepFooter from "./StepFooter";

/** Breathe alone, for the lock and before Setup. It reads and writes no record. */
const AnonymousBreathing = ({ isVisible }) => {
  const navigation = useNavigation();
  const handleClose = () => navigation.goBack();
  return (
    <CravingFrame onClose={handleClose}>
      <BreatheStep isRunning={isVisible} />
      <StepFooter>
        <Button
          variant="secondary"
          label="I'm okay now"
          onPress={handleClose}
        />
      </StepFooter>
    </CravingFrame>
  );
};

export default AnonymousBreathing;
