import type { UserId } from "@pushtalk/protocol";
import type { Pin } from "./types";

/** Markers nearer than this on the screen would cover each other's labels. */
const CLEARANCE_PX = { x: 88, y: 40 };

export type LabelledPin = Pin & {
  focused: boolean;
  /** This counts the markers that share this label, its own included. A marker with 0 has no label. */
  standsFor: number;
};

/** Gives markers at one spot a single label. The chosen member always keeps theirs. */
export function shareLabels(pins: Pin[], focusedId: UserId | undefined, pxPerDegree: number): LabelledPin[] {
  const all = pins.map((pin) => ({ ...pin, focused: pin.userId === focusedId, standsFor: 0 }));
  // Markers are sorted by id, because the order of fixes changes and a label should stay with one marker.
  const byClaim = [...all].sort((a, b) => Number(b.focused) - Number(a.focused) || a.userId.localeCompare(b.userId));
  const labelled: LabelledPin[] = [];
  for (const pin of byClaim) {
    const pxPerLatitude = pxPerDegree / Math.cos((pin.lat * Math.PI) / 180);
    const neighbour = labelled.find(
      ({ lat, lng }) =>
        Math.abs(lng - pin.lng) * pxPerDegree < CLEARANCE_PX.x &&
        Math.abs(lat - pin.lat) * pxPerLatitude < CLEARANCE_PX.y,
    );
    (neighbour ?? pin).standsFor++;
    if (!neighbour) labelled.push(pin);
  }
  return all;
}

/** Labelled markers are drawn above unlabelled ones, and the chosen member's is drawn above all. */
export const layerOf = ({ focused, standsFor }: Pick<LabelledPin, "focused" | "standsFor">) =>
  Number(focused) + Number(standsFor > 0);
