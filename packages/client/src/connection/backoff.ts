const FIRST_PAUSE_MS = 250;

/** A pause is partly random, so that devices do not all reconnect at once. */
export const jitteredMs = (longestMs: number) => longestMs * (0.5 + Math.random() / 2);

/** The pause doubles with each failure. */
export const backoffMs = (failures: number, longestMs: number) =>
  jitteredMs(Math.min(FIRST_PAUSE_MS * 2 ** failures, longestMs));
