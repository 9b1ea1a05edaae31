import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  FieldError,
  IconTile,
  Stack,
} from "../../components";
import { radii, spacing } from "../../constants/theme";
import { unlockApp, useLockStore } from "../../stores/lockStore";
import BrandScreen from "./components/BrandScreen";
import { FAILURE_MESSAGES } from "./lockMessages";

/** Long enough for a breathing link that opened the app to arrive before the prompt does. */
const AUTOMATIC_PROMPT_DELAY_MS = 500;

const LockScreen = ({ navigation }) => {
  const isFocused = useIsFocused();
  const canPrompt = useLockStore(
    (state) => state.isPromptDue && state.isActive,
  );
  const failedOutcome = useLockStore((state) => state.failedOutcome);

  useEffect(() => {
    if (!canPrompt || !isFocused) {
      return undefined;
    }
    const timeoutId = setTimeout(unlockApp, AUTOMATIC_PROMPT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [canPrompt, isFocused]);

  return (
    <BrandScreen>
      <Card style={styles.card}>
        <Stack isRow>
          <IconTile name="lock-closed" color="secondary" />
          <Stack gap={null} isFlexible>
            <AppText variant="heading" role="heading">
              Morrow is locked
            </AppText>
            <AppText variant="small">Only you can open it.</AppText>
          </Stack>
        </Stack>
        <FieldError message={FAILURE_MESSAGES[failedOutcome]} />
        <Button label="Unlock" icon="lock-open-outline" onPress={unlockApp} />
      </Card>
      <Button
        variant="text"
        label="Support and safety"
        onPress={() => navigation.navigate("Support")}
      />
    </BrandScreen>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    marginTop: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
});

export default LockScreen;
