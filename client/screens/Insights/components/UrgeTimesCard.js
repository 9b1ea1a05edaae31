import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Button, Divider, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";
import { getNextClusterInstant } from "../../../domain/urgePatterns";
import { formatCount, formatNumber } from "../../../utils/format";
import { formatMoreCount, formatWeekday } from "../insightText";
import InsightCard from "./InsightCard";
import PendingInsightCard from "./PendingInsightCard";
import UrgeHeatmap from "./UrgeHeatmap";

const describeCluster = (cluster) => {
  if (!cluster) {
    return "Your cravings are spread across the week";
  }
  const { weekday, period } = cluster;
  if (weekday !== null) {
    return `Cravings gather on ${formatWeekday(weekday)} ${period}s`;
  }
  return `Cravings gather ${period === "night" ? "at night" : `in the ${period}`}`;
};

const ClusterFooter = ({ cluster, urgeCount }) => {
  const navigation = useNavigation();

  const handlePlan = () => {
    const instant = getNextClusterInstant(cluster, new Date());
    navigation.navigate("PlanEditor", {
      initialValues: {
        title: `${formatWeekday(instant.getDay())} ${cluster.period}`,
        at: instant.toISOString(),
        type: "night_in",
      },
    });
  };

  return (
    <>
      <Divider />
      <Stack isRow isWrapping gap={null} style={styles.footer}>
        <Button
          variant="text"
          color="secondaryDeep"
          label={
            cluster.weekday === null
              ? "Make a plan"
              : `Plan ${formatWeekday(cluster.weekday)}`
          }
          onPress={handlePlan}
          style={styles.button}
        />
        <AppText color="muted">
          {formatNumber(cluster.count)} of {formatCount(urgeCount, "craving")}
        </AppText>
      </Stack>
    </>
  );
};

const UrgeTimesCard = ({ missingCount, urgeCount, rows, cluster }) =>
  missingCount > 0 ? (
    <PendingInsightCard
      icon="time-outline"
      color="secondary"
      title="When cravings gather"
      message={`Shows after ${formatMoreCount(missingCount, "logged craving")}.`}
    />
  ) : (
    <InsightCard headline={describeCluster(cluster)}>
      <UrgeHeatmap rows={rows} />
      {cluster && <ClusterFooter cluster={cluster} urgeCount={urgeCount} />}
    </InsightCard>
  );

const styles = StyleSheet.create({
  footer: { justifyContent: "space-between", marginVertical: -spacing.sm },
  button: { paddingHorizontal: 0 },
});

export default UrgeTimesCard;
