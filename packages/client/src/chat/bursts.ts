import { type Clock, createAlarm } from "@pushtalk/protocol";

const PAUSE_MS = 50;

/**
 * Hands on a lone item at once, and the rest of a burst together after each pause.
 * Each change to a store draws the screen again, and React gives up after fifty of them without a break.
 */
export function batchBursts<Item>(clock: Clock, take: (items: Item[]) => void) {
  const pause = createAlarm(clock);
  const waiting: Item[] = [];

  function handOn() {
    if (waiting.length === 0) return;
    try {
      take(waiting.splice(0));
    } finally {
      pause.set(PAUSE_MS, handOn);
    }
  }

  return (item: Item) => {
    waiting.push(item);
    if (!pause.pending) handOn();
  };
}
