import { StyleSheet } from "react-native";
import { AppText, HorizonIllustration, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";

const SyncIntro = ({ icon, color = "secondary", title, message }) => (
  <Stack style={styles.intro}>
    <HorizonIllustration icon={icon} color={color} />
    <Stack gap="xs">
      <AppText variant="stat" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </Stack>
  </Stack>
);

const styles = StyleSheet.create({
  intro: { padding: spacing.sm },
});

export default SyncIntro;
