export const DRINK_DAY_ROUTES = [];
