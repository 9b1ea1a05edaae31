import { ScrollContent } from "../../components";
import { useIsPremium } from "../../hooks/useIsPremium";
import InsightsPreview from "./components/InsightsPreview";
import RangeInsights from "./components/RangeInsights";
import WeeklyReviewCard from "./components/WeeklyReviewCard";

const InsightsView = () => {
  const isPremium = useIsPremium();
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
