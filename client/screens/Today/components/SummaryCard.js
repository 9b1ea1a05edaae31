import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import {
  AppText,
  Badge,
  Card,
  Divider,
  ListRow,
  ProgressBar,
  Stack,
  Stat,
} from "../../../components";
import { sizes, spacing } from "../../../constants/theme";
import { formatCount, formatMoney, formatNumber } from "../../../utils/format";

const SummaryCard = ({ profile, progress, milestone }) => {
  const navigation = useNavigation();
  const { moneySaved, unitsSkipped } = progress;

  return (
    <Card>
      {moneySaved === null ? (
        <ListRow
          icon="wallet-outline"
          title="Add your usual spend"
          description="See the money and units you keep"
          onPress={() => navigation.navigate("UsualSpend")}
          style={styles.spendRow}
        />
      ) : (
        <Stack isRow isWrapping>
          <Stat
            value={formatMoney(moneySaved, profile.currency)}
            label="money saved"
          />
          <Stat
            value={formatNumber(unitsSkipped)}
            label={
              Math.round(unitsSkipped) === 1 ? "unit skipped" : "units skipped"
            }
          />
        </Stack>
      )}
      <Divider />
      <Stack isRow gap="sm">
        <Badge
          dayCount={milestone.dayCount}
          isEarned={false}
          size={sizes.touchTarget}
        />
        <Stack gap="sm" isFlexible>
          <Stack isRow isWrapping gap={null} style={styles.milestoneLine}>
            <AppText variant="bodyBold">{milestone.title}</AppText>
            <AppText variant="small">
              {formatCount(milestone.remainingDayCount, "day")} to go
            </AppText>
          </Stack>
          <ProgressBar
            label={`Progress to ${milestone.title}`}
            fraction={milestone.completedFraction}
          />
        </Stack>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  spendRow: { paddingHorizontal: 0, paddingVertical: 0 },
  milestoneLine: { justifyContent: "space-between", columnGap: spacing.sm },
});

export default SummaryCard;
