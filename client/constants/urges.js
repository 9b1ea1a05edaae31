export const HELPED_LABELS = {
  breathing: "Breathing",
  grounding: "Grounding",
  talk: "Talking it through",
  reason: "My reason",
  other: "Other",
};

export const OUTCOME_LABELS = {
  rode_out: "Rode it out",
  drank: "Drank",
  abandoned: "Left early",
};

export const DEFAULT_TRIGGERS = [
  "Stress",
  "After work",
  "Tired",
  "Other people",
  "Bored",
];
