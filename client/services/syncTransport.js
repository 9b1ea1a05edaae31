export const createSyncTransport = () => ({});
