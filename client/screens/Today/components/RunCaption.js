import { StyleSheet } from "react-native";
import { AppText } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useToday } from "../../../hooks/useToday";
import { formatCount, formatDayAndMonth } from "../../../utils/format";

const describeRun = ({ currentRun, isCuttingDown }, today) => {
  const { startDate, loggedDates, dayCount } = currentRun;
  if (dayCount === 0) {
    return "Everything you've built is still here.";
  }
  const date = formatDayAndMonth(startDate, today);
  if (loggedDates.length > 0) {
    return `Since ${date} · ${formatCount(loggedDates.length, "drinking day")}`;
  }
  return isCuttingDown ? `Since ${date}` : `Alcohol-free since ${date}`;
};

const RunCaption = ({ progress, isDiscreet }) => {
  const today = useToday();
  return (
    <AppText style={styles.caption}>
      {isDiscreet ? "Discreet mode is on" : describeRun(progress, today)}
    </AppText>
  );
};

const styles = StyleSheet.create({
  // It starts on the hills and grows downward, so large text never reaches the sun.
  caption: { marginTop: -spacing.xxl, paddingLeft: spacing.xs },
});

export default RunCaption;
