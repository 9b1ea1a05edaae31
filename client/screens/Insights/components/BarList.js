import { StyleSheet } from "react-native";
import { AppText, ProgressBar, Stack } from "../../../components";
import { formatMean } from "../insightText";

/** Draws each `{ label, value, color }` of `bars` as a share of `maxValue`. */
const BarList = ({ bars, maxValue, color }) =>
  bars.map((bar) => (
    <Stack
      key={bar.label}
      accessible
      role="img"
      aria-label={`${bar.label}, ${formatMean(bar.value)} of ${formatMean(maxValue)}`}
      gap="xs"
    >
      <Stack isRow>
        <AppText style={styles.label}>{bar.label}</AppText>
        <AppText variant="bodyBold">{formatMean(bar.value)}</AppText>
      </Stack>
      <Stack aria-hidden>
        <ProgressBar
          label={bar.label}
          fraction={bar.value / maxValue}
          color={bar.color ?? color}
        />
      </Stack>
    </Stack>
  ));

const styles = StyleSheet.create({
  label: { flex: 1 },
});

export default BarList;
