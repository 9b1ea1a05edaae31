export const JOURNEY_ROUTES = [];
