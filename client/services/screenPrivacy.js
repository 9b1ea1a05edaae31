export const createScreenPrivacyService = () => ({});
