import { type Clock, createAlarm, type Handshake } from "@pushtalk/protocol";
import { backoffMs, jitteredMs } from "./backoff";
import type { Network, PingResult } from "./network";
import type { Socket, SocketEnd } from "./socket";

const QUICK_PAUSE_MS = 300;
/** Most outages on a road are over by then. Afterwards the pause grows, to spare the battery. */
const QUICK_FOR_MS = 90_000;
const PAUSE_DOUBLES_EVERY_MS = 20_000;
const LONGEST_QUICK_PAUSE_MS = 20_000;
const LONGEST_BACKOFF_MS = 8_000;
/** TCP, TLS and the upgrade take a round trip each before the server is reached, and one more is spare. */
const HANDSHAKE_TRIPS = 4;
const FIRST_ATTEMPT_GRACE_MS = 500;
const FIRST_PATIENCE_MS = 2_000;
const LONGEST_PATIENCE_MS = 15_000;
/** Chromium delays a new socket by up to 5 s × 2^(failures − 16), counting the failures of the last few minutes. */
const UNTHROTTLED_FAILURES = 8;
const THROTTLED_SOCKET_PAUSE_MS = 30_000;
/** A socket cannot tell a dead link from a proxy whose server is down, so one retry in this many asks over HTTP. */
const RETRIES_PER_PING = 8;

interface DialerOptions {
  handshake(): Handshake;
  roundTripMs(): number;
  isListening(): boolean;
  isSpeaking(): boolean;
  onOpened(socket: Socket, tookMs: number): void;
  onFailed(end: SocketEnd): void;
}

const newOutage = (since: number) => ({
  since,
  tries: 0,
  failures: 0,
  /** Counts the waits for a server that may be slow. Each makes the next one longer. */
  slowWaits: 0,
  /** The server is down or overloaded, so it is every device that is reconnecting. */
  isServerAway: false,
});

/**
 * Tries until a socket opens. The oldest attempt is kept, in case the link is only slow. A second one is renewed beside
 * it, in case the first was lost on the way. docs/architecture.md gives the pace of each case.
 */
export function createDialer(clock: Clock, network: Network, options: DialerOptions) {
  const nextTry = createAlarm(clock);
  let attempts: { socket: Socket; hasReached: boolean }[] = [];
  let cancelPing = () => {};
  let outage = newOutage(0);
  let socketsSinceOpen = 0;
  let lastSocketAt = -Infinity;

  // Speakers are few, so they need not spare a server that is starting.
  const isQuick = () => options.isSpeaking() || (options.isListening() && !outage.isServerAway);

  function pauseMs() {
    if (!isQuick()) return backoffMs(outage.failures, LONGEST_BACKOFF_MS);
    const doublings = Math.max(0, clock.elapsed() - outage.since - QUICK_FOR_MS) / PAUSE_DOUBLES_EVERY_MS;
    return jitteredMs(Math.min(QUICK_PAUSE_MS * 2 ** doublings, LONGEST_QUICK_PAUSE_MS));
  }

  function waitPatiently() {
    const patienceMs = FIRST_PATIENCE_MS * 2 ** outage.slowWaits + HANDSHAKE_TRIPS * options.roundTripMs();
    nextTry.set(Math.min(patienceMs, LONGEST_PATIENCE_MS), () => {
      outage.slowWaits++;
      tryAgain();
    });
  }

  function keepOnly(isKept: (attempt: (typeof attempts)[number], index: number) => boolean) {
    cancelPing();
    const kept = attempts.filter(isKept);
    for (const attempt of attempts) if (!kept.includes(attempt)) attempt.socket.close();
    attempts = kept;
  }

  function stop() {
    nextTry.clear();
    keepOnly(() => false);
  }

  function failed(end: SocketEnd) {
    if (end.cause !== "timeout") {
      if (end.cause === "server") outage.isServerAway = true;
      const askedMs = end.cause === "server" ? (end.refusal?.detail.retryAfterSec ?? 0) * 1000 : 0;
      nextTry.set(askedMs + pauseMs(), tryAgain);
      outage.failures++;
    }
    options.onFailed(end);
  }

  function openSocket(isServerUp = false) {
    const startedAt = (lastSocketAt = clock.elapsed());
    const socket = network.openSocket(options.handshake());
    const attempt = { socket, hasReached: false };
    attempts.push(attempt);
    socketsSinceOpen++;

    socket.on("reached", () => {
      attempt.hasReached = true;
      keepOnly(({ hasReached }) => hasReached);
      waitPatiently();
    });
    socket.on("opened", () => {
      attempts = attempts.filter((other) => other !== attempt);
      socketsSinceOpen = 0;
      stop();
      options.onOpened(socket, clock.elapsed() - startedAt);
    });
    socket.on("ended", (end) => {
      if (!attempts.includes(attempt)) return;
      attempts = attempts.filter((other) => other !== attempt);
      // If HTTP has just worked, the link is not what refuses the socket.
      failed(isServerUp && end.cause === "network" ? { cause: "server" } : end);
    });
  }

  function pingAnswered(result: PingResult) {
    if (result !== "server_up") return failed({ cause: result === "server_down" ? "server" : "network" });
    keepOnly(() => false);
    waitPatiently();
    openSocket(true);
  }

  function shouldPing() {
    if (!network.throttlesFailedSockets)
      return isQuick() && outage.failures > 0 && outage.tries % RETRIES_PER_PING === 0;
    // A browser also holds a second socket back until the first has connected or failed.
    if (attempts.some(({ hasReached }) => !hasReached)) return true;
    return socketsSinceOpen >= UNTHROTTLED_FAILURES && clock.elapsed() - lastSocketAt < THROTTLED_SOCKET_PAUSE_MS;
  }

  function tryAgain() {
    keepOnly((_attempt, index) => index === 0);
    const graceMs = outage.tries++ === 0 ? FIRST_ATTEMPT_GRACE_MS : 0;
    // Silence after refusals may be a server that has just started, and has every device at its door.
    if (!isQuick() || outage.failures > 0) waitPatiently();
    else nextTry.set(graceMs + pauseMs() + HANDSHAKE_TRIPS * options.roundTripMs(), tryAgain);
    if (shouldPing()) cancelPing = network.ping(pingAnswered);
    else openSocket();
  }

  return {
    stop,
    isDialing: () => nextTry.pending,

    /** Tries at once, and goes on at the pace of a new outage. */
    start() {
      outage = newOutage(clock.elapsed());
      tryAgain();
    },

    /** Starts after a short pause, since other devices may have lost their sockets at the same moment. */
    startAfter({ cause }: SocketEnd) {
      outage = { ...newOutage(clock.elapsed()), isServerAway: cause === "server" };
      nextTry.set(pauseMs(), tryAgain);
    },
  };
}
