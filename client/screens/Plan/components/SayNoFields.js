import { FormTextField } from "../../../components";
import { LIMITS } from "../../../domain/schemas";
import PlanFieldArray from "./PlanFieldArray";

const SayNoFields = ({ control, suggestions }) => (
  <PlanFieldArray
    control={control}
    name="sayNoLines"
    title="If someone offers"
    description="A short, kind line is easier when it's ready."
    rowName="line"
    emptyRow={{ text: "" }}
    suggestions={suggestions.map((text) => ({ text }))}
    formatRow={({ text }) => text}
    renderRow={(index) => (
      <FormTextField
        control={control}
        name={`sayNoLines.${index}.text`}
        label={`Line ${index + 1}`}
        isLabelHidden
        placeholder="What you'll say"
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        characterLimit={LIMITS.planLineLength}
      />
    )}
  />
);

export default SayNoFields;
