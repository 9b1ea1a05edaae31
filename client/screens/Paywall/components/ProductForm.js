import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import {
  AppText,
  Button,
  FieldError,
  OptionCard,
  Stack,
} from "../../../components";
import {
  purchaseProduct,
  usePurchaseStore,
} from "../../../stores/purchaseStore";

const PRODUCT_LABELS = {
  yearly: { title: "Yearly", description: "Billed once a year" },
  monthly: { title: "Monthly", description: "Billed every month" },
  lifetime: { title: "Lifetime", description: "Pay once" },
};

const STATUS_MESSAGES = {
  cancelled: "Purchase cancelled. You haven't been charged.",
  notPremium:
    "The store hasn't approved this yet. Premium starts when it does.",
};

const ERROR_MESSAGES = {
  offline: "Connect to complete purchase",
  refused:
    "The store declined the payment. Check your payment method and try again.",
  unavailable: "The store isn't available right now.",
  failed: "The purchase didn't finish. If you were charged, tap Restore.",
};

const ProductForm = ({ products }) => {
  const [selectedId, setSelectedId] = useState(products[0].id);
  const [outcome, setOutcome] = useState(null);
  const pendingRequest = usePurchaseStore((state) => state.pendingRequest);

  const handlePurchase = async () => {
    setOutcome(null);
    const nextOutcome = await purchaseProduct(selectedId);
    setOutcome(nextOutcome);
    // FieldError announces the error messages.
    const announcement =
      nextOutcome === "premium"
        ? "Premium is on"
        : STATUS_MESSAGES[nextOutcome];
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  };

  return (
    <Stack>
      <Stack gap="sm" role="radiogroup" aria-label="Plans">
        {products.map(({ id, price }) => (
          <OptionCard
            key={id}
            {...PRODUCT_LABELS[id]}
            value={price}
            isCompact
            isSelected={id === selectedId}
            onPress={() => pendingRequest === null && setSelectedId(id)}
          />
        ))}
      </Stack>
      <FieldError message={ERROR_MESSAGES[outcome]} />
      {STATUS_MESSAGES[outcome] && (
        <AppText variant="small" color="body" align="center">
          {STATUS_MESSAGES[outcome]}
        </AppText>
      )}
      <Button
        label={
          pendingRequest === "purchase" ? "Waiting for the store" : "Continue"
        }
        isLoading={pendingRequest === "purchase"}
        isDisabled={pendingRequest === "restore"}
        onPress={handlePurchase}
      />
    </Stack>
  );
};

export default ProductForm;
