import { StyleSheet } from "react-native";
import { AppText, Card, ChevronIcon, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";

/** A pressable figure that shares a wrapping row with another, and takes a row of its own if it is long. */
const StatTile = ({ value, label, note, tone, onPress }) => (
  <Card
    tone={tone}
    label={[`${value} ${label}`, note].filter(Boolean).join(", ")}
    onPress={onPress}
    style={styles.tile}
  >
    <AppText variant="stat" color={tone}>
      {value}
    </AppText>
    <Stack isRow gap="xs">
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
      <ChevronIcon />
    </Stack>
    {note && <AppText variant="small">{note}</AppText>}
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "47%",
    gap: 0,
    paddingRight: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});

export default StatTile;
