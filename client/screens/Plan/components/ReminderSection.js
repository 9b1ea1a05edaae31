const ReminderSection = () => null;

export default ReminderSection;
