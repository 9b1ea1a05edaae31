import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  ChipGroup,
  FormDateField,
  Icon,
  Stack,
} from "../../../components";
import { radii, sizes, spacing } from "../../../constants/theme";
import { addDays } from "../../../domain/dates";
import {
  createStartDateFormSchema,
  EARLIEST_START_DATE,
} from "../../../domain/startDate";
import { useSaveForm } from "../../../hooks/useSaveForm";
import { useToday } from "../../../hooks/useToday";
import { createProfile } from "../../../stores/profile";

const START_OPTIONS = [
  { value: "today", label: "Today" },
  { value: "earlier", label: "An earlier day" },
];

const StartDateCard = () => {
  const today = useToday();
  const [startOption, setStartOption] = useState("today");
  const { form, handleSave } = useSaveForm({
    schema: createStartDateFormSchema(today),
    defaultValues: { runStartDate: today },
    onSave: ({ runStartDate }) =>
      createProfile(startOption === "today" ? today : runStartDate),
  });

  const handleChangeOption = (option) => {
    setStartOption(option);
    form.reset({
      runStartDate: option === "today" ? today : addDays(today, -1),
    });
  };

  return (
    <Card style={styles.card}>
      <Stack gap={null}>
        <AppText variant="stat" role="heading">
          Which day is{" "}
          <AppText variant="stat" color="primary">
            Day 1?
          </AppText>
        </AppText>
        <AppText color="muted">Your first day without alcohol.</AppText>
      </Stack>
      <ChipGroup
        isBlock
        label="Day 1"
        options={START_OPTIONS}
        value={startOption}
        onChange={handleChangeOption}
      />
      {startOption === "earlier" && (
        <FormDateField
          control={form.control}
          name="runStartDate"
          label="Date"
          minDate={EARLIEST_START_DATE}
          maxDate={today}
        />
      )}
      <Button label="Begin" onPress={handleSave} />
      <Stack isRow gap="xs" style={styles.privacyNote}>
        <Icon name="lock-closed" color="muted" size={sizes.iconSmall} />
        <AppText variant="small" style={styles.privacyText}>
          No account. Everything stays on this phone.
        </AppText>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    marginTop: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  privacyNote: { justifyContent: "center" },
  privacyText: { flexShrink: 1 },
});

export default StartDateCard;
