export const MAX_MOOD = 5;

/** The label and `colors` key of each journal mood. */
export const MOODS = {
  1: { label: "Rough", color: "tertiary" },
  2: { label: "Low", color: "secondary" },
  3: { label: "Okay", color: "body" },
  4: { label: "Good", color: "primaryLight" },
  5: { label: "Great", color: "primary" },
};
