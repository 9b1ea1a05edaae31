import { StyleSheet } from "react-native";
import { AppText, Button, Card, Sheet, Stack } from "../../../components";
import { filterDrinkDaysByDate } from "../../../domain/dayStatuses";
import { useDeleteWithUndo } from "../../../hooks/useDeleteWithUndo";
import { useDrinkDays } from "../../../hooks/useDrinkDays";
import { useProfile } from "../../../hooks/useProfile";
import { useToday } from "../../../hooks/useToday";
import { formatRelativeDate } from "../../../utils/format";

/** Lists the DrinkDay records of `date`. Two devices can each have logged one. */
const DrinkDateSheet = ({ date, onEdit, onClose }) => {
  const today = useToday();
  const profile = useProfile();
  const drinkDays = useDrinkDays();

  const deleteWithUndo = useDeleteWithUndo("DrinkDay", onClose);

  const renderDrinkDay = (drinkDay) => (
    <Card key={drinkDay.id} tone="tertiary">
      <Stack gap="xs">
        <AppText variant="label" color="tertiary">
          Drinking day
        </AppText>
        <AppText variant="heading">
          {drinkDay.resetStreak
            ? "Your count was reset"
            : "Your count carried on"}
        </AppText>
        {Boolean(drinkDay.note) && <AppText>{drinkDay.note}</AppText>}
      </Stack>
      <Stack isRow isWrapping gap="sm">
        <Button
          variant="outline"
          color="danger"
          icon="trash-outline"
          label="Remove"
          onPress={() => deleteWithUndo(drinkDay)}
          style={styles.action}
        />
        <Button
          variant="outline"
          icon="create-outline"
          label="Edit"
          onPress={() => onEdit(drinkDay.id)}
          style={styles.action}
        />
      </Stack>
    </Card>
  );

  return (
    <Sheet title={formatRelativeDate(date, today)} onClose={onClose}>
      {filterDrinkDaysByDate({ profile, drinkDays, date, today }).map(
        renderDrinkDay,
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: "45%" },
});

export default DrinkDateSheet;
