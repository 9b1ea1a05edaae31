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

/** In display order. The first one that the store offers is preselected. */
const PRODUCT_LABELS = [
  { id: "yearly", title: "Yearly", description: "Billed once a year" },
  { id: "monthly", title: "Monthly", description: "Billed every month" },
  { id: "lifetime", title: "Lifetime", description: "Pay once" },
];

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

const listOptions = (products) =>
  PRODUCT_LABELS.flatMap((labels) => {
    const product = products.find(({ id }) => id === labels.id);
    return product ? [{ ...labels, price: product.price }] : [];
  });

const ProductForm = ({ products }) => {
  const options = listOptions(products);
  const [selectedId, setSelectedId] = useState(options[0].id);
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
        {options.map(({ id, title, description, price }) => (
          <OptionCard
            key={id}
            title={title}
            description={description}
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
