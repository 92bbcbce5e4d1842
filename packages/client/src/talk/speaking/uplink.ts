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
import type { AccountContext } from "../../context";

export type TalkKind = "ptt" | "emergency" | "broadcast";

interface UplinkTarget {
  sessionId: SessionId;
  groupId: GroupId;
  kind: TalkKind;
  steadyStartedAt?: number;
  follows?: SessionId;
}

export type UplinkOutcome =
  | { type: "ended"; reason: TalkEnding["reason"]; deliveredMs: number; nextSeq: number }
  /** It never had the floor, and may not be heard. */
  | { type: "refused"; error: ErrorDetail }
  /** A bad link has cost it the floor, or has kept it from getting it. */
  | { type: "lost"; nextSeq: number };

interface UplinkListener {
  /**
   * The server has relayed everything before `nextSeq`, but for a gap that ends at `repairSeq`. After a new socket it may
   * have lost some of that again.
   */
  onConfirmed(nextSeq: number, isNewSocket: boolean, repairSeq?: number): void;
  /** This is called once, unless the uplink is abandoned first. */
  onOutcome(outcome: UplinkOutcome): void;
}

const CONFIRM_PAUSE_MS = 500;
/** This long past the server's own limit, it has surely freed the floor. */
const GIVE_UP_GRACE_MS = 1_500;
/** A broadcast that comes back sends only this much of what it missed. */
export const BROADCAST_BACKLOG_PACKETS = 3;
/** A backlog asks for an answer this often, so that a slow link is not taken for a dead one. */
const PACKETS_PER_CONFIRM = 5;

type UplinkContext = Pick<AccountContext, "connection" | "clock">;

/**
 * Sends one talk live, for as long as it has the floor. Audio goes out without waiting for the grant, and is kept until
 * the server has confirmed it. Starting is repeatable, so the same request asks for the floor, resumes, and learns how
 * far it got.
 */
function createUplink({ connection, clock }: UplinkContext, talk: UplinkTarget, listener: UplinkListener) {
  const { sessionId, groupId, kind, steadyStartedAt, follows } = talk;
  // The socket's own group is the default, and this talk may outlive a change of group.
  const target = { sessionId, groupId };
  const mode = kind === "broadcast" ? "broadcast" : "ptt";
  const confirming = createAlarm(clock);
  const givingUp = createAlarm(clock);
  const stopQuickRetries = connection.retryQuickly();
  let unconfirmed: AudioPacket[] = [];
  let nextSeq = 0;
  let confirmedSeq = 0;
  let unanswered = 0;
  let isNewSocket = false;
  let granted = false;
  let finished = false;
  let over = false;

  function abandon() {
    over = true;
    confirming.clear();
    givingUp.clear();
    stopQuickRetries();
  }

  function end(outcome: UplinkOutcome) {
    if (over) return;
    abandon();
    listener.onOutcome(outcome);
  }

  // No stop is sent for a lost floor, because listeners would take the talk for complete.
  const lose = () => end({ type: "lost", nextSeq: confirmedSeq });
  const waitForServer = () => givingUp.set(TALK_LIMITS[mode].silenceMs + GIVE_UP_GRACE_MS, lose);

  function refusedWith(error: unknown) {
    if (over || !(error instanceof Refusal)) return;
    const { code, reason, nextSeq: reachedSeq = 0 } = error.detail;
    if (reason) end({ type: "ended", reason, deliveredMs: reachedSeq * PACKET_MS, nextSeq: reachedSeq });
    else if (code === "unavailable") confirming.set(CONFIRM_PAUSE_MS, resend);
    else if (granted || code === "late") lose();
    else end({ type: "refused", error: error.detail });
  }

  // It is asked again only after a grant: a second try while a refusal is on its way could take a floor that has come free.
  function confirm() {
    confirming.clear();
    const start = { ...target, fromSeq: confirmedSeq };
    const followsStop = finished;
    const request =
      mode === "broadcast"
        ? connection.request("broadcast.start", start)
        : connection.request("ptt.start", { ...start, emergency: kind === "emergency", steadyStartedAt, follows });
    unanswered++;
    request
      .finally(() => unanswered--)
      .then((reply) => {
        if (over) return;
        granted = true;
        confirmedSeq = Math.max(confirmedSeq, reply.nextSeq);
        unconfirmed = unconfirmed.filter(({ seq }) => seq >= reply.nextSeq);
        waitForServer();
        // If the floor is still held after the stop, then the server has dropped that, and perhaps packets too.
        if (unanswered === 0) confirming.set(CONFIRM_PAUSE_MS, followsStop ? resend : confirm);
        listener.onConfirmed(confirmedSeq, isNewSocket, reply.repairSeq);
        isNewSocket = false;
      }, refusedWith);
  }

  const sendPacket = (packet: AudioPacket) => connection.send("ptt.frame", { ...target, ...packet });
  const sendStop = () => connection.send(`${mode}.stop`, target);

  function resend() {
    if (over || !connection.isOnline()) return;
    confirm();
    if (mode === "broadcast") unconfirmed = unconfirmed.slice(-BROADCAST_BACKLOG_PACKETS);
    for (const [index, packet] of unconfirmed.entries()) {
      sendPacket(packet);
      if (granted && (index + 1) % PACKETS_PER_CONFIRM === 0) confirm();
    }
    if (finished) sendStop();
  }

  waitForServer();
  resend();

  return {
    abandon,

    resumeOnNewSocket() {
      isNewSocket = true;
      resend();
    },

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
    endedAs: ({ reason, durationMs, packetCount = Math.ceil(durationMs / PACKET_MS) }: TalkEnding) =>
      end({ type: "ended", reason, deliveredMs: durationMs, nextSeq: packetCount }),
  };
}

export type Uplinks = ReturnType<typeof createUplinks>;

/** Keeps the uplinks that are under way told of new sockets, and of what the server announces. */
export function createUplinks(context: UplinkContext) {
  const uplinks = new Map<SessionId, ReturnType<typeof createUplink>>();
  // They resume in the order spoken, so that one talk's stop goes ahead of the next one's start.
  context.connection.onOpen(() => uplinks.forEach((uplink) => uplink.resumeOnNewSocket()));
  context.connection.on("talk.state", ({ ended }) => ended && uplinks.get(ended.sessionId)?.endedAs(ended));

  return {
    open(talk: UplinkTarget, listener: UplinkListener) {
      const uplink = createUplink(context, talk, {
        ...listener,
        onOutcome(outcome) {
          uplinks.delete(talk.sessionId);
          listener.onOutcome(outcome);
        },
      });
      uplinks.set(talk.sessionId, uplink);
      return {
        add: uplink.add,
        finish: uplink.finish,
        abandon() {
          uplinks.delete(talk.sessionId);
          uplink.abandon();
        },
      };
    },
  };
}
