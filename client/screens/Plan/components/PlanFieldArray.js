import { useFieldArray, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { AppText, Button, IconButton, Stack } from "../../../components";
import { LIMITS } from "../../../domain/schemas";
import SuggestionChips from "./SuggestionChips";

/** The editable rows of the field array `name`, followed by the `suggestions` that are not yet among them. */
const PlanFieldArray = ({
  control,
  name,
  title,
  description,
  rowName,
  emptyRow,
  suggestions,
  formatRow,
  renderRow,
}) => {
  const { fields, append, remove } = useFieldArray({ control, name });
  const rowTexts = useWatch({ control, name }).map(formatRow);

  return (
    <Stack gap="sm">
      <Stack gap={null}>
        <AppText variant="bodyBold" role="heading">
          {title}
        </AppText>
        <AppText variant="small">{description}</AppText>
      </Stack>
      {fields.map((field, index) => (
        <Stack key={field.id} isRow gap="xs">
          <Stack isFlexible>{renderRow(index)}</Stack>
          <IconButton
            icon="close"
            label={`Remove ${rowName} ${index + 1}`}
            variant="plain"
            color="muted"
            onPress={() => remove(index)}
          />
        </Stack>
      ))}
      {fields.length < LIMITS.planLineCount ? (
        <Stack gap={null}>
          <SuggestionChips
            icon="add"
            suggestions={suggestions.filter(
              (suggestion) => !rowTexts.includes(formatRow(suggestion)),
            )}
            getLabel={formatRow}
            onSelect={(row) => append(row, { shouldFocus: false })}
          />
          <Button
            variant="text"
            color="tertiary"
            icon="create-outline"
            label={`Write your own ${rowName}`}
            onPress={() => append(emptyRow)}
            style={styles.addButton}
          />
        </Stack>
      ) : (
        <AppText variant="small">
          A plan holds up to {LIMITS.planLineCount} of these.
        </AppText>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  addButton: { alignSelf: "flex-start", paddingHorizontal: 0 },
});

export default PlanFieldArray;
