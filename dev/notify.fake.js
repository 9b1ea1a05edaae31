export const createNotificationFake = () => ({});
