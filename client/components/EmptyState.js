import { StyleSheet } from "react-native";
import { spacing } from "../constants/theme";
import AppText from "./AppText";
import Button from "./Button";
import HorizonIllustration from "./HorizonIllustration";
import Stack from "./Stack";

const EmptyState = ({ icon, color, title, message, actionLabel, onAction }) => (
  <Stack gap="lg" style={styles.container}>
    <HorizonIllustration icon={icon} color={color} />
    <Stack gap="xs">
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </Stack>
    {actionLabel && (
      <Button
        label={actionLabel}
        variant={color === "secondary" ? "secondary" : "primary"}
        onPress={onAction}
        style={styles.action}
      />
    )}
  </Stack>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  action: { alignSelf: "center", paddingHorizontal: spacing.xxl },
});

export default EmptyState;
