import type { Pin } from "./types";

/** Streets and buildings. */
export const CLOSE_ZOOM = 16;

/** Room around the outermost markers, for their labels. */
export const FRAME_PADDING = { x: 72, y: 64 };

/** Changes when a marker comes or goes, which is when a map that the user has not moved frames them all again. */
export const whoIsOn = (pins: Pin[]) =>
  pins
    .map(({ userId }) => userId)
    .sort()
    .join();
