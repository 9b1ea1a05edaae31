export const createScreenPrivacyFake = () => ({});
