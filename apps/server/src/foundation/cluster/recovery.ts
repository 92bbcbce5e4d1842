import { type Clock, createAlarm } from "@pushtalk/protocol";
import { defineEvent, type DomainEvent, type EventBus } from "../events";

/** Redis is back. Events between the nodes were lost meanwhile, in both directions. */
export const redisReturned = defineEvent("redisReturned");
/** Redis made a change after its caller had given up, so nobody was told of that change. */
export const redisAnsweredLate = defineEvent("redisAnsweredLate");

/** This leaves time for the other nodes, and for this one's subscriptions, to be back too. */
const SETTLE_MS = 600;

/** Gives a function that publishes the event once it has not been called for a moment. */
export function publishOnceSettled(clock: Clock, events: EventBus, event: DomainEvent<void>) {
  const alarm = createAlarm(clock);
  return () => alarm.set(SETTLE_MS, () => void events.publish(event, undefined));
}
