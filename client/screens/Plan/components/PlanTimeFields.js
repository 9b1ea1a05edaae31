import { useWatch } from "react-hook-form";
import { FormDateField, Stack } from "../../../components";
import { createLocalInstant } from "../../../domain/dates";
import { hasPlanPassed } from "../../../domain/plans";
import { needsReminder } from "../../../domain/reminders";
import { useClockStore } from "../../../stores/clockStore";
import { useReminderStore } from "../../../stores/reminderStore";

const getHint = (plan, now, permission) => {
  if (hasPlanPassed(plan, now)) {
    return "This time has already passed.";
  }
  if (!needsReminder(plan, now)) {
    return "Starting soon, so there won't be a reminder.";
  }
  return permission === "denied"
    ? "Notifications are off, so there won't be a reminder."
    : "You'll get a discreet reminder two hours before.";
};

const PlanTimeFields = ({ control }) => {
  const [date, time] = useWatch({ control, name: ["date", "time"] });
  const permission = useReminderStore((state) => state.permission);
  const plan = { at: createLocalInstant(date, time), status: "upcoming" };
  const hint = useClockStore(({ now }) => getHint(plan, now, permission));
  return (
    <Stack gap="sm">
      <FormDateField control={control} name="date" label="Date" />
      <FormDateField
        control={control}
        name="time"
        label="Time"
        mode="time"
        hint={hint}
      />
    </Stack>
  );
};

export default PlanTimeFields;
