import { ChipGroup, TagPicker } from "../../../components";
import { DEFAULT_TRIGGERS, HELPED_LABELS } from "../../../constants/urges";
import { HELPED_TYPES } from "../../../domain/schemas";
import { useQuery } from "../../../hooks/useQuery";
import { loadTriggerSuggestions } from "../../../stores/urges";
import IntensityPicker from "./IntensityPicker";
import QuestionCard from "./QuestionCard";

const HELPED_OPTIONS = HELPED_TYPES.map((type) => ({
  value: type,
  label: HELPED_LABELS[type],
}));

/** `answers` is `{ intensity, triggers, helped }`. `onChange` receives only the field that changed. */
const UrgeQuestions = ({ answers, onChange }) => {
  const { data: suggestions = DEFAULT_TRIGGERS } = useQuery(
    loadTriggerSuggestions,
  );
  return (
    <>
      <QuestionCard title="How strong was it?">
        <IntensityPicker
          label="How strong was it?"
          value={answers.intensity}
          onChange={(intensity) => onChange({ intensity })}
        />
      </QuestionCard>
      <QuestionCard title="What set it off?">
        <TagPicker
          label="What set it off?"
          inputLabel="Add your own trigger"
          color="secondary"
          suggestions={suggestions}
          value={answers.triggers}
          onChange={(triggers) => onChange({ triggers })}
        />
      </QuestionCard>
      <QuestionCard title="What helped?">
        <ChipGroup
          isMultiple
          label="What helped?"
          color="secondary"
          options={HELPED_OPTIONS}
          value={answers.helped}
          onChange={(helped) => onChange({ helped })}
        />
      </QuestionCard>
    </>
  );
};

export default UrgeQuestions;
