import { useController } from "react-hook-form";
import {
  AppText,
  ChipGroup,
  EditorScreen,
  Field,
  FormDateField,
  OptionCard,
  Stack,
} from "../../components";
import { GOAL_LABELS } from "../../constants/goals";
import {
  createGoalFormSchema,
  DEFAULT_WEEKLY_DRINK_DAY_LIMIT,
  getDefaultDryMonthStartDate,
  getGoalFields,
  getGoalStartDate,
  WEEKLY_DRINK_DAY_LIMITS,
} from "../../domain/goals";
import { GOAL_TYPES } from "../../domain/schemas";
import { useProfile } from "../../hooks/useProfile";
import { useSaveForm } from "../../hooks/useSaveForm";
import { useToday } from "../../hooks/useToday";
import { updateProfile } from "../../stores/profile";
import DiscreetDateCover from "./components/DiscreetDateCover";

const LIMIT_LABEL = "Most drinking days in a week";
const LIMIT_OPTIONS = WEEKLY_DRINK_DAY_LIMITS.map((limit) => ({
  value: limit,
  label: String(limit),
}));

/** `route.params` overrides the form's initial values. */
const GoalScreen = ({ navigation, route }) => {
  const profile = useProfile();
  const today = useToday();
  const editor = useSaveForm({
    schema: createGoalFormSchema(profile),
    defaultValues: {
      goalType: profile.goalType,
      dryMonthStartDate:
        profile.goalType === "dry_month"
          ? getGoalStartDate(profile)
          : getDefaultDryMonthStartDate(profile, today),
      weeklyDrinkDayLimit:
        profile.weeklyDrinkDayLimit ?? DEFAULT_WEEKLY_DRINK_DAY_LIMIT,
      ...route.params,
    },
    onSave: async (values) => {
      await updateProfile(getGoalFields(values, profile, today));
      navigation.goBack();
    },
  });
  const { control } = editor.form;
  const { field: goalField } = useController({ control, name: "goalType" });
  const { field: limitField } = useController({
    control,
    name: "weeklyDrinkDayLimit",
  });

  return (
    <EditorScreen title="Goal" editor={editor}>
      <Stack role="radiogroup" aria-label="Goal">
        {GOAL_TYPES.map((goalType) => (
          <OptionCard
            key={goalType}
            {...GOAL_LABELS[goalType]}
            isSelected={goalField.value === goalType}
            onPress={() => goalField.onChange(goalType)}
          />
        ))}
      </Stack>
      {goalField.value === "dry_month" && (
        <DiscreetDateCover>
          <FormDateField
            control={control}
            name="dryMonthStartDate"
            label="First day"
            minDate={profile.runStartDate}
          />
        </DiscreetDateCover>
      )}
      {goalField.value === "cut_down" && (
        <Field label={LIMIT_LABEL}>
          <ChipGroup
            isBlock
            label={LIMIT_LABEL}
            options={LIMIT_OPTIONS}
            value={limitField.value}
            onChange={limitField.onChange}
          />
        </Field>
      )}
      <AppText variant="small">
        Changing your goal never changes your day count.
      </AppText>
    </EditorScreen>
  );
};

export default GoalScreen;
