import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  ChevronIcon,
  PressableBox,
  Stack,
} from "../../../components";
import { spacing } from "../../../constants/theme";
import { usePlanActions } from "../usePlanActions";
import { usePlanTimeLabel } from "../usePlanTimeLabel";

/** Asks for the outcome of `plan`. With `isPlanLinked` it also names the plan and opens it. */
const PlanOutcomeCard = ({ plan, isPlanLinked = false }) => {
  const navigation = useNavigation();
  const timeLabel = usePlanTimeLabel(plan);
  const { changeStatus, reportDrink } = usePlanActions(plan);
  const heading = <AppText variant="heading">How did it go?</AppText>;

  const renderButton = (label, onPress) => (
    <Button
      isCompact
      variant="outline"
      label={label}
      accessibilityLabel={`${label}: ${plan.title}`}
      onPress={onPress}
      style={styles.button}
    />
  );

  return (
    <Card>
      {isPlanLinked ? (
        <PressableBox
          label={`How did it go? ${plan.title}, ${timeLabel}`}
          onPress={() => navigation.navigate("PlanDetail", { planId: plan.id })}
        >
          <Stack isRow>
            <Stack gap={null} isFlexible>
              {heading}
              <AppText variant="small">
                {plan.title} · {timeLabel}
              </AppText>
            </Stack>
            <ChevronIcon />
          </Stack>
        </PressableBox>
      ) : (
        heading
      )}
      <Stack isRow isWrapping gap="sm">
        {renderButton("Done", () => changeStatus("done"))}
        {renderButton("Skipped", () => changeStatus("skipped"))}
        {renderButton("I drank", reportDrink)}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});

export default PlanOutcomeCard;
