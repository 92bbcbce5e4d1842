import type { SessionId } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";

/** Starts and stops the replay of a talk that is still on the device. */
export function useUnsentReplay(sessionId: SessionId) {
  const { t } = useTranslation();
  const { unsent, receiver } = useAccount().talk;
  const replayId = unsent.replayIdOf(sessionId);
  const playing = useStore(receiver.store, ({ requestedIds }) => requestedIds.includes(replayId));
  const toggle = () => (playing ? receiver.stopReplay(replayId) : void unsent.replay(sessionId, t("talk.you")));
  return { playing, toggle };
}
