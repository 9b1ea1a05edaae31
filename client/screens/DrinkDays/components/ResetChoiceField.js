import { useController, useWatch } from "react-hook-form";
import { Field, OptionCard, Stack } from "../../../components";
import { getProgress } from "../../../domain/progress";
import { useDrinkDays } from "../../../hooks/useDrinkDays";
import { useIsDiscreet } from "../../../hooks/useIsDiscreet";
import { useProfile } from "../../../hooks/useProfile";
import { useToday } from "../../../hooks/useToday";
import { formatNumber } from "../../../utils/format";

const CHOICES = [
  {
    resetStreak: false,
    title: "Only log the day",
    discreetDescription: "Your count carries on.",
    prefix: "Your count carries on from",
  },
  {
    resetStreak: true,
    title: "Reset my count",
    discreetDescription: "Your count starts again.",
    prefix: "Today becomes",
  },
];

/** The two choices, each with the day count that saving it would give. */
const ResetChoiceField = ({ control, drinkDayId }) => {
  const profile = useProfile();
  const drinkDays = useDrinkDays();
  const today = useToday();
  const isDiscreet = useIsDiscreet();
  const date = useWatch({ control, name: "date" });
  const { field, fieldState } = useController({ control, name: "resetStreak" });

  const describeOutcome = ({ resetStreak, prefix }) => {
    const otherDrinkDays = drinkDays.filter(({ id }) => id !== drinkDayId);
    const { dayCount } = getProgress({
      profile,
      today,
      drinkDays: [...otherDrinkDays, { date, resetStreak }],
    });
    return dayCount === 0
      ? "Tomorrow is Day 1."
      : `${prefix} Day ${formatNumber(dayCount)}.`;
  };

  return (
    <Field error={fieldState.error?.message}>
      <Stack role="radiogroup" aria-label="Your count">
        {CHOICES.map((choice) => (
          <OptionCard
            key={choice.title}
            title={choice.title}
            description={
              isDiscreet ? choice.discreetDescription : describeOutcome(choice)
            }
            isSelected={field.value === choice.resetStreak}
            onPress={() => field.onChange(choice.resetStreak)}
          />
        ))}
      </Stack>
    </Field>
  );
};

export default ResetChoiceField;
