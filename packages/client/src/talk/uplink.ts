import {
  type AudioPacket,
  createAlarm,
  type ErrorDetail,
  type GroupId,
  PACKET_MS,
  Refusal,
  type SessionId,
  TALK_LIMITS,
  type TalkEnding,
} from "@pushtalk/protocol";
import type { AccountContext } from "../context";

export type TalkKind = "ptt" | "emergency" | "broadcast";

export type UplinkOutcome =
  | { type: "ended"; reason: TalkEnding["reason"]; deliveredMs: number }
  | { type: "refused"; error: ErrorDetail }
  /** The server was not reached again. At least this much had got through. */
  | { type: "lost"; deliveredMs: number };

const CONFIRM_PAUSE_MS = 500;
/** Past the server's own limit, by when it has surely freed the floor. */
const GIVE_UP_GRACE_MS = 1_500;
/** A broadcast that comes back sends only this much of what it missed. */
const BROADCAST_BACKLOG_PACKETS = 3;

export type Uplink = ReturnType<typeof createUplink>;

/**
 * Gets one talk to the server. Audio goes out without waiting for the grant, and is kept until the server has
 * confirmed it. Starting is repeatable, so the same request asks for the floor, resumes, and learns how far it got.
 */
export function createUplink(
  { connection, clock }: AccountContext,
  target: { groupId: GroupId; sessionId: SessionId },
  kind: TalkKind,
  onOutcome: (outcome: UplinkOutcome) => void,
) {
  const mode = kind === "broadcast" ? "broadcast" : "ptt";
  const confirming = createAlarm(clock);
  const givingUp = createAlarm(clock);
  const stopQuickRetries = connection.retryQuickly();
  let unconfirmed: AudioPacket[] = [];
  let nextSeq = 0;
  let confirmedSeq = 0;
  let finished = false;
  let over = false;

  function end(outcome: UplinkOutcome) {
    if (over) return;
    over = true;
    confirming.clear();
    givingUp.clear();
    stopQuickRetries();
    onOutcome(outcome);
  }

  const waitForServer = () =>
    givingUp.set(TALK_LIMITS[mode].silenceMs + GIVE_UP_GRACE_MS, () => {
      // In case the socket still carries anything one way.
      connection.send(`${mode}.stop`, target);
      end({ type: "lost", deliveredMs: confirmedSeq * PACKET_MS });
    });

  function refusedWith(error: unknown) {
    if (over || !(error instanceof Refusal)) return;
    const { code, reason, nextSeq: reachedSeq = 0 } = error.detail;
    if (reason) end({ type: "ended", reason, deliveredMs: reachedSeq * PACKET_MS });
    else if (code === "unavailable") confirming.set(CONFIRM_PAUSE_MS, resume);
    else if (confirmedSeq > 0) end({ type: "lost", deliveredMs: confirmedSeq * PACKET_MS });
    else end({ type: "refused", error: error.detail });
  }

  // Asked again only after a grant: a second try while a refusal is on its way could take a floor that has come free.
  function confirm() {
    confirming.clear();
    const start = { ...target, fromSeq: confirmedSeq };
    const request =
      mode === "broadcast"
        ? connection.request("broadcast.start", start)
        : connection.request("ptt.start", { ...start, emergency: kind === "emergency" });
    request.then((reply) => {
      if (over) return;
      confirmedSeq = Math.max(confirmedSeq, reply.nextSeq);
      unconfirmed = unconfirmed.filter(({ seq }) => seq >= reply.nextSeq);
      waitForServer();
      confirming.set(CONFIRM_PAUSE_MS, finished ? resume : confirm);
    }, refusedWith);
  }

  // The socket's own group is the default, and this talk may outlive a change of group.
  const sendPacket = (packet: AudioPacket) => connection.send("ptt.frame", { ...target, ...packet });
  const sendStop = () => connection.send(`${mode}.stop`, target);

  function resume() {
    if (over || !connection.isOnline()) return;
    confirm();
    if (mode === "broadcast") unconfirmed = unconfirmed.slice(-BROADCAST_BACKLOG_PACKETS);
    for (const packet of unconfirmed) sendPacket(packet);
    if (finished) sendStop();
  }

  waitForServer();
  resume();

  return {
    /** Call on each new socket. */
    resume,

    add(payload: string) {
      if (over) return;
      const packet = { seq: nextSeq++, payload };
      unconfirmed.push(packet);
      sendPacket(packet);
    },

    finish() {
      finished = true;
      if (!over) sendStop();
    },

    /** The server has announced its end. */
    endedAs: ({ reason, durationMs }: TalkEnding) => end({ type: "ended", reason, deliveredMs: durationMs }),
  };
}
