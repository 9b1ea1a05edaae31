import { StyleSheet } from "react-native";
import { spacing } from "../constants/theme";
import AppText from "./AppText";

const SectionLabel = ({ children }) => (
  <AppText variant="label" role="heading" style={styles.label}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm },
});

export default SectionLabel;
