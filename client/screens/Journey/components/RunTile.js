import { useNavigation } from "@react-navigation/native";
import { findLongestRun } from "../../../domain/runs";
import { formatCount } from "../../../utils/format";
import StatTile from "./StatTile";

const describeFreeDays = ({ freeDayCount }) => ({
  value: formatCount(freeDayCount, "day"),
  label: "alcohol-free in all",
});

const describeLongestRun = (progress) => {
  const { dayCount, loggedDates } = findLongestRun(progress);
  return {
    value: formatCount(dayCount, "day"),
    label: "longest run",
    note:
      loggedDates.length > 0
        ? `with ${formatCount(loggedDates.length, "drinking day")}`
        : null,
  };
};

/** The longest run, or the total of free days for the cut_down goal, which does not aim at a run. */
const RunTile = ({ progress }) => {
  const navigation = useNavigation();
  const describeProgress = progress.isCuttingDown
    ? describeFreeDays
    : describeLongestRun;
  return (
    <StatTile
      {...describeProgress(progress)}
      onPress={() => navigation.navigate("Runs")}
    />
  );
};

export default RunTile;
