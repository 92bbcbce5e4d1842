import type { MemberMarker } from "./types";

/** This zoom level shows streets and buildings. */
export const CLOSE_ZOOM = 16;

/** This leaves room for the labels of the outermost markers. */
export const FRAME_PADDING = { x: 72, y: 64 };

/**
 * This key changes when a marker appears or disappears. The map then fits them all again, unless the user has moved it.
 */
export const memberIdsKey = (markers: MemberMarker[]) =>
  markers
    .map(({ userId }) => userId)
    .sort()
    .join();
