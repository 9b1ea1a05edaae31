import { StyleSheet } from "react-native";
import { spacing } from "../constants/theme";
import AppText from "./AppText";
import HorizonIllustration from "./HorizonIllustration";
import Stack from "./Stack";

/** An illustration above a centred `title` and `message`. `children` follow the message. */
const PageIntro = ({
  icon,
  color = "secondary",
  title,
  message,
  style,
  children,
}) => (
  <Stack gap="lg" style={[styles.intro, style]}>
    <HorizonIllustration icon={icon} color={color} />
    <Stack gap="xs">
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </Stack>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

export default PageIntro;
