import type { TalkKind } from "@pushtalk/client";
import { isKnown, type Talk, talkModeSchema } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";

export type OnAir = { words: string } & ({ side: "own"; kind: TalkKind } | { side: "other"; talk: Talk });

/** Who has the floor now, in words, or undefined while it is free. What is played afterwards is in `usePlayback`. */
export function useOnAir(): OnAir | undefined {
  const { t } = useTranslation();
  const { transmitter, receiver } = useAccount().talk;
  const transmission = useStore(transmitter.store);
  const talk = useStore(receiver.store, ({ live }) => live);

  if (transmission.phase === "talking") {
    const { kind, linkLost } = transmission;
    if (kind === "broadcast" && linkLost) return { side: "own", kind, words: t("speaking.offAir") };
    return { side: "own", kind, words: t(kind === "broadcast" ? "talk.youAreLive" : "talk.youAreTalking") };
  }
  if (!talk || transmitter.isOwn(talk.id)) return undefined;
  const key = talk.emergency ? "isEmergency" : talk.mode === "broadcast" ? "isBroadcasting" : "isTalking";
  const said = t(`talk.${key}`, { name: talk.speakerName ?? t("common.deletedUser") });
  const words = isKnown(talkModeSchema, talk.mode) ? said : `${said} · ${t("common.updateToSee")}`;
  return { side: "other", talk, words };
}
