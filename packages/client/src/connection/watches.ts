import type { Watches } from "@pushtalk/protocol";
import { unreachable } from "./api";
import type { Socket } from "./socket";

/**
 * Remembers which optional events the device wants. A new socket names them in its handshake, so it needs no request
 * for them, and unwanted ones never share the link with missed talk.
 */
export function createWatches(request: Socket["request"]) {
  const wanted: Watches = {};
  /** Holds what the open socket has been told, each with the server's answer. */
  let told: Map<string, { text: string; answer: Promise<unknown> }> | undefined;

  function tell(event: keyof Watches) {
    const [toldHere, payload] = [told, wanted[event]];
    if (!toldHere || !payload) return Promise.reject(unreachable());
    const text = JSON.stringify(payload);
    const last = toldHere.get(event);
    if (last?.text === text) return last.answer;
    const answer = request(event, payload);
    toldHere.set(event, { text, answer });
    answer.catch(() => toldHere.get(event)?.answer === answer && toldHere.delete(event));
    return answer;
  }

  return {
    wanted: (): Watches => ({ ...wanted }),
    socketLost: () => void (told = undefined),

    socketOpened(inHandshake: Watches = {}) {
      const answer = Promise.resolve();
      told = new Map(Object.entries(inHandshake).map(([event, one]) => [event, { text: JSON.stringify(one), answer }]));
      for (const event of Object.keys(wanted) as (keyof Watches)[]) void tell(event);
    },

    /** The promise may be ignored. It settles once the open socket follows the wish, and fails if there is none. */
    set<Event extends keyof Watches>(event: Event, payload: Required<Watches>[Event]) {
      wanted[event] = payload;
      const answer = tell(event);
      answer.catch(() => {});
      return answer;
    },
  };
}
