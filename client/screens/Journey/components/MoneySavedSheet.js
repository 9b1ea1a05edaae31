import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  Divider,
  Sheet,
  Stack,
} from "../../../components";
import { getDailySpend } from "../../../domain/progress";
import { formatMoney, formatNumber } from "../../../utils/format";

const PROJECTION_DAY_COUNT = 30;
const DRINK_FRACTION_DIGITS = 2;

const CalculationRow = ({ label, value, isTotal = false }) => (
  <Stack isRow accessible role="group" aria-label={`${label}: ${value}`}>
    <AppText variant={isTotal ? "bodyBold" : "body"} style={styles.label}>
      {label}
    </AppText>
    <AppText
      variant={isTotal ? "stat" : "bodyBold"}
      color={isTotal ? "primary" : "strong"}
    >
      {value}
    </AppText>
  </Stack>
);

/** Shows each input of `progress.moneySaved`, which must not be null. */
const MoneySavedSheet = ({ profile, progress, onEditSpend, onClose }) => {
  const { currency, costPerDrink, unitsPerDay, unitsPerDrink } = profile;
  const dailySpend = getDailySpend(profile);

  return (
    <Sheet
      title="Money kept"
      description="What you would usually have spent, for every alcohol-free day you have finished."
      onClose={onClose}
    >
      <Card>
        <CalculationRow
          label="Alcohol-free days"
          value={formatNumber(progress.freeDayCount)}
        />
        <CalculationRow
          label="× usual drinks a day"
          value={formatNumber(
            unitsPerDay / unitsPerDrink,
            DRINK_FRACTION_DIGITS,
          )}
        />
        <CalculationRow
          label="× price of a drink"
          value={formatMoney(costPerDrink, currency)}
        />
        <Divider />
        <CalculationRow
          isTotal
          label="Kept so far"
          value={formatMoney(progress.moneySaved, currency)}
        />
      </Card>
      <AppText variant="small">
        Today joins the total at midnight. Every {PROJECTION_DAY_COUNT} free
        days keep another{" "}
        {formatMoney(PROJECTION_DAY_COUNT * dailySpend, currency)}, and a reset
        never takes any away.
      </AppText>
      <Button
        variant="outline"
        label="Change usual spend"
        onPress={onEditSpend}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1 },
});

export default MoneySavedSheet;
