import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Card, ChevronIcon, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useTonightPlan } from "../../../hooks/useTonightPlan";
import { formatCount } from "../../../utils/format";
import { usePlanTimeLabel } from "../usePlanTimeLabel";

const describeContents = ({ drinkChoice, sayNoLines }) =>
  [
    drinkChoice,
    sayNoLines.length > 0 && `${formatCount(sayNoLines.length, "line")} ready`,
  ]
    .filter(Boolean)
    .join(" · ");

const PlanSummaryCard = ({ plan }) => {
  const navigation = useNavigation();
  const timeLabel = usePlanTimeLabel(plan);
  const description = describeContents(plan);
  return (
    <Card
      label={[timeLabel, plan.title, description].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("PlanDetail", { planId: plan.id })}
      style={styles.card}
    >
      <Stack isRow>
        <AppText variant="label" color="primary" style={styles.timeLabel}>
          {timeLabel}
        </AppText>
        <ChevronIcon />
      </Stack>
      <AppText variant="heading">{plan.title}</AppText>
      {description !== "" && <AppText color="muted">{description}</AppText>}
    </Card>
  );
};

const TonightPlanCard = () => {
  const plan = useTonightPlan();
  return plan && <PlanSummaryCard plan={plan} />;
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  timeLabel: { flex: 1 },
});

export default TonightPlanCard;
