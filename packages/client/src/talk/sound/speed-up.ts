import { joinSamples, SAMPLES_PER_MS } from "./samples";
import { crossfade, LONGEST_PERIOD, periodOf, SPLICE_ROOM } from "./splice";

/** Every voice has a whole number of periods between this and twice this, so high voices need no more splices. */
const SHORTEST_CUT = LONGEST_PERIOD / 2;
/** Pieces that are too short to splice must not make the speech after them race. */
const MOST_OWED = 50 * SAMPLES_PER_MS;

/**
 * Shortens speech at its own pitch, up to 1.5 times, by fading two pitch periods into one at even intervals. Each
 * splice lies within one packet, so packets still join as they did and no samples are held back.
 */
export function createSpeedUp() {
  /** How many samples should have been cut by now, and were not. It is negative after a cut that was made early. */
  let owed = 0;

  return (samples: Float32Array, speed: number): Float32Array => {
    if (speed <= 1) return samples;
    const cutShare = 1 - 1 / speed;
    const parts: Float32Array[] = [];
    let usedUpTo = 0;
    const nextCutAt = () => Math.max(usedUpTo, Math.ceil(-owed / cutShare));

    for (let at = nextCutAt(); at + SPLICE_ROOM <= samples.length; at = nextCutAt()) {
      const rest = samples.subarray(at);
      const period = periodOf(rest, SHORTEST_CUT, LONGEST_PERIOD);
      parts.push(samples.subarray(usedUpTo, at), crossfade(rest, rest.subarray(period), period));
      usedUpTo = at + 2 * period;
      owed -= period;
    }
    owed = Math.min(MOST_OWED, owed + samples.length * cutShare);
    return joinSamples([...parts, samples.subarray(usedUpTo)]);
  };
}
