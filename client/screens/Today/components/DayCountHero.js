import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText, IconButton, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useToday } from "../../../hooks/useToday";
import { formatNumber, formatWeekdayAndDate } from "../../../utils/format";

/** From here the figure is wide enough to reach the sun on a narrow phone. */
const WIDE_DAY_COUNT = 1000;

const getHeadline = (dayCount, isDiscreet) => {
  if (isDiscreet) {
    return {
      caption: "Day",
      figure: "•••",
      variant: "display",
      label: "Day count hidden",
    };
  }
  if (dayCount === 0) {
    return {
      caption: "A fresh start",
      figure: "Tomorrow is Day 1",
      label: "Tomorrow is Day 1",
      variant: "brand",
    };
  }
  return {
    caption: "Day",
    figure: formatNumber(dayCount),
    variant: dayCount < WIDE_DAY_COUNT ? "display" : "displaySmall",
    label: `Day ${formatNumber(dayCount)}`,
  };
};

const DayCountHero = ({ dayCount, isDiscreet }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { caption, figure, label, variant } = getHeadline(dayCount, isDiscreet);

  return (
    <View style={styles.hero}>
      <Stack isRow>
        <AppText variant="label" color="body" style={styles.date}>
          {formatWeekdayAndDate(today, today)}
        </AppText>
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      </Stack>
      <View
        accessible
        role="heading"
        aria-label={label}
        style={styles.headline}
      >
        <AppText variant="heading" color="primaryLight">
          {caption}
        </AppText>
        <AppText
          variant={variant}
          style={variant === "brand" && styles.sentence}
        >
          {figure}
        </AppText>
      </View>
    </View>
  );
};

const SENTENCE_WIDTH = 250;

const styles = StyleSheet.create({
  hero: { paddingBottom: spacing.xxl },
  date: { flex: 1 },
  headline: {
    paddingLeft: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  sentence: { maxWidth: SENTENCE_WIDTH },
});

export default DayCountHero;
