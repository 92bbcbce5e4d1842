import {
  type Acknowledgement,
  type ClientEvent,
  type Clock,
  createAlarm,
  errorDetailSchema,
  type EventInput,
  type EventReply,
  type Handshake,
  HEARTBEAT,
  Refusal,
} from "@pushtalk/protocol";
import { createNanoEvents } from "nanoevents";
import { Manager } from "socket.io-client";
import { z } from "zod";
import { unreachable } from "./api";

const OPEN_WITHIN_MS = 15_000;
const ANSWER_TIMEOUT_MS = 20_000;
/** A WebSocket reports this code when it has ended without the other side's closing frame. */
const ABNORMAL_CLOSURE = 1006;

const closureSchema = z.object({ context: z.object({ code: z.number() }) });

export type SocketEnd =
  /** The network refused or reset the connection, or nothing came of the attempt in time. */
  | { cause: "network" | "timeout" }
  /** The server closed the socket, or refused its handshake. */
  | { cause: "server"; refusal?: Refusal };

interface SocketEvents {
  /** The server has the connection, and has yet to admit it. */
  reached(): void;
  opened(): void;
  /** Something has arrived, of whatever kind. */
  heard(): void;
  event(event: string, payload: unknown): void;
  heartbeat(): void;
  /** This fires once, unless the socket's owner closes it first. */
  ended(end: SocketEnd): void;
}

export type Socket = ReturnType<typeof openSocket>;

/**
 * Makes one attempt at a socket. It never reconnects or buffers, and it calls nothing back after its end, so an old
 * socket cannot disturb a new one. It uses the clock port's timers, which run with the screen off.
 */
export function openSocket(clock: Clock, serverUrl: string, handshake: Handshake) {
  const manager = new Manager(serverUrl, { transports: ["websocket"], reconnection: false, autoConnect: false });
  const socket = manager.socket("/", { auth: handshake });
  const events = createNanoEvents<SocketEvents>();
  const opening = createAlarm(clock);
  const unanswered = new Set<() => void>();
  let heartbeatMs: number = HEARTBEAT.intervalMs;

  function shutDown() {
    opening.clear();
    // Engine.IO leaves a connection that is still opening alone, and a browser would hold the next one back for it.
    const isOpening = manager.engine.readyState === "opening";
    socket.offAny().off().disconnect();
    if (isOpening) manager.engine.transport.close();
    for (const fail of unanswered) fail();
  }

  function end(how: SocketEnd) {
    shutDown();
    events.emit("ended", how);
    events.events = {};
  }

  socket.on("connect", () => {
    opening.clear();
    events.emit("opened");
  });
  socket.on("connect_error", (error) => {
    const detail = errorDetailSchema.safeParse("data" in error && error.data);
    end(detail.success ? { cause: "server", refusal: Refusal.from(detail.data) } : { cause: "network" });
  });
  socket.on("disconnect", (_reason, details) => {
    const code = closureSchema.safeParse(details).data?.context.code ?? ABNORMAL_CLOSURE;
    end({ cause: code === ABNORMAL_CLOSURE ? "network" : "server" });
  });
  socket.onAny((event: string, payload: unknown) => events.emit("event", event, payload));
  opening.set(OPEN_WITHIN_MS, () => end({ cause: "timeout" }));
  socket.connect();
  manager.engine.on("handshake", ({ pingInterval }) => {
    heartbeatMs = pingInterval;
    events.emit("reached");
  });
  manager.engine.on("packet", () => events.emit("heard"));
  manager.on("ping", () => events.emit("heartbeat"));

  return {
    handshake,
    /** The server sends something at least this often. */
    heartbeatMs: () => heartbeatMs,
    on: <Event extends keyof SocketEvents>(event: Event, listener: SocketEvents[Event]) =>
      void events.on(event, listener),

    close() {
      events.events = {};
      shutDown();
    },

    send: <Event extends ClientEvent>(event: Event, payload: EventInput<Event>) =>
      void socket.emit<string>(event, payload),

    request: <Event extends ClientEvent>(event: Event, payload: EventInput<Event>) =>
      new Promise<EventReply<Event>>((resolve, reject) => {
        const stopWaiting = clock.after(ANSWER_TIMEOUT_MS, fail);
        function finish() {
          stopWaiting();
          unanswered.delete(fail);
        }
        function fail() {
          finish();
          reject(unreachable());
        }
        function settle(reply: Acknowledgement<object>) {
          finish();
          if (reply.ok) resolve(reply as unknown as EventReply<Event>);
          else reject(Refusal.from(reply.error));
        }
        unanswered.add(fail);
        socket.emit<string>(event, payload, settle);
      }),
  };
}
