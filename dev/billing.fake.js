export const createBillingFake = () => ({});
