import { StyleSheet } from "react-native";
import { AppText, ChevronIcon, PressableBox } from "../../../components";
import { spacing } from "../../../constants/theme";

const TimelineLink = ({ label, color = "muted", onPress }) => (
  <PressableBox label={label} onPress={onPress} style={styles.link}>
    <AppText
      variant={color === "muted" ? "small" : "smallBold"}
      color={color}
      style={styles.label}
    >
      {label}
    </AppText>
    <ChevronIcon color={color} />
  </PressableBox>
);

const styles = StyleSheet.create({
  link: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs / 2,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});

export default TimelineLink;
