import { type Clock, createAlarm } from "@pushtalk/protocol";
import { createNanoEvents } from "nanoevents";

/** A long backlog of talk must not keep chat and announcements waiting. */
const LONGEST_HOLD_MS = 3_000;

/** Tells the features when to fetch what they have missed. On a slow link they would delay the audio, so it can wait. */
export function createCatchUp(clock: Clock) {
  const events = createNanoEvents<{ due(): void }>();
  const deadline = createAlarm(clock);
  let isHeld = false;

  function run() {
    deadline.clear();
    events.emit("due");
  }

  return {
    subscribe: (listener: () => void) => events.on("due", listener),
    cancel: deadline.clear,

    begin() {
      if (!isHeld) run();
      else if (!deadline.pending) deadline.set(LONGEST_HOLD_MS, run);
    },

    setHeld(held: boolean) {
      isHeld = held;
      if (!held && deadline.pending) run();
    },
  };
}
