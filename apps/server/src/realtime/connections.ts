import { handshakeSchema, Refusal } from "@pushtalk/protocol";
import { chatEvents } from "../chat/events";
import type { Context } from "../context";
import { notFound, notSignedIn, toRefusal } from "../errors";
import { locationEvents } from "../location/events";
import { talkEvents } from "../talk/events";
import { inBackground } from "../timers";
import { answerEvents, type EventHandlers } from "./events";
import { localSockets, placeInRooms, rooms } from "./rooms";
import type { DeviceSocket, SocketState } from "./types";

/** On each node. A device on a bad network leaves dead ones behind, until their heartbeat fails. */
const SOCKETS_PER_USER = 30;

const handlers: EventHandlers = {
  time: ({ clock, steady }) => ({ serverNow: clock.now(), steadyNow: steady.now() }),
  "presence.watch"(_context, socket, { on }) {
    socket.data.watchesPresence = on;
    placeInRooms(socket);
  },
  ...chatEvents,
  ...talkEvents,
  ...locationEvents,
};

async function identify(context: Context, socket: DeviceSocket): Promise<SocketState> {
  const handshake = handshakeSchema.safeParse(socket.handshake.auth);
  if (!handshake.success) {
    throw handshake.error.issues.some(({ path }) => path[0] === "token")
      ? notSignedIn()
      : Refusal.invalid(handshake.error);
  }
  const { token, groupId } = handshake.data;
  const access = await context.access.forToken(token);
  if (!access) throw notSignedIn();
  if (localSockets(context.io, rooms.user(access.userId)).length >= SOCKETS_PER_USER) {
    throw new Refusal("rate_limited", `At most ${SOCKETS_PER_USER} sockets may be open for one person.`, {
      retryAfterSec: 10,
    });
  }
  if (groupId && !access.groups.has(groupId)) throw notFound("group");
  return { ...access, activeGroupId: groupId ?? null, watchesPresence: true, watchesMap: true };
}

export function acceptSockets(context: Context) {
  context.io.use((socket, next) => {
    identify(context, socket).then(
      (state) => {
        socket.data = state;
        next();
      },
      (error: unknown) => {
        const { detail } = toRefusal(error, context.log);
        next(Object.assign(new Error(detail.code), { data: detail }));
      },
    );
  });

  context.io.on("connection", (socket) => {
    context.access.admit(socket);
    answerEvents(context, socket, handlers);
    void inBackground(context, "send talk state", context.floors.greet(socket));
  });
}
