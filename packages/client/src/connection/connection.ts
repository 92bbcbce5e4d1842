import {
  type ClientEvent,
  type Clock,
  createAlarm,
  type EventInput,
  type GroupId,
  PROTOCOL_VERSION,
  type Refusal,
  type ServerEvents,
} from "@pushtalk/protocol";
import { createNanoEvents } from "nanoevents";
import { createStore } from "zustand/vanilla";
import { unreachable } from "./api";
import { backoffMs } from "./backoff";
import { createCatchUp } from "./catch-up";
import { type SocketAttempt, openSocket } from "./socket";
import { createServerTime } from "./server-time";

/** `connecting` is a first try, `offline` comes after a failure, and `closed` means that no socket is wanted. */
type ConnectionStatus = "closed" | "connecting" | "online" | "offline";

const LONGEST_PAUSE_MS = 8_000;
const QUICK_RETRY_PAUSE_MS = 300;
const FIRST_OPEN_WITHIN_MS = 2_000;
const LONGEST_OPEN_WITHIN_MS = 15_000;
const SILENCE_LIMIT_MS = 1_200;
/** The server answers these without its database, so silence after one means that the socket is dead. */
const ANSWERED_AT_ONCE = new Set<ClientEvent>(["time", "ptt.start", "broadcast.start"]);
const CLOCK_CHECK_MS = 5 * 60_000;
const CLOCK_RECHECK_MS = 5_000;

interface ConnectionEvents {
  serverEvent(event: string, payload: unknown): void;
  opened(): void;
  eventsMissed(): void;
  refused(refusal: Refusal): void;
}

export type Connection = ReturnType<typeof createConnection>;

/** Keeps one socket open for the active group, and never gives up. */
export function createConnection(clock: Clock, serverUrl: string, token: string) {
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: "closed" }));
  const serverTime = createServerTime(clock);
  /** Follows the server's steady clock, which ignores changes of its date. */
  const steadyTime = createServerTime(clock);
  const events = createNanoEvents<ConnectionEvents>();
  const retry = createAlarm(clock);
  const recheck = createAlarm(clock);
  const catchUp = createCatchUp(clock);
  const quickRetryReasons = new Set<object>();
  let socket: SocketAttempt | undefined;
  let groupId: GroupId | undefined;
  let failures = 0;
  /** Counts the attempts that timed out. Each makes the next one wait longer, in case the network is only slow. */
  let timeouts = 0;

  const onlineSocket = () => (store.getState().status === "online" ? socket : undefined);

  function request<Event extends ClientEvent>(event: Event, payload: EventInput<Event>) {
    const silenceLimitMs = ANSWERED_AT_ONCE.has(event) ? SILENCE_LIMIT_MS + 2 * serverTime.roundTripMs() : undefined;
    return onlineSocket()?.request(event, payload, silenceLimitMs) ?? Promise.reject(unreachable());
  }

  async function checkClock() {
    recheck.clear();
    const answer = request("time", null);
    // A server that has yet to be updated has no steady clock, and its talks must still end.
    const steadyAnswer = () => answer.then(({ serverNow, steadyNow }) => ({ serverNow: steadyNow ?? serverNow }));
    await Promise.allSettled([serverTime.measure(() => answer), steadyTime.measure(steadyAnswer)]);
  }

  function beginCatchUp() {
    events.emit("eventsMissed");
    catchUp.begin();
  }

  function attempt() {
    retry.clear();
    catchUp.cancel();
    socket?.close();
    const openWithinMs = Math.min(
      FIRST_OPEN_WITHIN_MS * 2 ** timeouts + 5 * serverTime.roundTripMs(),
      LONGEST_OPEN_WITHIN_MS,
    );
    const startedAt = clock.elapsed();
    socket = openSocket(clock, {
      serverUrl,
      auth: { token, groupId, protocol: PROTOCOL_VERSION },
      openWithinMs,
      onEvent(event, payload) {
        if (event === "resync") beginCatchUp();
        else events.emit("serverEvent", event, payload);
      },
      onHeartbeat: () => serverTime.ageMs() > CLOCK_CHECK_MS && void checkClock(),
      onOpen() {
        failures = timeouts = 0;
        // The handshake takes at least two round trips, which gives an estimate until one is measured.
        serverTime.guessRoundTrip((clock.elapsed() - startedAt) / 2);
        store.setState({ status: "online" });
        void checkClock();
        events.emit("opened");
        beginCatchUp();
      },
      onDead(why) {
        if (!onlineSocket() && clock.elapsed() - startedAt > openWithinMs * 0.9) timeouts++;
        socket = undefined;
        catchUp.cancel();
        retry.set(backoffMs(failures++, quickRetryReasons.size > 0 ? QUICK_RETRY_PAUSE_MS : LONGEST_PAUSE_MS), attempt);
        store.setState({ status: "offline" });
        if (!why.worthRetrying) events.emit("refused", why);
      },
    });
  }

  return {
    store,
    serverTime,
    steadyTime,
    request,
    /** Settles once the server's clock has been measured, or could not be. */
    checkClock,
    isOnline: () => onlineSocket() !== undefined,
    onOpen: (listener: ConnectionEvents["opened"]) => events.on("opened", listener),
    /** Fires when the server refuses the handshake for a reason that trying again will not fix. */
    onRefused: (listener: ConnectionEvents["refused"]) => events.on("refused", listener),

    on<Event extends keyof ServerEvents>(wanted: Event, listener: ServerEvents[Event]) {
      events.on(
        "serverEvent",
        (event, payload) => event === wanted && (listener as (payload: unknown) => void)(payload),
      );
    },

    /** Runs at once whenever events may have been missed. */
    onEventsMissed: (listener: ConnectionEvents["eventsMissed"]) => events.on("eventsMissed", listener),
    /** Runs whenever events may have been missed, but lets missed talk have the link first. */
    onCatchUp: catchUp.subscribe,
    holdCatchUp: catchUp.setHeld,

    /** An event that is sent while offline is dropped. */
    send: <Event extends ClientEvent>(event: Event, payload: EventInput<Event>) => onlineSocket()?.send(event, payload),

    /** Tests the socket, or reconnects without waiting. Call it after a change of network or a wake-up. */
    check() {
      if (store.getState().status === "closed") return;
      failures = 0;
      if (!onlineSocket()) return attempt();
      void checkClock();
    },

    /** Measures the server's clock again because it may have been set, at most once in a few seconds. */
    recheckClock() {
      if (!recheck.pending) recheck.set(Math.max(0, CLOCK_RECHECK_MS - serverTime.ageMs()), () => void checkClock());
    },

    /** Retries quickly until the returned function is called. */
    retryQuickly() {
      const reason = {};
      quickRetryReasons.add(reason);
      return () => void quickRetryReasons.delete(reason);
    },

    openFor(activeGroupId: GroupId | undefined) {
      const { status } = store.getState();
      if (status !== "closed" && activeGroupId === groupId) return;
      groupId = activeGroupId;
      store.setState({ status: status === "offline" ? status : "connecting" });
      attempt();
    },

    close() {
      retry.clear();
      catchUp.cancel();
      store.setState({ status: "closed" });
      socket?.close();
      socket = undefined;
    },
  };
}
