export const SYNC_ROUTES = [];
export const SYNC_JOIN_ROUTES = [];
