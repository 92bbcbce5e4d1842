export const MB = 1024 * 1024;

/** Gives a function that tells the seconds since now. */
export function stopwatch() {
  const startedAt = performance.now();
  return () => (performance.now() - startedAt) / 1000;
}
