export const createAppIconService = () => ({});
