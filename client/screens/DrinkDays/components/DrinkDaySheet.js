import { useState } from "react";
import { Button, Sheet } from "../../../components";
import {
  createDrinkDayFormSchema,
  getDefaultResetStreak,
  getProposedDrinkDate,
} from "../../../domain/drinkDays";
import { useIsDiscreet } from "../../../hooks/useIsDiscreet";
import { useProfile } from "../../../hooks/useProfile";
import { useProgress } from "../../../hooks/useProgress";
import { useSaveForm } from "../../../hooks/useSaveForm";
import { useToday } from "../../../hooks/useToday";
import { useClockStore } from "../../../stores/clockStore";
import {
  createRecordId,
  deleteRecord,
  saveRecord,
} from "../../../stores/recordStore";
import { formatCount } from "../../../utils/format";
import { showUndoToast } from "../../../utils/toast";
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

const DrinkDaySheet = ({ initialDate, onClose }) => {
  const profile = useProfile();
  const progress = useProgress();
  const today = useToday();
  const isDiscreet = useIsDiscreet();
  const [id] = useState(createRecordId);

  const { form, handleSave } = useSaveForm({
    schema: createDrinkDayFormSchema({ profile, today }),
    defaultValues: {
      date:
        initialDate ??
        getProposedDrinkDate({ profile, ...useClockStore.getState() }),
      resetStreak: getDefaultResetStreak(profile),
    },
    onSave: async (values) => {
      await saveRecord("DrinkDay", { id, ...values });
      onClose();
      showUndoToast("Drinking day logged.", () => deleteRecord("DrinkDay", id));
    },
  });

  return (
    <Sheet
      title={
        profile.goalType === "cut_down"
          ? "Log a drinking day"
          : "Thanks for being honest"
      }
      description={getReassurance(progress, isDiscreet)}
      onClose={onClose}
    >
      <DrinkDateField
        control={form.control}
        minDate={isDiscreet ? undefined : progress.firstDate}
      />
      <ResetChoiceField control={form.control} drinkDayId={id} />
      <Button label="Save" onPress={handleSave} />
    </Sheet>
  );
};

export default DrinkDaySheet;
