export const useReminderTaps = () => {};
