export const startSync = () => () => {};

export const prepareSyncDeletion = async () => {};
