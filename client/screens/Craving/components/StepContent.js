import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../../constants/theme";

/** Centres a step between the header and the footer, and scrolls if it is taller. */
const StepContent = ({ children }) => (
  <ScrollView
    indicatorStyle="white"
    alwaysBounceVertical={false}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
});

export default StepContent;
