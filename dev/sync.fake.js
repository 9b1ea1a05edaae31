export const createSyncFake = () => ({});
