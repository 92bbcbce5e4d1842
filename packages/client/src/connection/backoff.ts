const FIRST_PAUSE_MS = 250;

/** Doubles with each failure. The chance in it keeps a fleet from coming back all at once. */
export const backoffMs = (failures: number, longestMs: number) =>
  Math.min(FIRST_PAUSE_MS * 2 ** failures, longestMs) * (0.5 + Math.random() / 2);
