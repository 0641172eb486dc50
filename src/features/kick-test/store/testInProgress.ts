let openRuns = 0;

/** True from the checklist until the result is left. The watch may start no workout meanwhile. */
export const isTestInProgress = (): boolean => openRuns > 0;

/** Returns the function that ends it. Counted, because one run's screen may open before another's has closed. */
export function markTestInProgress(): () => void {
  openRuns++;
  return () => void openRuns--;
}
