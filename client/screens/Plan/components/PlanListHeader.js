import { Button, EmptyState, NoticeCard, Stack } from "../../../components";
import CalendarSection from "./CalendarSection";
import NextPlanCard from "./NextPlanCard";
import PlanOutcomeCard from "./PlanOutcomeCard";

const PlanListHeader = ({ nextPlan, passedPlans, hasPastPlans, onCreate }) => {
  const isFirstUse = !nextPlan && passedPlans.length === 0 && !hasPastPlans;
  return (
    <Stack>
      {isFirstUse && (
        <EmptyState
          icon="moon"
          color="tertiary"
          title="Decide before you get there"
          message="Pick your drink and a line for saying no while your head is clear."
          actionLabel="Make a plan"
          onAction={onCreate}
        />
      )}
      {nextPlan && <NextPlanCard plan={nextPlan} />}
      {passedPlans.map((plan) => (
        <PlanOutcomeCard key={plan.id} plan={plan} isPlanLinked />
      ))}
      {!nextPlan && !isFirstUse && (
        <NoticeCard
          icon="moon-outline"
          color="tertiary"
          title="Nothing coming up"
          message="If an evening ahead could be tricky, get ready for it now."
        >
          <Button isCompact label="Make a plan" onPress={onCreate} />
        </NoticeCard>
      )}
      <CalendarSection />
    </Stack>
  );
};

export default PlanListHeader;
