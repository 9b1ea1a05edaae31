export const GOAL_LABELS = {
  quit: {
    title: "Quit for good",
    description: "Count every day without alcohol.",
  },
  dry_month: {
    title: "A dry month",
    description: "One month off, then decide.",
  },
  cut_down: {
    title: "Cut down",
    description: "Fewer drinking days each week.",
  },
};
