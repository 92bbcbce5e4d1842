import type { TalkNotice } from "@pushtalk/client";
import type { SessionId } from "@pushtalk/protocol";
import { useStore } from "zustand";
import { useAccount, useConnectionStatus } from "@/client";

type Trouble = { type: "noSound" | "recording" | "broadcastUnheard" } | { type: "broadcastBack"; lostMs: number };

export type TalkNews =
  /** The user is speaking, and something is wrong. */
  | { about: "trouble"; trouble: Trouble }
  | { about: "unheard"; sessionId: SessionId }
  | { about: "press"; notice: TalkNotice };

/** Gives what the user needs to know about their own talk, if anything. */
export function useTalkNews(): TalkNews | undefined {
  const { transmitter, unheard, unsent } = useAccount().talk;
  const transmission = useStore(transmitter.store);
  const unheardId = useStore(unheard, ({ sessionId }) => sessionId);
  const offline = useConnectionStatus() === "offline";
  const notice = transmission.phase === "idle" ? transmission.notice : null;
  const isStillUnsent = useStore(unsent.store, ({ talks }) =>
    talks.some(({ sessionId }) => notice && "sessionId" in notice && notice.sessionId === sessionId),
  );

  if (transmission.phase === "talking") {
    const { kind, noSound, linkLost, lostMs } = transmission;
    if (noSound) return { about: "trouble", trouble: { type: "noSound" } };
    if (linkLost)
      return { about: "trouble", trouble: { type: kind === "broadcast" ? "broadcastUnheard" : "recording" } };
    return lostMs ? { about: "trouble", trouble: { type: "broadcastBack", lostMs } } : undefined;
  }
  if (unheardId) return { about: "unheard", sessionId: unheardId };
  if (!notice || notice.type === "delivered" || (notice.type === "sent" && !notice.lostMs)) return undefined;
  if ((notice.type === "waiting" || notice.type === "not_sent") && !isStillUnsent) return undefined;
  return offline && notice.type === "channel_free" ? undefined : { about: "press", notice };
}
