import {
  CLIENT_EVENTS,
  type ClientEvent,
  type EventPayload,
  type EventReply,
  type GroupId,
  parseOrRefuse,
  Refusal,
} from "@pushtalk/protocol";
import type { Context } from "../context";
import { notFound, toRefusal, unavailable } from "../errors";
import { pourInto, RATES } from "../rate-limit";
import type { DeviceSocket } from "./types";

type Handler<Event extends ClientEvent> = (
  context: Context,
  socket: DeviceSocket,
  payload: EventPayload<Event>,
) => EventReply<Event> | Promise<EventReply<Event>>;

export type EventHandlers = { [Event in ClientEvent]: Handler<Event> };

/** The group that an event is for, with the sender's rights in it. */
export function groupOf(socket: DeviceSocket, named?: GroupId) {
  const groupId = named ?? socket.data.activeGroupId;
  const access = groupId && socket.data.groups.get(groupId);
  if (!groupId || !access) throw notFound("group");
  return { ...access, groupId };
}

/** Parses each event, runs its handler, and acknowledges it if the sender asked for that. */
export function answerEvents(context: Context, socket: DeviceSocket, handlers: EventHandlers) {
  let emptyAt = 0;
  let underWay = 0;

  async function run<Event extends ClientEvent>(event: Event, input: unknown) {
    const poured = pourInto(emptyAt, RATES.eventsPerSocket, context.clock.elapsed());
    emptyAt = poured.emptyAt;
    if (poured.waitMs > 0) throw Refusal.rateLimited(poured.waitMs);
    // While storage is slow, events would pile up even at the allowed rate.
    if (underWay > RATES.eventsPerSocket.count) throw unavailable();
    if (!Object.hasOwn(handlers, event)) throw new Refusal("invalid", "No such event.");
    return handlers[event](context, socket, parseOrRefuse(CLIENT_EVENTS[event], input) as EventPayload<Event>);
  }

  socket.onAny((event: ClientEvent, ...args: unknown[]) => {
    const acknowledge = typeof args.at(-1) === "function" ? (args.pop() as (reply: object) => void) : undefined;
    underWay++;
    run(event, args[0])
      .finally(() => underWay--)
      .then(
        (reply) => acknowledge?.({ ok: true, ...reply }),
        (error: unknown) => {
          const { detail } = toRefusal(error, context.log);
          acknowledge?.({ ok: false, error: detail });
        },
      );
  });
}
