export const BREATHING_LINK = "morrow://breathe";

/** Ignores letter case, extra slashes, a query and a fragment. */
export const isBreathingLink = (url) =>
  /^morrow:\/*breathe\/?([?#]|$)/i.test(url);
