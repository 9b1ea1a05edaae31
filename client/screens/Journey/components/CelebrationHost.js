import { useNavigation } from "@react-navigation/native";
import * as Haptics from "expo-haptics";
import { useEffect } from "react";
import {
  findPendingBadge,
  FIRST_BADGE_DAY_COUNT,
} from "../../../domain/celebrations";
import { useChangeCount } from "../../../hooks/useChangeCount";
import { useToday } from "../../../hooks/useToday";
import {
  loadCelebrations,
  saveCelebration,
  useCelebrationStore,
} from "../../../stores/celebrationStore";
import { useCelebrationGate } from "../useCelebrationGate";
import CelebrationDialog from "./CelebrationDialog";
import FirstBadgeCard from "./FirstBadgeCard";

/** After a storage failure the celebration waits or repeats at the next launch, which needs no message. */
const ignoreError = () => {};

const CelebrationHost = ({ progress }) => {
  const navigation = useNavigation();
  const today = useToday();
  const celebrations = useCelebrationStore((state) => state.celebrations);
  const badge = celebrations && findPendingBadge(progress, celebrations);
  const isFirstBadge = badge?.dayCount === FIRST_BADGE_DAY_COUNT;
  const isOpen = useCelebrationGate(badge !== null);

  // A restore or a sync join refreshes the profile and rewrites the celebrations.
  const profileChangeCount = useChangeCount(["Profile"]);
  useEffect(() => {
    loadCelebrations().catch(ignoreError);
  }, [profileChangeCount]);

  useEffect(() => {
    if (isOpen) {
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      if (isFirstBadge) {
        saveCelebration(FIRST_BADGE_DAY_COUNT).catch(ignoreError);
      }
    }
  }, [isOpen, isFirstBadge]);

  const handleClose = () => {
    saveCelebration(badge.dayCount).catch(ignoreError);
  };

  const handleShare = () => {
    handleClose();
    navigation.navigate("MilestoneCard", { dayCount: badge.dayCount });
  };

  if (isOpen && !isFirstBadge) {
    return (
      <CelebrationDialog
        badge={badge}
        onShare={handleShare}
        onClose={handleClose}
      />
    );
  }

  const wasFirstBadgeCelebratedToday = celebrations?.some(
    ({ dayCount, date }) =>
      dayCount === FIRST_BADGE_DAY_COUNT && date === today,
  );
  const isFirstBadgeShown =
    progress.consecutiveDayCount === 1 &&
    (isFirstBadge || wasFirstBadgeCelebratedToday);
  return isFirstBadgeShown ? <FirstBadgeCard /> : null;
};

export default CelebrationHost;
