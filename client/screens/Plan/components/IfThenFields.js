import { StyleSheet } from "react-native";
import { AppText, FormTextField, Stack } from "../../../components";
import { colors, sizes, spacing } from "../../../constants/theme";
import { LIMITS } from "../../../domain/schemas";
import PlanFieldArray from "./PlanFieldArray";

const RULE_PARTS = [
  { name: "if", caption: "If", placeholder: "this happens" },
  { name: "then", caption: "Then", placeholder: "I'll do this" },
];

const RuleFields = ({ control, index }) => (
  <Stack gap="sm" style={styles.rule}>
    {RULE_PARTS.map(({ name, caption, placeholder }) => (
      <Stack key={name} gap="xs">
        <AppText variant="label" color="tertiary" aria-hidden>
          {caption}
        </AppText>
        <FormTextField
          control={control}
          name={`ifThen.${index}.${name}`}
          label={`Rule ${index + 1}, ${name}`}
          isLabelHidden
          placeholder={placeholder}
          autoCapitalize="none"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          characterLimit={LIMITS.planLineLength}
        />
      </Stack>
    ))}
  </Stack>
);

const IfThenFields = ({ control, suggestions }) => (
  <PlanFieldArray
    control={control}
    name="ifThen"
    title="If this, then that"
    description="Decide now, so you don't have to in the moment."
    rowName="rule"
    emptyRow={{ if: "", then: "" }}
    suggestions={suggestions}
    formatRow={(rule) => `If ${rule.if}, ${rule.then}`}
    renderRow={(index) => <RuleFields control={control} index={index} />}
  />
);

const styles = StyleSheet.create({
  rule: {
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftColor: colors.tertiary,
    borderLeftWidth: sizes.outline,
  },
});

export default IfThenFields;
