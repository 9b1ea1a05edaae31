import { Button, Sheet } from "../../../components";
import { getProgress } from "../../../domain/progress";
import { useIsDiscreet } from "../../../hooks/useIsDiscreet";
import { useProfile } from "../../../hooks/useProfile";
import { useToday } from "../../../hooks/useToday";
import { useRecordStore } from "../../../stores/recordStore";
import { formatCount } from "../../../utils/format";
import { useDrinkDayForm } from "../useDrinkDayForm";
import DrinkDateField from "./DrinkDateField";
import ResetChoiceField from "./ResetChoiceField";

const getReassurance = ({ freeDayCount, moneySaved }, isDiscreet) => {
  if (isDiscreet || freeDayCount === 0) {
    return "One day doesn't undo what you've started.";
  }
  const freeDays = formatCount(freeDayCount, "free day");
  return moneySaved
    ? `Your ${freeDays}, your badges and the money you kept all stay yours.`
    : `Your ${freeDays} and your badges stay yours.`;
};

const DrinkDaySheet = ({ initialDate, onSaved, onClose }) => {
  const profile = useProfile();
  const drinkDays = useRecordStore((state) => state.drinkDays);
  const today = useToday();
  const isDiscreet = useIsDiscreet();
  const { control, handleSave, date, drinkDayId } = useDrinkDayForm({
    initialDate,
    onSaved: async () => {
      await onSaved?.();
      onClose();
    },
  });
  const progressAfterSave = getProgress({
    profile,
    today,
    drinkDays: [...drinkDays, { date, resetStreak: false }],
  });

  return (
    <Sheet
      title={
        progressAfterSave.isCuttingDown
          ? "Log a drinking day"
          : "Thanks for being honest"
      }
      description={getReassurance(progressAfterSave, isDiscreet)}
      onClose={onClose}
    >
      <DrinkDateField
        control={control}
        minDate={isDiscreet ? undefined : progressAfterSave.firstDate}
      />
      <ResetChoiceField control={control} drinkDayId={drinkDayId} />
      <Button label="Save" onPress={handleSave} />
    </Sheet>
  );
};

export default DrinkDaySheet;
