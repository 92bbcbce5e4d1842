import type { Context } from "../context";
import { inBackground } from "../timers";

/** Time for the other nodes, and this one's subscriptions, to be back too. */
const SETTLE_MS = 600;

/** While Redis was away, events between nodes were lost in both directions. */
export function recoverFromOutage(context: Context) {
  const { access, clock, floors, io, presence } = context;
  async function recover() {
    await presence.renew();
    await access.changed({ everyone: true });
    io.emit("resync");
    await Promise.all([...io.sockets.sockets.values()].map(floors.greet));
  }
  clock.after(SETTLE_MS, () => void inBackground(context, "recover from redis outage", recover()));
}
