import { useNavigation } from "@react-navigation/native";
import { AppText, Button, Card, ProgressBar, Stack } from "../../../components";
import { getDryMonthProgress } from "../../../domain/goals";
import { useToday } from "../../../hooks/useToday";
import { formatDayAndMonth } from "../../../utils/format";

const DryMonthCard = ({ profile, progress }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { status, startDate, lastDate, totalDayCount, dryDayCount } =
    getDryMonthProgress({ profile, progress, today });
  const headlines = {
    upcoming: `Starts ${formatDayAndMonth(startDate, today)}`,
    active: `${dryDayCount} of ${totalDayCount} days`,
    finished: "Your dry month is complete",
  };

  return (
    <Card tone="primary">
      <Stack gap="xs">
        <AppText variant="label" color="primary">
          Dry month
        </AppText>
        <AppText variant="heading">{headlines[status]}</AppText>
      </Stack>
      {status === "active" && (
        <ProgressBar label="Dry month" fraction={dryDayCount / totalDayCount} />
      )}
      {status === "finished" ? (
        <Button
          label="See how it went"
          onPress={() => navigation.navigate("DryMonthFinish")}
        />
      ) : (
        <AppText variant="small">
          {lastDate === today
            ? "This is the last day."
            : `The last day is ${formatDayAndMonth(lastDate, today)}.`}
        </AppText>
      )}
    </Card>
  );
};

export default DryMonthCard;
