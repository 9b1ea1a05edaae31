import { useWatch } from "react-hook-form";
import {
  AppText,
  Card,
  CountStat,
  EditorScreen,
  FormDateField,
  Stack,
  Stat,
} from "../../components";
import { getProgress } from "../../domain/progress";
import {
  createStartDateFormSchema,
  EARLIEST_START_DATE,
} from "../../domain/startDate";
import { useDrinkDays } from "../../hooks/useDrinkDays";
import { useProfile } from "../../hooks/useProfile";
import { useSaveForm } from "../../hooks/useSaveForm";
import { useToday } from "../../hooks/useToday";
import { updateProfile } from "../../stores/profile";
import { formatNumber } from "../../utils/format";
import DiscreetDateCover from "./components/DiscreetDateCover";

const StartDateScreen = ({ navigation }) => {
  const profile = useProfile();
  const drinkDays = useDrinkDays();
  const today = useToday();
  const editor = useSaveForm({
    schema: createStartDateFormSchema(today),
    defaultValues: { runStartDate: profile.runStartDate },
    onSave: async (values) => {
      await updateProfile(values);
      navigation.goBack();
    },
  });
  const { control } = editor.form;
  const runStartDate = useWatch({ control, name: "runStartDate" });
  const { dayCount, freeDayCount } = getProgress({
    profile: { ...profile, runStartDate },
    drinkDays,
    today,
  });

  return (
    <EditorScreen title="Start date" editor={editor}>
      <AppText color="muted">
        Your very first Day 1. Change it only to correct it. After a drinking
        day, use “I drank” on Today, which keeps your history.
      </AppText>
      <DiscreetDateCover>
        <FormDateField
          control={control}
          name="runStartDate"
          label="Date"
          minDate={EARLIEST_START_DATE}
          maxDate={today}
        />
        {runStartDate <= today && (
          <Card tone="primary">
            <AppText variant="label" color="primary">
              With this date
            </AppText>
            <Stack isRow isWrapping>
              <Stat value={`Day ${formatNumber(dayCount)}`} label="today" />
              <CountStat
                count={freeDayCount}
                singular="free day in all"
                plural="free days in all"
              />
            </Stack>
          </Card>
        )}
      </DiscreetDateCover>
    </EditorScreen>
  );
};

export default StartDateScreen;
