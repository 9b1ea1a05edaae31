import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import {
  Button,
  ChipGroup,
  EditorScreen,
  FormDateField,
  Stack,
} from "../../../components";
import { OUTCOME_LABELS } from "../../../constants/urges";
import { URGE_OUTCOMES } from "../../../domain/schemas";
import {
  applyUrgeFormValues,
  getUrgeFormValues,
  urgeFormSchema,
} from "../../../domain/urges";
import { useDeleteWithUndo } from "../../../hooks/useDeleteWithUndo";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { saveUrge } from "../../../stores/urges";
import QuestionCard from "./QuestionCard";
import UrgeQuestions from "./UrgeQuestions";

const OUTCOME_OPTIONS = URGE_OUTCOMES.map((outcome) => ({
  value: outcome,
  label: OUTCOME_LABELS[outcome],
}));

const UrgeForm = ({ title, urge }) => {
  const navigation = useNavigation();
  const editor = useDraftForm({
    draftKey: `urge:${urge.id}`,
    schema: urgeFormSchema,
    defaultValues: getUrgeFormValues(urge),
    onSave: (values) => saveUrge(applyUrgeFormValues(urge, values)),
    onSaved: navigation.goBack,
  });
  const { control, setValue } = editor.form;
  const values = useWatch({ control });

  const handleChangeAnswers = (answers) =>
    Object.entries(answers).forEach(([name, value]) => setValue(name, value));

  const deleteWithUndo = useDeleteWithUndo("Urge", navigation.goBack);

  return (
    <EditorScreen title={title} editor={editor}>
      <Stack>
        <FormDateField control={control} name="date" label="Date" />
        <FormDateField control={control} name="time" label="Time" mode="time" />
        <QuestionCard title="How did it end?">
          <ChipGroup
            label="How did it end?"
            color="secondary"
            options={OUTCOME_OPTIONS}
            value={values.outcome}
            onChange={(outcome) => setValue("outcome", outcome)}
          />
        </QuestionCard>
        <UrgeQuestions answers={values} onChange={handleChangeAnswers} />
      </Stack>
      <Button
        variant="outline"
        color="danger"
        icon="trash-outline"
        label="Delete craving"
        onPress={() => deleteWithUndo(urge)}
      />
    </EditorScreen>
  );
};

export default UrgeForm;
