import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  NoticeCard,
  ScrollContent,
  Stack,
} from "../../../components";
import { spacing } from "../../../constants/theme";
import { getTagsError } from "../../../domain/schemas";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useQuery } from "../../../hooks/useQuery";
import { openDrinkDaySheet } from "../../../stores/drinkDaySheetStore";
import { loadRodeOutCount, saveUrge } from "../../../stores/urges";
import { formatNumber } from "../../../utils/format";
import { showErrorToast, showToast } from "../../../utils/toast";
import StepFooter from "./StepFooter";
import StepHeading from "./StepHeading";
import UrgeQuestions from "./UrgeQuestions";

const DoneStep = ({ urge, hasReasons, onAnswer, onRestart }) => {
  const navigation = useNavigation();
  const { data: earlierCount } = useQuery(loadRodeOutCount, urge.id);

  const [saveOutcome] = useAsyncAction(async (outcome, onSaved) => {
    const triggersError = getTagsError(urge.triggers);
    if (triggersError) {
      showErrorToast(`Check what set it off. ${triggersError}`);
      return;
    }
    await saveUrge({ ...urge, outcome });
    onSaved();
  });

  const handleSave = () =>
    saveOutcome("rode_out", () => {
      navigation.goBack();
      showToast("Saved to your craving history.");
    });

  const handleDrank = () =>
    saveOutcome("drank", () => {
      navigation.goBack();
      openDrinkDaySheet();
    });

  const handleWriteReason = () =>
    saveOutcome("rode_out", () => navigation.replace("ReasonEditor"));

  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        <Stack gap={null} style={styles.heading}>
          <StepHeading title="You rode it out" />
          <AppText color="muted" align="center">
            The urge passed.
            {earlierCount > 0 &&
              ` That makes ${formatNumber(earlierCount + 1)} so far.`}
          </AppText>
        </Stack>
        <UrgeQuestions answers={urge} onChange={onAnswer} />
        {!hasReasons && (
          <NoticeCard
            icon="heart"
            title="Leave yourself a reason"
            message="Next time, Morrow will show you your own words first."
          >
            <Button
              isCompact
              variant="tonal"
              color="secondary"
              label="Write a reason"
              onPress={handleWriteReason}
            />
          </NoticeCard>
        )}
      </ScrollContent>
      <StepFooter>
        <Button variant="secondary" label="Save" onPress={handleSave} />
        <Stack isRow isWrapping gap={null} style={styles.alternatives}>
          <Button
            variant="text"
            color="muted"
            label="Still craving"
            onPress={onRestart}
          />
          <Button
            variant="text"
            color="muted"
            label="I drank"
            onPress={handleDrank}
          />
        </Stack>
      </StepFooter>
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  heading: { marginBottom: spacing.sm },
  alternatives: { justifyContent: "space-evenly", marginTop: spacing.xs },
});

export default DoneStep;
