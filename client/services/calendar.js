export const createCalendarService = () => ({});
