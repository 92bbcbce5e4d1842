import { LOCATION_LIMITS } from "@pushtalk/protocol";

export interface Place {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;
/** A position may come this share of the interval early, since it would otherwise wait for a whole further interval. */
const EARLY_TOLERANCE = 0.1;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

function distanceM(from: Place, to: Place) {
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const spread =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(spread)));
}

export const reportIntervalMs = (gpsIntervalSec: number, batterySaver: boolean) =>
  gpsIntervalSec * (batterySaver ? 2_000 : 1_000);

/** A fix is due when the group's interval has passed, and the device has either moved or long been silent. */
export function isDue(last: (Place & { at: number }) | undefined, here: Place, now: number, intervalMs: number) {
  if (!last) return true;
  const ageMs = now - last.at + Math.min(intervalMs * EARLY_TOLERANCE, 1_000);
  return (
    ageMs >= intervalMs &&
    (ageMs >= LOCATION_LIMITS.stillForMs || distanceM(last, here) >= LOCATION_LIMITS.stillWithinM)
  );
}
