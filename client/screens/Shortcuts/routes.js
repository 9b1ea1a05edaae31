export const SHORTCUT_ROUTES = [];
