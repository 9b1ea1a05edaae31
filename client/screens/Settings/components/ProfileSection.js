import { useNavigation } from "@react-navigation/native";
import { ListRow, ListSection } from "../../../components";
import { GOAL_LABELS } from "../../../constants/goals";
import { getDailySpend } from "../../../domain/progress";
import { useIsDiscreet } from "../../../hooks/useIsDiscreet";
import { useProfile } from "../../../hooks/useProfile";
import { useToday } from "../../../hooks/useToday";
import { useRecordStore } from "../../../stores/recordStore";
import {
  formatDayAndMonth,
  formatMoney,
  formatNumber,
} from "../../../utils/format";

const ProfileSection = () => {
  const navigation = useNavigation();
  const profile = useProfile();
  const today = useToday();
  const isDiscreet = useIsDiscreet();
  const reasonCount = useRecordStore((state) => state.reasons.length);
  const dailySpend = getDailySpend(profile);

  return (
    <ListSection title="You">
      <ListRow
        icon="flag-outline"
        title="Goal"
        value={GOAL_LABELS[profile.goalType].title}
        onPress={() => navigation.navigate("Goal")}
      />
      <ListRow
        icon="sunny-outline"
        title="Start date"
        value={
          isDiscreet ? "Hidden" : formatDayAndMonth(profile.runStartDate, today)
        }
        onPress={() => navigation.navigate("StartDate")}
      />
      <ListRow
        icon="wallet-outline"
        title="Usual spend"
        value={
          dailySpend === null
            ? "Not set"
            : `${formatMoney(dailySpend, profile.currency)} a day`
        }
        onPress={() => navigation.navigate("UsualSpend")}
      />
      <ListRow
        icon="heart-outline"
        title="Reasons"
        value={reasonCount === 0 ? "None yet" : formatNumber(reasonCount)}
        onPress={() => navigation.navigate("Reasons")}
      />
      <ListRow
        icon="pulse"
        title="Craving history"
        onPress={() => navigation.navigate("Urges")}
      />
    </ListSection>
  );
};

export default ProfileSection;
