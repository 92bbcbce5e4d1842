export interface Signal<Args extends unknown[]> {
  listen(listener: (...args: Args) => void): void;
  fire(...args: Args): void;
}

/** Listeners last as long as the account that made them. */
export function createSignal<Args extends unknown[] = []>(): Signal<Args> {
  const listeners: ((...args: Args) => void)[] = [];
  return {
    listen: (listener) => void listeners.push(listener),
    fire(...args) {
      for (const listener of listeners) listener(...args);
    },
  };
}
