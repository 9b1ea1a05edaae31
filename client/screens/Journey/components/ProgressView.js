import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ListRow, ListSection, ScrollContent } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useIsDiscreet } from "../../../hooks/useIsDiscreet";
import { useProgress } from "../../../hooks/useProgress";
import GoalCard from "../../Today/components/GoalCard";
import BadgeGrid from "./BadgeGrid";
import MoneySavedTile from "./MoneySavedTile";
import RunTile from "./RunTile";
import YearDotsCard from "./YearDotsCard";

const ProgressView = () => {
  const navigation = useNavigation();
  const isDiscreet = useIsDiscreet();
  const progress = useProgress();

  return (
    <ScrollContent>
      {/* Discreet mode hides the goal on Today. */}
      {isDiscreet && <GoalCard progress={progress} />}
      <YearDotsCard progress={progress} />
      <View style={styles.tiles}>
        <MoneySavedTile progress={progress} />
        <RunTile progress={progress} />
      </View>
      <BadgeGrid progress={progress} />
      <ListSection title="History">
        <ListRow
          icon="pulse-outline"
          color="secondary"
          title="Craving history"
          description="When they came, and what helped"
          onPress={() => navigation.navigate("Urges")}
        />
        <ListRow
          icon="calendar-clear-outline"
          color="tertiary"
          title="Drinking days"
          description="Look back, edit or remove"
          onPress={() => navigation.navigate("DrinkDays")}
        />
      </ListSection>
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});

export default ProgressView;
