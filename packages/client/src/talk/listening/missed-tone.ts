import type { Clock } from "@pushtalk/protocol";
import type { Output } from "../sound/output";

/** Old talks come in several pages and uploads, and one tone is enough for them all. */
const QUIET_MS = 30_000;

/** Tells the user by ear that talks have grown too old to play by themselves. The tone waits until it can be heard. */
export function createMissedTone(clock: Clock, output: Output) {
  let isOwed = false;
  let soundedAt = -Infinity;

  return {
    owe() {
      isOwed ||= clock.elapsed() - soundedAt > QUIET_MS;
    },

    soundIfOwed() {
      if (!isOwed) return;
      isOwed = false;
      soundedAt = clock.elapsed();
      output.cue("missed");
    },
  };
}
