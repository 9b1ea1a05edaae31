import { Button, NoticeCard } from "../../../components";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import {
  openCalendarSettings,
  requestCalendarPermission,
  setPermissionCardCollapsed,
} from "../../../stores/calendarSuggestions";
import CalendarRow from "./CalendarRow";

const CARDS_BY_PERMISSION = {
  undetermined: {
    title: "Get a heads-up from your calendar",
    message:
      "Morrow can spot weddings and nights out in the next two weeks. Your events are read on this phone and never leave it.",
    actionLabel: "Connect calendar",
    action: requestCalendarPermission,
  },
  denied: {
    title: "Calendar access is off",
    message:
      "For a heads-up, open your phone's settings and give Morrow full access to your calendar. Your events never leave this phone.",
    actionLabel: "Open settings",
    action: openCalendarSettings,
  },
};

const CalendarPermissionCard = ({ permission, isCollapsed, onChange }) => {
  const { title, message, actionLabel, action } =
    CARDS_BY_PERMISSION[permission];

  const [handleAction] = useAsyncAction(async () => {
    await action();
    onChange();
  }, "That didn't open. Please try again.");

  const [handleToggle] = useAsyncAction(async () => {
    await setPermissionCardCollapsed(!isCollapsed);
    onChange();
  });

  if (isCollapsed) {
    return <CalendarRow value="Off" onPress={handleToggle} />;
  }
  return (
    <NoticeCard icon="calendar-outline" title={title} message={message}>
      <Button
        variant="text"
        color="muted"
        label="Not now"
        onPress={handleToggle}
      />
      <Button
        isCompact
        variant="tonal"
        color="secondary"
        label={actionLabel}
        onPress={handleAction}
      />
    </NoticeCard>
  );
};

export default CalendarPermissionCard;
