import { StyleSheet, View } from "react-native";
import {
  DateField,
  ListRow,
  ListSection,
  SwitchRow,
} from "../../../components";
import { spacing } from "../../../constants/theme";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import {
  openNotificationSettings,
  reconcileReminders,
  requestReminderPermission,
  setDailyReminderTime,
  useReminderStore,
} from "../../../stores/reminderStore";
import { useSettingsStore } from "../../../stores/settingsStore";
import { showErrorToast } from "../../../utils/toast";

const DEFAULT_REMINDER_TIME = "18:00";

const NOTICES = {
  undetermined: {
    icon: "notifications-outline",
    title: "Allow notifications",
    description: "Reminders can't reach you until you do.",
    action: requestReminderPermission,
  },
  denied: {
    icon: "notifications-off-outline",
    title: "Notifications are off",
    description:
      "Reminders can't reach you. Allow notifications for Morrow in your phone's settings.",
    action: openNotificationSettings,
  },
  failed: {
    icon: "alert-circle-outline",
    title: "Reminders couldn't be set",
    description: "Your plans are saved. Tap to try again.",
    action: reconcileReminders,
  },
};

const ReminderNotice = ({ action, ...rowProps }) => {
  const [handlePress] = useAsyncAction(
    action,
    "That didn't open. Please try again.",
  );
  return <ListRow color="secondary" onPress={handlePress} {...rowProps} />;
};

// A time wheel reports several values in quick succession, and the last one must be saved.
const changeReminderTime = (reminderTime) =>
  setDailyReminderTime(reminderTime).catch(() => showErrorToast());

const ReminderSection = () => {
  const reminderTime = useSettingsStore((state) => state.reminderTime);
  const notice = useReminderStore(
    ({ permission, hasFailed }) => NOTICES[hasFailed ? "failed" : permission],
  );

  return (
    <ListSection
      title="Reminders"
      footer="Reminders never mention alcohol, your count or what you planned."
    >
      {notice && <ReminderNotice {...notice} />}
      <ListRow
        icon="moon-outline"
        color="tertiary"
        title="Plans"
        value="2 hours before"
      />
      <SwitchRow
        icon="alarm-outline"
        title="Daily reminder"
        isOn={reminderTime !== null}
        onChange={(isOn) =>
          changeReminderTime(isOn ? DEFAULT_REMINDER_TIME : null)
        }
      />
      {reminderTime !== null && (
        <View style={styles.timeRow}>
          <DateField
            label="Time"
            mode="time"
            value={reminderTime}
            onChange={changeReminderTime}
          />
        </View>
      )}
    </ListSection>
  );
};

const styles = StyleSheet.create({
  timeRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default ReminderSection;
