import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  ChevronIcon,
  IconTile,
  Stack,
} from "../../../components";
import {
  colors,
  getTint,
  radii,
  sizes,
  spacing,
} from "../../../constants/theme";
import { isEntitlementUnconfirmed } from "../../../domain/entitlement";
import { useEntitlementStore } from "../../../stores/entitlementStore";
import { describeEntitlement } from "../describeEntitlement";

const getBannerContent = ({ isPremium, entitlement }) => {
  if (isPremium) {
    return { description: describeEntitlement(entitlement) };
  }
  return isEntitlementUnconfirmed(entitlement)
    ? {
        description: "Paused for now",
        actionLabel: "Restore",
      }
    : { description: "Upgrade or restore", actionLabel: "See plans" };
};

const PremiumBanner = () => {
  const navigation = useNavigation();
  const { description, actionLabel } = getBannerContent(useEntitlementStore());

  return (
    <Card
      tone="secondary"
      label={["Morrow Premium", description, actionLabel]
        .filter(Boolean)
        .join(", ")}
      onPress={() => navigation.navigate("Paywall")}
      style={styles.card}
    >
      <IconTile name="sparkles" />
      <Stack isRow isWrapping isFlexible gap="sm">
        <View style={styles.text}>
          <AppText variant="bodyBold">Morrow Premium</AppText>
          <AppText variant="small" color="body">
            {description}
          </AppText>
        </View>
        {actionLabel && (
          <View style={styles.action}>
            <AppText variant="smallBold" color="primary">
              {actionLabel}
            </AppText>
          </View>
        )}
      </Stack>
      {!actionLabel && <ChevronIcon />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flexGrow: 1, flexShrink: 1 },
  action: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.outline,
    borderColor: colors.primaryDeep,
    backgroundColor: getTint("primary"),
  },
});

export default PremiumBanner;
