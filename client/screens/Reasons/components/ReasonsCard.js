import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Card, ChevronIcon, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useRecordStore } from "../../../stores/recordStore";

const getContent = (reasons) => {
  if (reasons.length === 0) {
    return {
      routeName: "ReasonEditor",
      title: "Why are you doing this?",
      caption: "Write one reason, and see it when a craving comes.",
    };
  }
  return {
    routeName: "Reasons",
    title: reasons[0].text,
  };
};

/** Shows the first reason on Today, or an invitation to write one. */
const ReasonsCard = () => {
  const navigation = useNavigation();
  const reasons = useRecordStore((state) => state.reasons);
  const { routeName, title, caption } = getContent(reasons);

  return (
    <Card
      label={["Your reasons", title, caption].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate(routeName)}
      style={styles.card}
    >
      <Stack isRow style={styles.header}>
        <AppText variant="label">Your reasons</AppText>
        <ChevronIcon />
      </Stack>
      <AppText variant="heading" numberOfLines={3}>
        {title}
      </AppText>
      {caption && <AppText color="muted">{caption}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { justifyContent: "space-between" },
});

export default ReasonsCard;
