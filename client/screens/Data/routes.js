export const DATA_ROUTES = [];
export const RESTORE_ROUTES = [];
