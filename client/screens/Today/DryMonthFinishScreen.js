import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  DiscreetGate,
  IconButton,
  Stack,
  Stat,
  SunriseScreen,
} from "../../components";
import { spacing } from "../../constants/theme";
import { getDryMonthProgress } from "../../domain/goals";
import { getDailySpend } from "../../domain/progress";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useProfile } from "../../hooks/useProfile";
import { useProgress } from "../../hooks/useProgress";
import { useToday } from "../../hooks/useToday";
import { updateProfile } from "../../stores/profile";
import { formatMoney, formatNumber } from "../../utils/format";

const DryMonthSummary = () => {
  const navigation = useNavigation();
  const profile = useProfile();
  const progress = useProgress();
  const today = useToday();
  // Read once, because choosing the next goal changes the profile while this screen closes.
  const [{ dryDayCount, totalDayCount }] = useState(() =>
    getDryMonthProgress({ profile, progress, today }),
  );
  const dailySpend = getDailySpend(profile);

  const [handleCarryOn] = useAsyncAction(async () => {
    await updateProfile({ goalType: "quit", goalStartDate: null });
    navigation.goBack();
  });

  return (
    <SunriseScreen
      sunElevation={0.8}
      hero={
        <Stack gap="xs" style={styles.hero}>
          <IconButton
            icon="close"
            label="Close"
            onPress={() => navigation.goBack()}
          />
          <AppText variant="label" color="primaryLight" style={styles.label}>
            Dry month complete
          </AppText>
          <AppText variant="brand" role="heading">
            {dryDayCount} of {totalDayCount} dry
          </AppText>
        </Stack>
      }
    >
      <AppText variant="heading">
        {dryDayCount === totalDayCount
          ? "Every single day. You did that."
          : "Each of those days was your choice, and they all count."}
      </AppText>
      {dailySpend !== null && (
        <Card>
          <Stack isRow isWrapping>
            <Stat
              color="primary"
              value={formatMoney(dryDayCount * dailySpend, profile.currency)}
              label="kept in the month"
            />
            <Stat
              value={formatNumber(dryDayCount * profile.unitsPerDay)}
              label="units skipped"
            />
          </Stack>
        </Card>
      )}
      <AppText color="muted">
        Whatever you choose next, your days and badges come with you.
      </AppText>
      <Button label="Carry on alcohol-free" onPress={handleCarryOn} />
      <Button
        variant="outline"
        label="Cut down instead"
        onPress={() => navigation.replace("Goal", { goalType: "cut_down" })}
      />
      <Button
        variant="text"
        label="Start another dry month"
        onPress={() => navigation.replace("Goal", { dryMonthStartDate: today })}
      />
    </SunriseScreen>
  );
};

const DryMonthFinishScreen = () => (
  <DiscreetGate screenTitle="Dry month">
    <DryMonthSummary />
  </DiscreetGate>
);

const styles = StyleSheet.create({
  hero: { paddingBottom: 5 * spacing.xxl },
  label: { marginTop: spacing.md },
});

export default DryMonthFinishScreen;
