export const REASON_ROUTES = [];
