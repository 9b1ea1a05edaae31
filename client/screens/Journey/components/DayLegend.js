import { StyleSheet } from "react-native";
import { AppText, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";
import { formatNumber } from "../../../utils/format";
import DayMarker from "./DayMarker";

const LegendItem = ({ status, text }) => (
  <Stack isRow gap="xs">
    <DayMarker status={status} />
    <AppText variant="small">{text}</AppText>
  </Stack>
);

/** `counts` is the result of `countStatuses`. */
const DayLegend = ({ counts, hasToday }) => (
  <Stack isRow isWrapping gap={null} style={styles.legend}>
    <LegendItem
      status="free"
      text={`${formatNumber(counts.freeDayCount)} free`}
    />
    <LegendItem
      status="drank"
      text={`${formatNumber(counts.drinkDayCount)} drank`}
    />
    {hasToday && <LegendItem status="today" text="today" />}
  </Stack>
);

const styles = StyleSheet.create({
  legend: { flexShrink: 1, columnGap: spacing.md },
});

export default DayLegend;
