import { createAlarm, type ErrorDetail, PACKET_MS, TALK_LIMITS } from "@pushtalk/protocol";
import type { AccountContext } from "../../context";
import { cutReasonOf, refusalNotice, type TalkNotice } from "./notice";
import { type OutgoingResult, type OutgoingTalk, sentMsOf } from "./outgoing-talk";
import { FINISHING_MS, type StartSending } from "./sending";
import type { UnsentTalks } from "./unsent-talks";
import type { UplinkOutcome, Uplinks } from "./uplink";

/** A refusal that costs no more speech than this came promptly, so the user simply says it again. */
const PROMPT_MS = TALK_LIMITS.staleStartMs;
/** A waiting talk is worth the battery that quick reconnects cost for this long after its release. */
const QUICK_RETRIES_MS = 2 * 60_000;

/** What the user is told when a talk that had to wait gets its result. */
export function lateNoticeOf({ header: { sessionId }, store }: OutgoingTalk, result: OutgoingResult) {
  const { spokenMs } = store.getState();
  if (result.type === "dropped") return null;
  if (result.type === "delivered") return { type: "delivered", sessionId, spokenMs } satisfies TalkNotice;
  const deliveredMs = sentMsOf(store.getState());
  return { type: "not_sent", sessionId, error: result.error, deliveredMs, spokenMs } satisfies TalkNotice;
}

/** Sends a talk live while it has the floor, and leaves the rest to the queue. The user is told what became of it. */
export function createTalkSending(
  { connection, clock }: AccountContext,
  uplinks: Uplinks,
  unsent: UnsentTalks,
): StartSending {
  return (groupId, kind, listener) => {
    const { talk, drop, fail } = unsent.begin(groupId, kind === "emergency");
    const { sessionId } = talk.header;
    const finishing = createAlarm(clock);
    const quickRetries = createAlarm(clock);
    const stopQuickRetries = connection.retryQuickly();
    const stopWatchingLink = connection.store.subscribe(({ status }) => {
      // On a new socket the link counts as back, though the talk may have to catch up.
      if (status !== "connecting" && unsent.takesUploads()) listener.onLink({ linkLost: status !== "online" });
    });
    let told: "nothing" | "waiting" | "all" = "nothing";

    function tell(notice: TalkNotice | null) {
      if (told === "all") return;
      told = notice?.type === "waiting" ? "waiting" : "all";
      finishing.clear();
      listener.onNotice(notice);
    }

    function tellSent() {
      const { spokenMs } = talk.store.getState();
      if (told === "waiting") tell({ type: "delivered", sessionId, spokenMs });
      else if (spokenMs < TALK_LIMITS.ptt.durationMs) tell({ type: "sent", sessionId, kind });
      else tell({ type: "cut_short", sessionId, kind, why: "time_limit", deliveredMs: spokenMs, spokenMs });
    }

    function tellWaiting() {
      if (told !== "nothing") return;
      if (unsent.wentOutWhole(talk)) return tellSent();
      talk.store.setState({ delayed: true });
      tell({ type: "waiting", sessionId });
    }

    /** Nothing from `nextSeq` on may be heard. If that is much, or old news, it is kept for the user to see. */
    function stopAt(nextSeq: number, error: ErrorDetail, notice: TalkNotice) {
      const lostMs = talk.store.getState().spokenMs - nextSeq * PACKET_MS;
      if (lostMs > PROMPT_MS || (lostMs > 0 && (told === "waiting" || !listener.isLatest()))) return fail(error);
      tell(notice);
      talk.cutAt(nextSeq);
      if (nextSeq === 0) {
        talk.settle({ type: "dropped" });
        drop();
      }
    }

    function leaveFloor(outcome: UplinkOutcome) {
      if (outcome.type === "refused") return stopAt(0, outcome.error, refusalNotice(outcome.error));
      const { nextSeq } = outcome;
      const { source, spokenMs, packetCount } = talk.store.getState();
      const deliveredMs = Math.min(outcome.type === "ended" ? outcome.deliveredMs : nextSeq * PACKET_MS, spokenMs);
      const why = outcome.type === "ended" ? cutReasonOf(outcome.reason) : "link_lost";
      // A packet that the server dropped leaves a gap, so the length says more than the last `seq` does.
      talk.noteSent(deliveredMs < spokenMs ? Math.floor(deliveredMs / PACKET_MS) : packetCount);

      if (why !== "link_lost" || (!unsent.takesUploads() && !unsent.wentOutWhole(talk))) {
        const reason = outcome.type === "ended" ? outcome.reason : "silence";
        const error = { code: "ended", message: "That talk is over.", reason, nextSeq } as const;
        stopAt(nextSeq, error, { type: "cut_short", sessionId, kind, why, deliveredMs, spokenMs });
      } else if (unsent.wentOutWhole(talk)) {
        tellSent();
      } else if (source === "recording") {
        talk.store.setState({ delayed: true });
      }
    }

    const uplink = uplinks.open(
      { ...talk.header, kind },
      {
        onConfirmed(nextSeq, isNewSocket, gapEndSeq = 0) {
          talk.noteSent(nextSeq);
          const repairSeq = isNewSocket ? nextSeq : gapEndSeq;
          if (isNewSocket || repairSeq > talk.store.getState().repairSeq)
            talk.store.setState({ repairSeq, presumedSeq: repairSeq });
        },
        onOutcome(outcome) {
          leaveFloor(outcome);
          talk.store.setState({ onFloor: false, presumedSeq: outcome.type === "refused" ? 0 : outcome.nextSeq });
        },
      },
    );

    talk.store.subscribe(({ result }, before) => {
      if (!result || before.result) return;
      uplink.abandon();
      quickRetries.clear();
      stopQuickRetries();
      stopWatchingLink();
      if (result.type === "delivered") tellSent();
      else tell(lateNoticeOf(talk, result));
      talk.store.setState({ onFloor: false });
    });

    return {
      sessionId,

      add(payload) {
        talk.add(payload);
        uplink.add(payload);
      },

      finish() {
        talk.finish();
        uplink.finish();
        stopWatchingLink();
        const { result, onFloor } = talk.store.getState();
        if (result) return;
        quickRetries.set(QUICK_RETRIES_MS, stopQuickRetries);
        if (!onFloor && !connection.isOnline()) tellWaiting();
        else if (unsent.takesUploads()) finishing.set(FINISHING_MS, tellWaiting);
      },
    };
  };
}
