import { StyleSheet, View } from "react-native";
import { AppText, Card, ProgressBar, Stack } from "../../../components";
import { addDays } from "../../../domain/dates";
import { useToday } from "../../../hooks/useToday";
import { formatCount, formatDayAndMonth } from "../../../utils/format";

const describeDates = ({ startDate, resetDate, dayCount }, today) => {
  const startText = formatDayAndMonth(startDate, today);
  if (!resetDate) {
    return dayCount === 0 ? "Tomorrow is Day 1" : `Since ${startText}`;
  }
  return dayCount === 1
    ? startText
    : `${startText} to ${formatDayAndMonth(addDays(resetDate, -1), today)}`;
};

const describeRun = (run, today) =>
  run.loggedDates.length > 0
    ? `${describeDates(run, today)} · ${formatCount(run.loggedDates.length, "drinking day")}`
    : describeDates(run, today);

/** The bar shows the length of `run` relative to `longestRun`. */
const RunCard = ({ run, longestRun }) => {
  const today = useToday();
  const isCurrent = run.resetDate === null;
  const hasStarted = run.dayCount > 0;
  const length = hasStarted ? formatCount(run.dayCount, "day") : "A new start";
  const description = describeRun(run, today);
  const tags = [
    isCurrent && "This run",
    hasStarted && run === longestRun && "Longest",
  ].filter(Boolean);

  return (
    <Card
      accessible
      role="group"
      aria-label={[...tags, length, description].join(", ")}
      tone={isCurrent ? "primary" : undefined}
    >
      <View>
        <Stack isRow isWrapping gap={null} style={styles.header}>
          <AppText variant="stat">{length}</AppText>
          <AppText variant="label" color="primary">
            {tags.join(" · ")}
          </AppText>
        </Stack>
        <AppText variant="small">{description}</AppText>
      </View>
      {hasStarted && (
        <View aria-hidden>
          <ProgressBar fraction={run.dayCount / longestRun.dayCount} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { justifyContent: "space-between" },
});

export default RunCard;
