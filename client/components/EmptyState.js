import { StyleSheet } from "react-native";
import { spacing } from "../constants/theme";
import Button from "./Button";
import PageIntro from "./PageIntro";

const EmptyState = ({
  icon,
  color = "primary",
  title,
  message,
  actionLabel,
  onAction,
}) => (
  <PageIntro
    icon={icon}
    color={color}
    title={title}
    message={message}
    style={styles.container}
  >
    {actionLabel && (
      <Button
        label={actionLabel}
        variant={color === "secondary" ? "secondary" : "primary"}
        onPress={onAction}
        style={styles.action}
      />
    )}
  </PageIntro>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: spacing.xl,
  },
  action: { alignSelf: "center", paddingHorizontal: spacing.xxl },
});

export default EmptyState;
