import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Card, Icon, IconTile, Stack } from "../../../components";
import { usePlanTimeLabel } from "../usePlanTimeLabel";

/** Returns `{ icon, label, text }` for each part of `plan` that is filled in. */
const listHighlights = ({
  drinkChoice,
  sayNoLines: [line],
  ifThen: [rule],
  menu,
  futureNote,
}) =>
  [
    { icon: "cafe-outline", label: "Your drink", text: drinkChoice },
    { icon: "restaurant-outline", label: "Menu", text: menu },
    line && {
      icon: "chatbubble-outline",
      label: "If someone offers",
      text: `“${line}”`,
    },
    rule && {
      icon: "git-branch-outline",
      label: `If ${rule.if}`,
      text: `then ${rule.then}`,
    },
    { icon: "mail-outline", label: "Note to future you", text: futureNote },
  ].filter((highlight) => highlight?.text);

const NextPlanCard = ({ plan }) => {
  const navigation = useNavigation();
  const timeLabel = usePlanTimeLabel(plan);
  const highlights = listHighlights(plan);

  return (
    <Card
      tone="tertiary"
      label={`${plan.title}, ${timeLabel}`}
      onPress={() => navigation.navigate("PlanDetail", { planId: plan.id })}
    >
      <Stack gap="xs">
        <Stack isRow>
          <AppText variant="label" color="primary" style={styles.timeLabel}>
            {timeLabel}
          </AppText>
          <Icon name="moon" color="primaryLight" />
        </Stack>
        <AppText variant="stat">{plan.title}</AppText>
      </Stack>
      {highlights.map(({ icon, label, text }) => (
        <Stack key={icon} isRow style={styles.highlight}>
          <IconTile name={icon} color="tertiary" />
          <Stack gap={null} isFlexible>
            <AppText variant="small" numberOfLines={2}>
              {label}
            </AppText>
            <AppText variant="bodyBold" numberOfLines={3}>
              {text}
            </AppText>
          </Stack>
        </Stack>
      ))}
      {highlights.length === 0 && (
        <AppText color="muted">
          Add a drink and a line for saying no, so they're ready when you need
          them.
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  timeLabel: { flex: 1 },
  highlight: { alignItems: "flex-start" },
});

export default NextPlanCard;
