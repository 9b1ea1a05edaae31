/** Returns the run with the highest `dayCount`, or the latest of those that tie. */
export const findLongestRun = ({ runs }) =>
  runs.reduce((longestRun, run) =>
    run.dayCount >= longestRun.dayCount ? run : longestRun,
  );

/** Returns the ended runs, latest first, without the empty ones between consecutive resets. */
export const listEarlierRuns = ({ runs }) =>
  runs.filter((run) => run.resetDate && run.dayCount > 0).reverse();
