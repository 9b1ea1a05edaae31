import { useNavigation } from "@react-navigation/native";
import {
  Button,
  DiscreetGate,
  EditorScreen,
  FormDateField,
  FormTextField,
} from "../../../components";
import { createDrinkDayFormSchema } from "../../../domain/drinkDays";
import { LIMITS } from "../../../domain/schemas";
import { useDeleteWithUndo } from "../../../hooks/useDeleteWithUndo";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { useProfile } from "../../../hooks/useProfile";
import { useToday } from "../../../hooks/useToday";
import { saveRecord } from "../../../stores/recordStore";
import ResetChoiceField from "./ResetChoiceField";

const DrinkDayForm = ({ title, drinkDay }) => {
  const navigation = useNavigation();
  const profile = useProfile();
  const today = useToday();
  const editor = useDraftForm({
    draftKey: drinkDay.id,
    schema: createDrinkDayFormSchema({
      profile,
      today,
      savedDate: drinkDay.date,
    }),
    defaultValues: {
      date: drinkDay.date,
      resetStreak: drinkDay.resetStreak,
      note: drinkDay.note ?? "",
    },
    onSave: (values) =>
      saveRecord("DrinkDay", {
        ...drinkDay,
        ...values,
        note: values.note || null,
      }),
    onSaved: () => navigation.goBack(),
  });
  const { control } = editor.form;

  const deleteWithUndo = useDeleteWithUndo("DrinkDay", navigation.goBack);

  return (
    <DiscreetGate screenTitle={title}>
      <EditorScreen title={title} editor={editor}>
        <FormDateField
          control={control}
          name="date"
          label="Date"
          maxDate={today}
        />
        <ResetChoiceField control={control} drinkDayId={drinkDay.id} />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="What was going on? What might help next time?"
          minLineCount={3}
          characterLimit={LIMITS.drinkDayNoteLength}
        />
        <Button
          variant="outline"
          color="danger"
          icon="trash-outline"
          label="Remove this day"
          onPress={() => deleteWithUndo(drinkDay)}
        />
      </EditorScreen>
    </DiscreetGate>
  );
};

export default DrinkDayForm;
