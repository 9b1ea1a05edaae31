import { useNavigation } from "@react-navigation/native";
import {
  AppText,
  Button,
  Card,
  HorizonIllustration,
  ListRow,
  ListSection,
  Stack,
} from "../../../components";

/** What each insight offers. It shows no figures, because none would be the user's own. */
const InsightsPreview = () => {
  const navigation = useNavigation();
  return (
    <>
      <Card tone="primary">
        <HorizonIllustration icon="sparkles" />
        <Stack gap="xs">
          <AppText variant="stat" role="heading" align="center">
            See what your days add up to
          </AppText>
          <AppText align="center">
            Premium finds the patterns in what you log, right here on your
            phone.
          </AppText>
        </Stack>
        <Button
          label="See plans"
          onPress={() => navigation.navigate("Paywall")}
        />
      </Card>
      <ListSection footer="Everything you log now will count. Craving tools stay free.">
        <ListRow
          icon="calendar-outline"
          title="Weekly review"
          description="Wins, triggers and momentum against the week before."
        />
        <ListRow
          icon="pulse-outline"
          color="secondary"
          title="Craving patterns"
          description="When they gather, what sets them off and what helps."
        />
        <ListRow
          icon="happy-outline"
          title="Mood"
          description="Over time, by tag, and on free days against the days after drinking."
        />
        <ListRow
          icon="create-outline"
          color="tertiary"
          title="Writing"
          description="Entries, words, writing days and your most used tags."
        />
      </ListSection>
    </>
  );
};

export default InsightsPreview;
