import { type Clock, createAlarm } from "@pushtalk/protocol";

const PAUSE_MS = 50;

/**
 * Passes a single item on at once, and the rest of a burst in batches. Each change to a store renders the screen again,
 * and React throws after fifty renders without a break.
 */
export function batchBursts<Item>(clock: Clock, onBatch: (items: Item[]) => void) {
  const pause = createAlarm(clock);
  const waiting: Item[] = [];

  function flush() {
    if (waiting.length === 0) return;
    try {
      onBatch(waiting.splice(0));
    } finally {
      pause.set(PAUSE_MS, flush);
    }
  }

  return (item: Item) => {
    waiting.push(item);
    if (!pause.pending) flush();
  };
}
