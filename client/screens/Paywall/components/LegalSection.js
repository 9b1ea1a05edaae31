import { StyleSheet } from "react-native";
import { AppText, PressableBox, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";

const LINKED_ROUTES = ["Terms", "Privacy"];

/** The links align to the start, clear of the breathing shortcut. `children` follow them in the same row. */
const LegalSection = ({ onOpenRoute, children }) => (
  <Stack gap={null} style={styles.section}>
    <AppText variant="small">
      Craving tools are free and always will be.{"\n"}
      Subscriptions renew until you cancel.
    </AppText>
    <Stack isRow isWrapping gap={null} style={styles.links}>
      {LINKED_ROUTES.map((name) => (
        <PressableBox
          key={name}
          role="link"
          label={name}
          onPress={() => onOpenRoute(name)}
          style={styles.link}
        >
          <AppText variant="small" style={styles.linkText}>
            {name}
          </AppText>
        </PressableBox>
      ))}
      {children && <Stack style={styles.trailing}>{children}</Stack>}
    </Stack>
  </Stack>
);

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.xs },
  links: { columnGap: spacing.md },
  link: { justifyContent: "center" },
  linkText: { textDecorationLine: "underline" },
  trailing: { marginLeft: "auto" },
});

export default LegalSection;
