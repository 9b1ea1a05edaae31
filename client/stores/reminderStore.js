export const startReminders = () => () => {};

export const cancelAllReminders = async () => {};
