import { StyleSheet } from "react-native";
import { Button, HorizonIllustration } from "../../../components";
import prompts from "../../../content/cravingPrompts.json";
import StepContent from "./StepContent";
import StepHeading from "./StepHeading";

const MAX_LARGE_TITLE_LENGTH = 90;

const ReasonStep = ({ reason, onShowNext }) => (
  <StepContent>
    <HorizonIllustration icon="heart" color="secondary" />
    {reason ? (
      <StepHeading
        label="You wrote"
        title={reason.text}
        titleVariant={
          reason.text.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "title"
        }
      />
    ) : (
      <StepHeading
        title={prompts.defaultReason}
        body="Once this has passed, you can write a reason of your own to see here."
      />
    )}
    {onShowNext && (
      <Button
        variant="text"
        color="secondary"
        icon="shuffle"
        label="Show another"
        onPress={onShowNext}
        style={styles.nextButton}
      />
    )}
  </StepContent>
);

const styles = StyleSheet.create({
  nextButton: { alignSelf: "center" },
});

export default ReasonStep;
