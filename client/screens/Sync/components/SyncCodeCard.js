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

/** Groups wrap in pairs, so that large text gives even rows. */
const PAIR_START_INDEXES = [0, 2, 4, 6];

/** Makes a screen reader spell each group instead of pronouncing it. */
const spellGroups = (groups) =>
  groups.map((group) => [...group].join(" ")).join(", ");

const CodeGroup = ({ text, isVisible }) => (
  <AppText
    variant="heading"
    color={isVisible ? "secondaryLight" : "muted"}
    align="center"
    style={styles.group}
  >
    {isVisible ? text : HIDDEN_GROUP}
  </AppText>
);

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
          {PAIR_START_INDEXES.map((index) => (
            <View key={index} style={styles.pair}>
              <CodeGroup text={groups[index]} isVisible={isVisible} />
              <CodeGroup text={groups[index + 1]} isVisible={isVisible} />
            </View>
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
    rowGap: spacing.sm,
    paddingVertical: spacing.lg,
    backgroundColor: colors.page,
    borderRadius: radii.input,
  },
  pair: { flexDirection: "row", flexGrow: 1, minWidth: "50%" },
  group: { flexGrow: 1, paddingHorizontal: spacing.xs },
  action: { flexGrow: 1 },
});

export default SyncCodeCard;
