import { useState } from "react";
import { NoticeCard } from "../../../components";
import { isEntitlementUnconfirmed } from "../../../domain/entitlement";
import { useQuery } from "../../../hooks/useQuery";
import { useEntitlementStore } from "../../../stores/entitlementStore";
import { loadProducts } from "../../../stores/purchaseStore";
import ProductForm from "./ProductForm";
import ProductSkeleton from "./ProductSkeleton";
import StoreErrorCard from "./StoreErrorCard";

const ProductLoader = ({ onRetry }) => {
  const { data } = useQuery(loadProducts);
  if (!data) {
    return <ProductSkeleton />;
  }
  return data.products ? (
    <ProductForm products={data.products} />
  ) : (
    <StoreErrorCard errorCode={data.errorCode} onRetry={onRetry} />
  );
};

/** The store's products in every loading state. The paywall and the upgrade sheet share it. */
const ProductSection = () => {
  const [attemptCount, setAttemptCount] = useState(0);
  const isUnconfirmed = useEntitlementStore((state) =>
    isEntitlementUnconfirmed(state.entitlement),
  );

  return (
    <>
      {isUnconfirmed && (
        <NoticeCard
          icon="time-outline"
          color="primary"
          title="Your Premium is paused"
          message="Morrow couldn't confirm your purchase with the store. Connect and tap Restore. There's no need to pay twice."
        />
      )}
      {/* The key remounts the loader, so a retry shows the loading state again. */}
      <ProductLoader
        key={attemptCount}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    </>
  );
};

export default ProductSection;
