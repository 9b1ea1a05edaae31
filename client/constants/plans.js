export const PLAN_TYPE_LABELS = {
  event: "Event",
  night_in: "Night in",
  hosting: "Hosting",
};

/** Describes a plan whose time has passed, by its status. */
export const PLAN_OUTCOME_LABELS = {
  upcoming: "How did it go?",
  done: "Done",
  skipped: "Skipped",
};
