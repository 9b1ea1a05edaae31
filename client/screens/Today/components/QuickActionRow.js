import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Card, Icon, Stack } from "../../../components";
import { sizes, spacing } from "../../../constants/theme";
import { useNewJournalEntry } from "../../../hooks/useNewJournalEntry";
import { openDrinkDaySheet } from "../../../stores/drinkDaySheetStore";

const QuickActionRow = () => {
  const navigation = useNavigation();
  const openNewJournalEntry = useNewJournalEntry();
  const actions = [
    {
      label: "Log a craving",
      icon: "pulse",
      color: "secondary",
      onPress: () => navigation.navigate("Craving", { step: "reason" }),
    },
    {
      label: "Write",
      icon: "create-outline",
      color: "primary",
      onPress: () => openNewJournalEntry(),
    },
    {
      label: "I drank",
      icon: "calendar-clear-outline",
      color: "tertiary",
      onPress: () => openDrinkDaySheet(),
    },
  ];

  return (
    <Stack isRow gap="sm" style={styles.row}>
      {actions.map(({ label, icon, color, onPress }) => (
        <Card key={label} label={label} onPress={onPress} style={styles.action}>
          <Icon name={icon} color={color} size={sizes.iconLarge} />
          <AppText variant="smallBold" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs / 2,
    paddingHorizontal: spacing.xs / 2,
    paddingVertical: spacing.md,
  },
});

export default QuickActionRow;
