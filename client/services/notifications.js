export const createNotificationService = () => ({});
