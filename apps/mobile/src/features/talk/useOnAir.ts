import type { TalkKind } from "@pushtalk/client";
import { isKnown, type Talk, talkModeSchema } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";

export type OnAir = { words: string } & (
  | { side: "own"; kind: TalkKind }
  | { side: "other"; talk: Talk; holdsFloor: boolean }
);

/** Whose voice is on the channel, in words, or undefined while it is quiet. */
export function useOnAir(): OnAir | undefined {
  const { t } = useTranslation();
  const { transmitter, receiver } = useAccount().talk;
  const transmission = useStore(transmitter.store);
  const { live, audible } = useStore(receiver.store);

  if (transmission.phase === "talking") {
    const { kind } = transmission;
    return { side: "own", kind, words: t(kind === "broadcast" ? "talk.youAreLive" : "talk.youAreTalking") };
  }
  const talk = audible ?? live;
  if (!talk || transmitter.isOwn(talk.id)) return undefined;
  const key = talk.emergency ? "isEmergency" : talk.mode === "broadcast" ? "isBroadcasting" : "isTalking";
  const said = t(`talk.${key}`, { name: talk.speakerName ?? t("common.deletedUser") });
  const words = isKnown(talkModeSchema, talk.mode) ? said : `${said} · ${t("common.updateToSee")}`;
  return { side: "other", talk, holdsFloor: talk.id === live?.id, words };
}
