import { StyleSheet, View } from "react-native";
import { spacing } from "../constants/theme";
import AppText from "./AppText";

/** A figure above its label, read as one phrase. It grows to share a wrapping row. */
const Stat = ({
  value,
  label,
  color,
  accessibilityLabel = `${value} ${label}`,
}) => (
  <View
    accessible
    role="group"
    aria-label={accessibilityLabel}
    style={styles.stat}
  >
    <AppText variant="stat" color={color}>
      {value}
    </AppText>
    <AppText variant="small">{label}</AppText>
  </View>
);

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1, paddingRight: spacing.sm },
});

export default Stat;
