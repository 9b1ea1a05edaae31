import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import {
  AppText,
  Button,
  EmptyState,
  ListSection,
  ScrollContent,
  SwitchRow,
} from "../../../components";
import { listBadges } from "../../../domain/milestones";
import { getProgress } from "../../../domain/progress";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useDrinkDays } from "../../../hooks/useDrinkDays";
import { useIsPremium } from "../../../hooks/useIsPremium";
import { useProfile } from "../../../hooks/useProfile";
import { useProgress } from "../../../hooks/useProgress";
import { shareMilestoneCard } from "../../../stores/milestoneCards";
import { formatMoney } from "../../../utils/format";
import MilestoneCard from "./MilestoneCard";

const MilestoneCardView = ({ dayCount, isMoneyShown, onChangeMoneyShown }) => {
  const navigation = useNavigation();
  const progress = useProgress();
  const profile = useProfile();
  const drinkDays = useDrinkDays();
  const isPremium = useIsPremium();
  const cardRef = useRef(null);
  const [handleShare, isSharing] = useAsyncAction(
    () => shareMilestoneCard(cardRef),
    "The card couldn't be shared. Please try again.",
  );

  const badge = listBadges(progress).find(
    (candidate) => candidate.dayCount === dayCount,
  );
  // A start date corrected on another device can remove the badge while this is open.
  if (!badge?.earnedDate) {
    return (
      <ScrollContent>
        <EmptyState
          icon="ribbon-outline"
          title="This badge is still ahead"
          message="Its card will be ready on the day you reach it."
        />
      </ScrollContent>
    );
  }

  // The card carries the date of the badge, so it shows the total on that date.
  const { moneySaved } = getProgress({
    profile,
    drinkDays,
    today: badge.earnedDate,
  });
  const hasMoney = moneySaved > 0;
  const moneyText =
    hasMoney && isMoneyShown
      ? `${formatMoney(moneySaved, profile.currency)} kept`
      : null;

  return (
    <ScrollContent>
      <MilestoneCard ref={cardRef} badge={badge} moneyText={moneyText} />
      {hasMoney && (
        <ListSection>
          <SwitchRow
            icon="wallet-outline"
            title="Show money kept"
            isOn={isMoneyShown}
            onChange={onChangeMoneyShown}
          />
        </ListSection>
      )}
      {isPremium ? (
        <Button
          icon="share-outline"
          label="Share"
          isLoading={isSharing}
          onPress={handleShare}
        />
      ) : (
        <Button
          icon="lock-closed"
          label="Share with Premium"
          onPress={() => navigation.navigate("Paywall")}
        />
      )}
      <AppText variant="small" align="center">
        Nothing is shared but this picture.
      </AppText>
    </ScrollContent>
  );
};

export default MilestoneCardView;
