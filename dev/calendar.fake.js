export const createCalendarFake = () => ({});
