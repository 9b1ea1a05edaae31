import { StyleSheet } from "react-native";
import {
  AppText,
  Badge,
  Button,
  ProgressBar,
  Sheet,
  Stack,
} from "../../../components";
import { useToday } from "../../../hooks/useToday";
import { formatCount, formatDayAndMonth } from "../../../utils/format";

const BADGE_SIZE = 140;

const BadgeSheet = ({ badge, progress, onShare, onClose }) => {
  const today = useToday();
  const { dayCount, title, earnedDate } = badge;
  const { milestoneDayCount } = progress.currentRun;

  return (
    <Sheet
      title={title}
      description={`For reaching ${formatCount(dayCount, "alcohol-free day")}.`}
      onClose={onClose}
    >
      <Stack gap="sm" style={styles.medal}>
        <Badge
          dayCount={dayCount}
          isEarned={earnedDate !== null}
          size={BADGE_SIZE}
        />
        <AppText variant="bodyBold" align="center">
          {earnedDate
            ? `Yours since ${formatDayAndMonth(earnedDate, today)}`
            : `${formatCount(dayCount - milestoneDayCount, "free day")} to go`}
        </AppText>
      </Stack>
      {earnedDate ? (
        <Button icon="share-outline" label="Share a card" onPress={onShare} />
      ) : (
        <ProgressBar
          label={`Progress to ${title}`}
          fraction={milestoneDayCount / dayCount}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  medal: { alignItems: "center" },
});

export default BadgeSheet;
