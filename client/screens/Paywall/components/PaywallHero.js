import { StyleSheet } from "react-native";
import { AppText, IconButton, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";
import RestoreButton from "./RestoreButton";

const PaywallHero = ({ isPremium, onClose }) => (
  <Stack gap="sm" style={styles.hero}>
    <Stack isRow style={styles.actions}>
      <IconButton icon="close" label="Close" onPress={onClose} />
      {!isPremium && <RestoreButton />}
    </Stack>
    <Stack gap="xs" style={styles.heading}>
      <AppText variant="label" color="primaryLight">
        Morrow Premium
      </AppText>
      <AppText variant="title" role="heading">
        {isPremium
          ? "Premium is on.\nThank you."
          : "See what your\ndays add up to"}
      </AppText>
    </Stack>
  </Stack>
);

const styles = StyleSheet.create({
  hero: { paddingBottom: 3 * spacing.xxl },
  actions: { justifyContent: "space-between" },
  heading: { paddingHorizontal: spacing.xs },
});

export default PaywallHero;
