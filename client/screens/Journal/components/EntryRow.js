import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card, SectionLabel, Stack } from "../../../components";
import { MOODS } from "../../../constants/moods";
import { colors, radii, spacing } from "../../../constants/theme";
import { getExcerpt } from "../../../domain/journal";
import { formatMonth, formatRelativeDate } from "../../../utils/format";
import MoodFace from "./MoodFace";

const EXCERPT_LINE_COUNT = 3;
const VISIBLE_TAG_COUNT = 4;

const listTagLabels = (tags) =>
  tags.length > VISIBLE_TAG_COUNT
    ? [
        ...tags.slice(0, VISIBLE_TAG_COUNT),
        `+${tags.length - VISIBLE_TAG_COUNT}`,
      ]
    : tags;

const EntryRow = ({ entry, today, searchText, hasMonthLabel }) => {
  const navigation = useNavigation();
  const title = formatRelativeDate(entry.date, today);
  const moodText = `Feeling ${MOODS[entry.mood].label.toLowerCase()}`;
  const excerpt = getExcerpt(entry.text, searchText);

  return (
    <Stack>
      {hasMonthLabel && (
        <SectionLabel>{formatMonth(entry.date, today)}</SectionLabel>
      )}
      <Card
        label={[title, moodText, excerpt, ...entry.tags]
          .filter(Boolean)
          .join(", ")}
        onPress={() =>
          navigation.navigate("JournalEditor", { entryId: entry.id })
        }
        style={styles.card}
      >
        <MoodFace mood={entry.mood} />
        <Stack gap={null} isFlexible>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText
            color={excerpt ? "body" : "muted"}
            numberOfLines={EXCERPT_LINE_COUNT}
          >
            {excerpt || moodText}
          </AppText>
          {entry.tags.length > 0 && (
            <Stack isRow isWrapping gap="xs" style={styles.tags}>
              {listTagLabels(entry.tags).map((label, index) => (
                <View key={index} style={styles.tag}>
                  <AppText variant="small" color="body" numberOfLines={1}>
                    {label}
                  </AppText>
                </View>
              ))}
            </Stack>
          )}
        </Stack>
      </Card>
    </Stack>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start" },
  tags: { marginTop: spacing.sm },
  tag: {
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.track,
    borderRadius: radii.pill,
  },
});

export default memo(EntryRow);
