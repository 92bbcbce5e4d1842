const FIRST_PAUSE_MS = 250;

/** The pause doubles with each failure, and is partly random so that devices do not all reconnect at once. */
export const backoffMs = (failures: number, longestMs: number) =>
  Math.min(FIRST_PAUSE_MS * 2 ** failures, longestMs) * (0.5 + Math.random() / 2);
