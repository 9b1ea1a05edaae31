import { StyleSheet, View } from "react-native";
import { Stack } from "../../../components";
import { colors, radii, spacing } from "../../../constants/theme";
import { CRAVING_STEPS } from "../../../domain/cravingFlow";

const StepIndicator = ({ step }) => {
  const stepNumber = CRAVING_STEPS.indexOf(step) + 1;
  return (
    <Stack
      isRow
      gap="xs"
      accessible
      role="img"
      aria-label={`Step ${stepNumber} of ${CRAVING_STEPS.length}`}
    >
      {CRAVING_STEPS.map((name, index) => (
        <View
          key={name}
          style={[styles.segment, index < stepNumber && styles.reached]}
        />
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  segment: {
    width: spacing.xl + spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
  },
  reached: { backgroundColor: colors.secondaryDeep },
});

export default StepIndicator;
