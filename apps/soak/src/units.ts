export const MB = 1024 * 1024;

/** Gives a function that tells the seconds since now. */
export function stopwatch() {
  const startedAt = performance.now();
  return () => (performance.now() - startedAt) / 1000;
}

/** Far past every deadline: scenarios assert the outcome, and only their figures judge the time. */
export const PATIENCE_MS = 45_000;
