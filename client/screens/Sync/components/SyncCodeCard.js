import { setStringAsync } from "expo-clipboard";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  Card,
  SectionLabel,
  Stack,
} from "../../../components";
import { colors, radii, spacing } from "../../../constants/theme";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { showToast } from "../../../utils/toast";

const HIDDEN_GROUP = "••••";

/** Makes a screen reader spell each group instead of pronouncing it. */
const spellGroups = (groups) =>
  groups.map((group) => [...group].join(" ")).join(", ");

const SyncCodeCard = ({ code, isVisible, onChangeVisibility }) => {
  const groups = code.split("-");
  const [handleCopy] = useAsyncAction(async () => {
    await setStringAsync(code);
    showToast("Sync code copied");
  }, "The code couldn't be copied. Write it down instead.");

  return (
    <Stack>
      <SectionLabel>Your sync code</SectionLabel>
      <Card>
        <View
          accessible
          role="group"
          aria-label={`Sync code: ${isVisible ? spellGroups(groups) : "hidden"}`}
          style={styles.code}
        >
          {groups.map((group, index) => (
            <AppText
              key={index}
              variant="heading"
              color={isVisible ? "secondaryLight" : "muted"}
              align="center"
              style={styles.group}
            >
              {isVisible ? group : HIDDEN_GROUP}
            </AppText>
          ))}
        </View>
        <Stack isRow isWrapping gap="sm">
          <Button
            variant="outline"
            icon={isVisible ? "eye-off-outline" : "eye-outline"}
            label={isVisible ? "Hide" : "Show"}
            accessibilityLabel={isVisible ? "Hide code" : "Show code"}
            isCompact
            style={styles.action}
            onPress={() => onChangeVisibility(!isVisible)}
          />
          <Button
            variant="outline"
            icon="copy-outline"
            label="Copy"
            accessibilityLabel="Copy code"
            isCompact
            style={styles.action}
            onPress={handleCopy}
          />
        </Stack>
        <AppText variant="small">
          <AppText variant="smallBold">A lost code can't be recovered.</AppText>{" "}
          Keep it somewhere private: anyone who has it can read your journal. To
          add a phone, choose “I already use Morrow” there and enter it.
        </AppText>
      </Card>
    </Stack>
  );
};

const styles = StyleSheet.create({
  code: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    rowGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    backgroundColor: colors.page,
    borderRadius: radii.input,
  },
  group: { minWidth: "25%", paddingHorizontal: spacing.xs },
  action: { flexGrow: 1 },
});

export default SyncCodeCard;
