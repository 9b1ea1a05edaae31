import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import {
  createDrinkDayFormSchema,
  findDrinkDay,
  getDefaultResetStreak,
  getProposedDrinkDate,
} from "../../domain/drinkDays";
import { useProfile } from "../../hooks/useProfile";
import { useSaveForm } from "../../hooks/useSaveForm";
import { useToday } from "../../hooks/useToday";
import { useClockStore } from "../../stores/clockStore";
import {
  createRecordId,
  deleteRecord,
  saveRecord,
  useRecordStore,
} from "../../stores/recordStore";
import { showUndoToast } from "../../utils/toast";

/** The form of the "I drank" sheet. A date that already has a record updates that record. */
export const useDrinkDayForm = ({ initialDate, onSaved }) => {
  const profile = useProfile();
  const drinkDays = useRecordStore((state) => state.drinkDays);
  const today = useToday();
  const [newId] = useState(createRecordId);

  const saveDrinkDay = async ({ date, resetStreak }) => {
    const previous = findDrinkDay(drinkDays, date);
    await saveRecord("DrinkDay", { id: newId, ...previous, date, resetStreak });
    await onSaved();
    showUndoToast("Drinking day logged.", () =>
      previous
        ? saveRecord("DrinkDay", previous)
        : deleteRecord("DrinkDay", newId),
    );
  };

  const { form, handleSave } = useSaveForm({
    schema: createDrinkDayFormSchema({ profile, today }),
    defaultValues: {
      date:
        initialDate ??
        getProposedDrinkDate({ profile, ...useClockStore.getState() }),
      resetStreak: getDefaultResetStreak(profile),
    },
    onSave: saveDrinkDay,
  });
  const { control, setValue } = form;
  const date = useWatch({ control, name: "date" });
  const savedDrinkDay = findDrinkDay(drinkDays, date);

  // The saved choice is preselected for its own date only.
  useEffect(() => {
    if (!savedDrinkDay) {
      return undefined;
    }
    setValue("resetStreak", savedDrinkDay.resetStreak);
    return () => setValue("resetStreak", getDefaultResetStreak(profile));
  }, [savedDrinkDay, profile, setValue]);

  return { control, handleSave, date, drinkDayId: savedDrinkDay?.id ?? newId };
};
