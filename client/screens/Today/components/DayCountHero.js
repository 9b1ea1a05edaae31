import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText, IconButton, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useToday } from "../../../hooks/useToday";
import {
  formatCount,
  formatDayAndMonth,
  formatNumber,
  formatWeekdayAndDate,
} from "../../../utils/format";

const describeRun = ({ profile, progress, today }) => {
  const { startDate, loggedDates, dayCount } = progress.currentRun;
  if (dayCount === 0) {
    return "Be kind to yourself tonight.";
  }
  const date = formatDayAndMonth(startDate, today);
  if (loggedDates.length > 0) {
    return `Since ${date} · ${formatCount(loggedDates.length, "drinking day")}`;
  }
  return profile.goalType === "cut_down"
    ? `Since ${date}`
    : `Alcohol-free since ${date}`;
};

const getHeadline = (dayCount, isDiscreet) => {
  if (isDiscreet) {
    return { caption: "Day", figure: "•••", label: "Day count hidden" };
  }
  if (dayCount === 0) {
    return {
      caption: "A fresh start",
      figure: "Tomorrow is Day 1",
      label: "Tomorrow is Day 1",
      isSentence: true,
    };
  }
  return {
    caption: "Day",
    figure: formatNumber(dayCount),
    label: `Day ${formatNumber(dayCount)}`,
  };
};

const DayCountHero = ({ profile, progress, isDiscreet }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { caption, figure, label, isSentence } = getHeadline(
    progress.dayCount,
    isDiscreet,
  );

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
          variant={isSentence ? "brand" : "display"}
          style={isSentence && styles.sentence}
        >
          {figure}
        </AppText>
      </View>
      <AppText style={styles.description}>
        {isDiscreet
          ? "Discreet mode is on"
          : describeRun({ profile, progress, today })}
      </AppText>
    </View>
  );
};

const SENTENCE_WIDTH = 250;

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingBottom: spacing.md },
  date: { flex: 1 },
  headline: {
    flexGrow: 1,
    paddingLeft: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  sentence: { maxWidth: SENTENCE_WIDTH },
  description: { paddingLeft: spacing.xs },
});

export default DayCountHero;
