import { Button, NoticeCard } from "../../../components";

const NOTICES = {
  offline: {
    icon: "cloud-offline-outline",
    title: "Connect to complete purchase",
    message: "Prices come from the store, which needs a connection.",
  },
  unavailable: {
    icon: "storefront-outline",
    title: "Premium isn't on sale right now",
    message:
      "The store isn't available in this version of Morrow. Your count, craving tools, plans and entries all work without it.",
  },
  failed: {
    icon: "cloudy-night-outline",
    title: "Prices didn't load",
    message: "The store didn't answer. It's often back within a few minutes.",
  },
};

const StoreErrorCard = ({ errorCode, onRetry }) => (
  <NoticeCard {...(NOTICES[errorCode] ?? NOTICES.failed)}>
    {errorCode !== "unavailable" && (
      <Button
        variant="tonal"
        color="secondary"
        isCompact
        label="Try again"
        onPress={onRetry}
      />
    )}
  </NoticeCard>
);

export default StoreErrorCard;
