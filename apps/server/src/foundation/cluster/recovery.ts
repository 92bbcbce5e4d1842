import { type Clock, createAlarm } from "@pushtalk/protocol";
import { defineEvent, type DomainEvent, type EventBus } from "../events";

/** Redis is back. Events between the nodes were lost meanwhile, in both directions. */
export const redisReturned = defineEvent("redisReturned");
/** Redis made a change after its caller had given up, so nobody was told of that change. */
export const redisAnsweredLate = defineEvent("redisAnsweredLate");

/** The wait gives the other nodes, and this node's subscriptions, time to reconnect too. */
const SETTLE_MS = 600;

/** Returns a debounced function that publishes the event. */
export function publishOnceSettled(clock: Clock, events: EventBus, event: DomainEvent<void>) {
  const alarm = createAlarm(clock);
  return () => alarm.set(SETTLE_MS, () => void events.publish(event, undefined));
}
