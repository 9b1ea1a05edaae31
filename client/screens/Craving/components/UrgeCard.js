import { StyleSheet } from "react-native";
import { AppText, Card, IconTile, Stack } from "../../../components";
import { HELPED_LABELS, OUTCOME_LABELS } from "../../../constants/urges";
import { getLocalDate } from "../../../domain/dates";
import { formatInstantTime, formatRelativeDate } from "../../../utils/format";

const OUTCOME_ICONS = {
  rode_out: { name: "checkmark", color: "secondary" },
  drank: { name: "ellipse-outline", color: "tertiary" },
  abandoned: { name: "remove", color: "muted" },
};

const listDetails = ({ triggers, helped }) =>
  [
    ["Set off by", triggers],
    ["What helped", helped.map((type) => HELPED_LABELS[type])],
  ]
    .filter(([, items]) => items.length > 0)
    .map(([name, items]) => ({ name, text: items.join(", ") }));

const UrgeCard = ({ urge, today, onPress }) => {
  const outcome = OUTCOME_LABELS[urge.outcome];
  const date = formatRelativeDate(getLocalDate(urge.startedAt), today);
  const time = formatInstantTime(urge.startedAt);
  const details = listDetails(urge);
  const label = [
    outcome,
    `${date} at ${time}`,
    urge.intensity && `Strength ${urge.intensity} of 10`,
    ...details.map(({ name, text }) => `${name}: ${text}`),
  ]
    .filter(Boolean)
    .join(". ");

  return (
    <Card label={label} onPress={onPress}>
      <Stack isRow>
        <IconTile {...OUTCOME_ICONS[urge.outcome]} />
        <Stack gap={null} isFlexible>
          <AppText variant="bodyBold">{outcome}</AppText>
          <AppText variant="small">
            {date} · {time}
          </AppText>
        </Stack>
        {urge.intensity !== null && (
          <Stack isRow gap={null} style={styles.intensity}>
            <AppText variant="stat">{urge.intensity}</AppText>
            <AppText variant="small">/10</AppText>
          </Stack>
        )}
      </Stack>
      {details.length > 0 && (
        <Stack gap="xs">
          {details.map(({ name, text }) => (
            <AppText key={name} variant="small" numberOfLines={2}>
              {name}:{" "}
              <AppText variant="small" color="body">
                {text}
              </AppText>
            </AppText>
          ))}
        </Stack>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  intensity: { alignItems: "baseline" },
});

export default UrgeCard;
