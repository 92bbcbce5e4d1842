import { createAlarm } from "@pushtalk/protocol";
import type { Context } from "../context";
import { activeGroupsHere } from "../realtime/rooms";
import { inBackground } from "../timers";

/** Time for the other nodes, and this one's subscriptions, to be back too. */
const SETTLE_MS = 600;

/** Makes up for what trouble with Redis has cost. */
export function createRecovery(context: Context) {
  const { access, clock, floors, io, presence } = context;

  function onceSettled(job: string, work: () => Promise<unknown>) {
    const alarm = createAlarm(clock);
    return () => alarm.set(SETTLE_MS, () => void inBackground(context, job, work()));
  }

  const restateFloors = () => Promise.all([...activeGroupsHere(io)].map(floors.restate));

  return {
    /** A floor may have changed with nobody told. */
    fromLateAnswer: onceSettled("restate floors", restateFloors),

    /** Events between nodes were lost in both directions. */
    fromOutage: onceSettled("recover from redis outage", async () => {
      await presence.renew();
      await access.changed({ everyone: true });
      io.emit("resync");
      await restateFloors();
    }),
  };
}
