import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { EditorScreen, FormTextField } from "../../../components";
import planSuggestions from "../../../content/planSuggestions.json";
import {
  applyPlanFormValues,
  createPlanFormValues,
  planFormSchema,
} from "../../../domain/planForm";
import { LIMITS } from "../../../domain/schemas";
import { useDraftForm } from "../../../hooks/useDraftForm";
import { savePlan } from "../../../stores/plans";
import { showToast } from "../../../utils/toast";
import IfThenFields from "./IfThenFields";
import PlanTimeFields from "./PlanTimeFields";
import PlanTypeField from "./PlanTypeField";
import SayNoFields from "./SayNoFields";
import SuggestedTextField from "./SuggestedTextField";

const PlanForm = ({ title, plan, draftKey }) => {
  const navigation = useNavigation();
  const editor = useDraftForm({
    draftKey,
    schema: planFormSchema,
    defaultValues: createPlanFormValues(plan),
    onSave: (values) => savePlan(applyPlanFormValues(plan, values, Date.now())),
    onSaved: () => {
      showToast("Plan saved.");
      navigation.goBack();
    },
  });
  const { control } = editor.form;
  const type = useWatch({ control, name: "type" });
  // A menu that is already written stays visible when the type changes.
  const hasMenu = useWatch({ control, name: "menu", compute: Boolean });
  const suggestions = planSuggestions[type];

  return (
    <EditorScreen title={title} editor={editor}>
      <PlanTypeField control={control} />
      <SuggestedTextField
        form={editor.form}
        name="title"
        label="Title"
        placeholder="What's happening?"
        characterLimit={LIMITS.planTitleLength}
        suggestions={suggestions.titles}
      />
      <PlanTimeFields control={control} />
      <SuggestedTextField
        form={editor.form}
        name="drinkChoice"
        label="Your drink"
        placeholder="Something you enjoy"
        characterLimit={LIMITS.planDrinkLength}
        suggestions={suggestions.drinks}
      />
      {(type === "hosting" || hasMenu) && (
        <FormTextField
          control={control}
          name="menu"
          label="Menu"
          placeholder="Food, and a jug of something good for everyone"
          minLineCount={3}
          characterLimit={LIMITS.planNoteLength}
        />
      )}
      <SayNoFields control={control} suggestions={suggestions.sayNoLines} />
      <IfThenFields control={control} suggestions={suggestions.ifThen} />
      <FormTextField
        control={control}
        name="futureNote"
        label="Note to future you"
        placeholder="What will you want to hear when it gets hard?"
        minLineCount={3}
        characterLimit={LIMITS.planNoteLength}
      />
    </EditorScreen>
  );
};

export default PlanForm;
