import { useNavigation } from "@react-navigation/native";
import {
  AppText,
  Button,
  ListRow,
  ListSection,
  Screen,
  Stack,
} from "../../../components";
import {
  PLAN_OUTCOME_LABELS,
  PLAN_TYPE_LABELS,
} from "../../../constants/plans";
import { needsOutcome } from "../../../domain/plans";
import { useClockStore } from "../../../stores/clockStore";
import { usePlanActions } from "../usePlanActions";
import { usePlanTimeLabel } from "../usePlanTimeLabel";
import PlanContent from "./PlanContent";
import PlanOutcomeCard from "./PlanOutcomeCard";

const PlanDetail = ({ plan }) => {
  const navigation = useNavigation();
  const timeLabel = usePlanTimeLabel(plan);
  const isOutcomeNeeded = useClockStore(({ now }) => needsOutcome(plan, now));
  const { changeStatus, deletePlan } = usePlanActions(plan);
  const hasOutcome = plan.status !== "upcoming";
  const handleEdit = () =>
    navigation.navigate("PlanEditor", { planId: plan.id });

  return (
    <Screen
      title="Your plan"
      actions={
        <Button isCompact variant="outline" label="Edit" onPress={handleEdit} />
      }
    >
      <Stack gap="xs">
        <AppText variant="label" color="primary">
          {timeLabel}
        </AppText>
        <AppText variant="title" role="heading">
          {plan.title}
        </AppText>
        <AppText color="muted">
          {PLAN_TYPE_LABELS[plan.type]}
          {hasOutcome && ` · ${PLAN_OUTCOME_LABELS[plan.status]}`}
        </AppText>
      </Stack>
      <PlanContent plan={plan} onEdit={handleEdit} />
      {isOutcomeNeeded && <PlanOutcomeCard plan={plan} />}
      <ListSection>
        <ListRow
          icon="repeat-outline"
          color="tertiary"
          title="Plan again"
          onPress={() =>
            navigation.replace("PlanEditor", { copiedPlanId: plan.id })
          }
        />
        {!isOutcomeNeeded && (
          <ListRow
            icon={
              hasOutcome ? "arrow-undo-outline" : "play-skip-forward-outline"
            }
            color="tertiary"
            title={hasOutcome ? "Reopen this plan" : "Skip this plan"}
            trailing={false}
            onPress={() => changeStatus(hasOutcome ? "upcoming" : "skipped")}
          />
        )}
        <ListRow
          icon="trash-outline"
          color="danger"
          title="Delete plan"
          trailing={false}
          onPress={deletePlan}
        />
      </ListSection>
    </Screen>
  );
};

export default PlanDetail;
