import { ScrollContent } from "../../components";
import { useEntitlementStore } from "../../stores/entitlementStore";
import InsightsPreview from "./components/InsightsPreview";
import RangeInsights from "./components/RangeInsights";
import WeeklyReviewCard from "./components/WeeklyReviewCard";

const InsightsView = () => {
  const isPremium = useEntitlementStore((state) => state.isPremium);
  return (
    <ScrollContent>
      {isPremium ? (
        <>
          <WeeklyReviewCard />
          <RangeInsights />
        </>
      ) : (
        <InsightsPreview />
      )}
    </ScrollContent>
  );
};

export default InsightsView;
