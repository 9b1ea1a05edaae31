import { StyleSheet } from "react-native";
import { AppText, HorizonIllustration, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";

const PageIntro = ({ icon, color = "secondary", title, message }) => (
  <Stack gap="lg" style={styles.intro}>
    <HorizonIllustration icon={icon} color={color} />
    <Stack gap="xs">
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </Stack>
  </Stack>
);

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

export default PageIntro;
