import {
  type Acknowledgement,
  type ClientEvent,
  type Clock,
  createAlarm,
  errorDetailSchema,
  type EventInput,
  type EventReply,
  type GroupId,
  HEARTBEAT,
  Refusal,
} from "@pushtalk/protocol";
import { Manager } from "socket.io-client";
import { unreachable } from "./api";

interface SocketOptions {
  serverUrl: string;
  auth: { token: string; groupId: GroupId | undefined; protocol: number };
  openWithinMs: number;
  onOpen(): void;
  onEvent(event: string, payload: unknown): void;
  onHeartbeat(): void;
  /** This is called once, unless the socket's owner closes it first. */
  onDead(why: Refusal): void;
}

const ANSWER_TIMEOUT_MS = 20_000;

export type SocketAttempt = ReturnType<typeof openSocket>;

/**
 * Makes one attempt at a socket. It never reconnects or buffers, and it calls nothing back after its end, so an old
 * socket cannot disturb a new one. It uses the clock port's timers, which run with the screen off.
 */
export function openSocket(clock: Clock, options: SocketOptions) {
  const manager = new Manager(options.serverUrl, {
    transports: ["websocket"],
    reconnection: false,
    autoConnect: false,
  });
  const socket = manager.socket("/", { auth: options.auth });
  const opening = createAlarm(clock);
  const unanswered = new Set<() => void>();
  let stopHeartbeatWatch = () => {};
  let lastHeardAt = 0;
  let closed = false;

  function close() {
    closed = true;
    opening.clear();
    stopHeartbeatWatch();
    socket.offAny().off().disconnect();
    for (const fail of unanswered) fail();
  }

  function die(why = unreachable()) {
    if (closed) return;
    close();
    options.onDead(why);
  }

  /** Closes the socket if nothing at all arrives for this long. The returned function cancels the watch. */
  function dieIfSilentFor(limitMs: number) {
    const alarm = createAlarm(clock);
    function check() {
      const leftMs = lastHeardAt + limitMs - clock.elapsed();
      if (leftMs > 0) alarm.set(leftMs, check);
      else die();
    }
    alarm.set(limitMs, check);
    return alarm.clear;
  }

  socket.on("connect", () => {
    opening.clear();
    stopHeartbeatWatch = dieIfSilentFor(HEARTBEAT.intervalMs + HEARTBEAT.timeoutMs);
    options.onOpen();
  });
  socket.on("connect_error", (error) => {
    const detail = errorDetailSchema.safeParse("data" in error && error.data);
    die(detail.success ? Refusal.from(detail.data) : undefined);
  });
  socket.on("disconnect", () => die());
  socket.onAny((event: string, payload: unknown) => options.onEvent(event, payload));
  manager.on("packet", () => (lastHeardAt = clock.elapsed()));
  manager.on("ping", () => {
    lastHeardAt = clock.elapsed();
    if (!closed) options.onHeartbeat();
  });
  opening.set(options.openWithinMs, die);
  socket.connect();

  return {
    close,

    send: <Event extends ClientEvent>(event: Event, payload: EventInput<Event>) =>
      void socket.emit<string>(event, payload),

    /** With `silenceLimitMs`, that much silence before the answer means a half-dead socket. */
    request: <Event extends ClientEvent>(event: Event, payload: EventInput<Event>, silenceLimitMs?: number) =>
      new Promise<EventReply<Event>>((resolve, reject) => {
        const stopWaiting = clock.after(ANSWER_TIMEOUT_MS, fail);
        const stopWatching = silenceLimitMs === undefined ? undefined : dieIfSilentFor(silenceLimitMs);
        function finish() {
          stopWaiting();
          stopWatching?.();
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
