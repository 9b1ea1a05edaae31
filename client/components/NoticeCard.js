import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Card from "./Card";
import IconTile from "./IconTile";
import Stack from "./Stack";

/** An explanation with an icon. `color` is a `Card` tone or "danger", and `children` are its buttons. */
const NoticeCard = ({
  icon,
  color = "secondary",
  title,
  message,
  children,
}) => (
  <Card tone={color === "danger" ? undefined : color}>
    <Stack isRow style={styles.content}>
      <IconTile name={icon} color={color} />
      <Stack gap="xs" isFlexible>
        <AppText variant="bodyBold">{title}</AppText>
        {message && (
          <AppText variant="small" color="body">
            {message}
          </AppText>
        )}
      </Stack>
    </Stack>
    {children && (
      <Stack isRow isWrapping gap="sm" style={styles.actions}>
        {children}
      </Stack>
    )}
  </Card>
);

const styles = StyleSheet.create({
  content: { alignItems: "flex-start" },
  actions: { justifyContent: "flex-end" },
});

export default NoticeCard;
