import prompts from "../../../content/cravingPrompts.json";
import { useTonightPlan } from "../../../hooks/useTonightPlan";
import PlanNotesCard from "./PlanNotesCard";
import StepContent from "./StepContent";
import StepHeading from "./StepHeading";
import WaveIllustration from "./WaveIllustration";

const TalkStep = ({ promptIndex }) => {
  const { title, body } = prompts.talk[promptIndex];
  const plan = useTonightPlan();
  return (
    <StepContent key={promptIndex}>
      <WaveIllustration
        markerIndex={promptIndex}
        markerCount={prompts.talk.length}
      />
      <StepHeading label="Talk it through" title={title} body={body} />
      {plan && <PlanNotesCard plan={plan} />}
    </StepContent>
  );
};

export default TalkStep;
