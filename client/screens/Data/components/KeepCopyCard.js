import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Button, NoticeCard } from "../../../components";
import { isCopyReminderDue } from "../../../domain/copyReminder";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsSyncOn } from "../../../hooks/useIsSyncOn";
import { useProfile } from "../../../hooks/useProfile";
import { useToday } from "../../../hooks/useToday";
import {
  dismissCopyReminder,
  refreshCopyReminder,
  useCopyReminderStore,
} from "../../../stores/copyReminderStore";

const KeepCopyCard = () => {
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const isSyncEnabled = useIsSyncOn();
  const isDue = useCopyReminderStore(
    (state) =>
      state.isLoaded &&
      isCopyReminderDue({ ...state, profile, isSyncEnabled, today }),
  );
  const [handleDismiss] = useAsyncAction(dismissCopyReminder);

  useEffect(() => {
    refreshCopyReminder();
  }, []);

  if (!isDue) {
    return null;
  }
  return (
    <NoticeCard
      icon="shield-checkmark-outline"
      title="Keep a copy"
      message="What you write here lives only on this phone. A copy keeps it safe if you lose or replace it."
    >
      <Button variant="text" label="No thanks" onPress={handleDismiss} />
      <Button
        variant="tonal"
        color="secondary"
        label="Export a copy"
        isCompact
        onPress={() => navigation.navigate("Export")}
      />
    </NoticeCard>
  );
};

export default KeepCopyCard;
