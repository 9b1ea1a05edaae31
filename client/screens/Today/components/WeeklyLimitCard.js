import { AppText, Card, ProgressBar, Stack } from "../../../components";
import { getWeeklyLimitProgress } from "../../../domain/goals";
import { useToday } from "../../../hooks/useToday";
import { formatCount, formatNumber } from "../../../utils/format";
import { getLocale } from "../../../utils/locale";

const WeeklyLimitCard = ({ profile, progress }) => {
  const today = useToday();
  const { limit, drinkDayCount, completedWeekCount, onTargetWeekCount } =
    getWeeklyLimitProgress({
      profile,
      progress,
      today,
      firstWeekday: getLocale().firstWeekday,
    });
  const history =
    completedWeekCount === 0
      ? "This is your first week at this limit."
      : `${formatNumber(onTargetWeekCount)} of ${formatCount(completedWeekCount, "week")} on target.`;

  return (
    <Card tone="tertiary">
      <Stack gap="xs">
        <AppText variant="label" color="tertiary">
          Cutting down
        </AppText>
        <AppText variant="heading">
          {drinkDayCount} of {formatCount(limit, "drinking day")} this week
        </AppText>
      </Stack>
      <ProgressBar
        label="Weekly limit used"
        color="tertiary"
        fraction={Math.min(drinkDayCount / limit, 1)}
      />
      <AppText variant="small">
        {drinkDayCount > limit
          ? `More than you planned, and next week starts fresh. ${history}`
          : history}
      </AppText>
    </Card>
  );
};

export default WeeklyLimitCard;
