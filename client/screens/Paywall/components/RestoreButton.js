import { Button } from "../../../components";
import {
  restorePurchases,
  usePurchaseStore,
} from "../../../stores/purchaseStore";
import { showErrorToast, showToast } from "../../../utils/toast";

const FAILURE_MESSAGES = {
  notPremium: "Nothing to restore. This store account has no active purchase.",
  offline: "Connect to restore your purchase",
  unavailable: "The store isn't available, so nothing can be restored.",
};

const DEFAULT_FAILURE_MESSAGE = "The store didn't answer. Please try again.";

const handleRestore = async () => {
  const outcome = await restorePurchases();
  if (outcome === "premium") {
    showToast("Premium is restored");
  } else if (outcome !== null && outcome !== "cancelled") {
    showErrorToast(FAILURE_MESSAGES[outcome] ?? DEFAULT_FAILURE_MESSAGE);
  }
};

const RestoreButton = () => {
  const pendingRequest = usePurchaseStore((state) => state.pendingRequest);
  return (
    <Button
      variant="text"
      label="Restore"
      accessibilityLabel="Restore purchase"
      isLoading={pendingRequest === "restore"}
      isDisabled={pendingRequest === "purchase"}
      onPress={handleRestore}
    />
  );
};

export default RestoreButton;
