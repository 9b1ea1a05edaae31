export const CRAVING_ROUTES = [];
export const URGE_ROUTES = [];
