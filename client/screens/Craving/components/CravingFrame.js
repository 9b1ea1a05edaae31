import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GradientFill, IconButton, Stack } from "../../../components";
import { colors, spacing } from "../../../constants/theme";
import StepIndicator from "./StepIndicator";

/** The background and header of every craving step. Without `step` it shows no progress. */
const CravingFrame = ({ step, onClose, children }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[
        styles.frame,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <GradientFill name="craving" />
      <Stack isRow style={styles.header}>
        <IconButton icon="close" label="Close" onPress={onClose} />
        {step && <StepIndicator step={step} />}
        <IconButton
          icon="call-outline"
          label="Support"
          onPress={() => navigation.navigate("Support")}
        />
      </Stack>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  header: {
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});

export default CravingFrame;
