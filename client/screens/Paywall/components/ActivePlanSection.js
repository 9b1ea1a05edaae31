import { Linking, Platform } from "react-native";
import { Button, Icon, ListRow, ListSection } from "../../../components";
import { sizes } from "../../../constants/theme";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useEntitlementStore } from "../../../stores/entitlementStore";
import { describeEntitlement } from "../describeEntitlement";

const SUBSCRIPTIONS_URL = Platform.select({
  ios: "https://apps.apple.com/account/subscriptions",
  default: "https://play.google.com/store/account/subscriptions",
});

const ActivePlanSection = ({ onClose }) => {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const isSubscription = entitlement.kind === "subscription";
  const [handleManage] = useAsyncAction(
    () => Linking.openURL(SUBSCRIPTIONS_URL),
    "The store didn't open. You'll find subscriptions in your store account.",
  );

  return (
    <>
      <ListSection>
        <ListRow
          icon="checkmark-circle"
          title={isSubscription ? "Premium subscription" : "Lifetime Premium"}
          description={describeEntitlement(entitlement)}
        />
        {isSubscription && (
          <ListRow
            role="link"
            icon="card-outline"
            title="Manage or cancel"
            trailing={
              <Icon name="open-outline" color="muted" size={sizes.iconSmall} />
            }
            onPress={handleManage}
          />
        )}
      </ListSection>
      <Button label="Done" onPress={onClose} />
    </>
  );
};

export default ActivePlanSection;
