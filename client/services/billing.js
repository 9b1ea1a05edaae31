export const createBillingService = () => ({});
