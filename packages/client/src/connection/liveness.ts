import { type Clock, createAlarm } from "@pushtalk/protocol";

/** With two round trips added, this much silence after a question puts the socket in doubt. */
const DOUBT_AFTER_MS = 600;
/** A mobile link stalls for up to ten seconds in ordinary use, and its socket then goes on. */
const LONGEST_DOUBT_MS = 10_000;
const HEARTBEAT_GRACE_MS = 500;

interface LivenessOptions {
  heartbeatMs: number;
  roundTripMs(): number;
  /** Send something that the server answers at once. */
  probe(): void;
  onDoubt(): void;
  /** A socket that was in doubt has been heard. */
  onRecovered(): void;
  onDead(): void;
}

export type Liveness = ReturnType<typeof watchLiveness>;

/**
 * Judges an open socket by its silence. When something is overdue the socket is probed, then doubted, and at last
 * given up. Anything that arrives meanwhile clears it.
 */
export function watchLiveness(clock: Clock, options: LivenessOptions) {
  const alarm = createAlarm(clock);
  let phase: "trusted" | "probed" | "doubted" | "over" = "trusted";
  let dueAt = Infinity;
  let alarmAt = Infinity;

  /** The alarm is set only to go off sooner, so that a stream of packets does not cost a timer each. */
  function waitUntil(time: number) {
    dueAt = time;
    if (alarm.pending && alarmAt <= time) return;
    alarmAt = time;
    alarm.set(time - clock.elapsed(), () => (dueAt > alarmAt ? waitUntil(dueAt) : worsen()));
  }

  function enter(next: typeof phase, forMs: number) {
    phase = next;
    waitUntil(clock.elapsed() + forMs);
  }

  const trust = () => enter("trusted", options.heartbeatMs + HEARTBEAT_GRACE_MS);

  function probed() {
    if (phase === "trusted") enter("probed", DOUBT_AFTER_MS + 2 * options.roundTripMs());
  }

  function stop() {
    phase = "over";
    alarm.clear();
  }

  function worsen() {
    if (phase === "trusted") {
      probed();
      options.probe();
    } else if (phase === "probed") {
      enter("doubted", LONGEST_DOUBT_MS);
      options.onDoubt();
    } else {
      options.onDead();
      stop();
    }
  }

  trust();

  return {
    stop,
    isInDoubt: () => phase === "doubted",
    /** Something has been sent that the server answers at once. */
    probed,

    expectWithin(waitMs: number) {
      if (phase === "trusted") waitUntil(Math.min(dueAt, clock.elapsed() + waitMs));
    },

    heard() {
      if (phase === "over") return;
      const wasDoubted = phase === "doubted";
      trust();
      if (wasDoubted) options.onRecovered();
    },
  };
}
