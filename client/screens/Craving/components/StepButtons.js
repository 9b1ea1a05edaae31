import { StyleSheet } from "react-native";
import { Button, Stack } from "../../../components";
import StepFooter from "./StepFooter";

const NEXT_LABELS = {
  reason: "Breathe",
  breathe: "Skip",
  ground: "Next",
  talk: "Next",
};

/** The buttons keep their positions across steps. Only the emphasis moves. */
const StepButtons = ({ step, onNext, onFinish }) => {
  const isBreathing = step === "breathe";
  return (
    <StepFooter>
      <Stack isRow>
        <Button
          variant={isBreathing ? "outline" : "secondary"}
          label={NEXT_LABELS[step]}
          onPress={onNext}
          style={styles.button}
        />
        <Button
          variant={isBreathing ? "secondary" : "outline"}
          label="I'm okay now"
          onPress={onFinish}
          style={styles.button}
        />
      </Stack>
    </StepFooter>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: "stretch" },
});

export default StepButtons;
