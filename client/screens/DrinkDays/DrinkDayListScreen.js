import { StyleSheet } from "react-native";
import {
  Card,
  ContentList,
  DiscreetGate,
  EmptyState,
  IconButton,
  ListRow,
  ScreenFrame,
} from "../../components";
import { useDrinkDays } from "../../hooks/useDrinkDays";
import { useProfile } from "../../hooks/useProfile";
import { useToday } from "../../hooks/useToday";
import { openDrinkDaySheet } from "../../stores/drinkDaySheetStore";
import { formatRelativeDate } from "../../utils/format";

const describeDrinkDay = ({ date, resetStreak, note }, profile) => {
  const effect = resetStreak ? "Count reset" : "Logged";
  return [date < profile.runStartDate ? "Before your start date" : effect, note]
    .filter(Boolean)
    .join(" · ");
};

const DrinkDayListScreen = ({ navigation }) => {
  const drinkDays = useDrinkDays();
  const profile = useProfile();
  const today = useToday();

  const renderDrinkDay = ({ item: drinkDay }) => (
    <Card style={styles.card}>
      <ListRow
        icon={drinkDay.resetStreak ? "refresh" : "ellipse-outline"}
        color="tertiary"
        title={formatRelativeDate(drinkDay.date, today)}
        description={describeDrinkDay(drinkDay, profile)}
        onPress={() =>
          navigation.navigate("DrinkDayEditor", { drinkDayId: drinkDay.id })
        }
      />
    </Card>
  );

  return (
    <ScreenFrame
      title="Drinking days"
      actions={
        <IconButton
          icon="add"
          label="Add a drinking day"
          onPress={() => openDrinkDaySheet()}
        />
      }
    >
      <DiscreetGate>
        <ContentList
          data={drinkDays}
          renderItem={renderDrinkDay}
          ListEmptyComponent={
            <EmptyState
              icon="calendar-clear-outline"
              color="tertiary"
              title="No drinking days"
              message="If one comes, log it here without losing what you've built."
              actionLabel="Log a day"
              onAction={() => openDrinkDaySheet()}
            />
          }
        />
      </DiscreetGate>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0 },
});

export default DrinkDayListScreen;
