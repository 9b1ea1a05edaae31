import { useState } from "react";
import { RecordLoader } from "../../components";
import { createEmptyPlan, repeatPlan } from "../../domain/plans";
import { createRecordId } from "../../stores/recordStore";
import PlanForm from "./components/PlanForm";

/** Edits `planId`, copies `copiedPlanId`, or else starts a plan from `initialValues`. Each has its own draft. */
const PlanEditorScreen = ({ route }) => {
  const { planId, copiedPlanId, initialValues } = route.params ?? {};
  const [newPlanId] = useState(createRecordId);
  const [now] = useState(Date.now);

  if (planId) {
    return (
      <RecordLoader
        id={planId}
        title="Edit plan"
        renderScreen={(plan) => (
          <PlanForm title="Edit plan" plan={plan} draftKey={`plan:${planId}`} />
        )}
      />
    );
  }

  if (copiedPlanId) {
    return (
      <RecordLoader
        id={copiedPlanId}
        title="Plan again"
        renderScreen={(plan) => (
          <PlanForm
            title="Plan again"
            plan={{ ...repeatPlan(plan, now), id: newPlanId }}
            draftKey={`plan:copy:${copiedPlanId}`}
          />
        )}
      />
    );
  }

  const origin = initialValues?.sourceEventId ?? initialValues?.at ?? "empty";
  return (
    <PlanForm
      title="New plan"
      plan={{ ...createEmptyPlan(now), ...initialValues, id: newPlanId }}
      draftKey={`plan:new:${origin}`}
    />
  );
};

export default PlanEditorScreen;
