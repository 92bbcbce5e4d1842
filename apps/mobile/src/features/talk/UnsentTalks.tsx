import type { UnsentTalk } from "@pushtalk/client";
import type { GroupId } from "@pushtalk/protocol";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAccount } from "@/client";
import { useFormat } from "@/i18n/useFormat";
import { ConfirmSheet, IconButton, Text } from "@/ui";
import { clockText, partTexts } from "./clockText";
import { TalkRowFrame } from "./TalkRowFrame";
import { useUnsentReplay } from "./useUnsentReplay";

/** Gives the ids of the talks that `UnsentTalks` draws, so that a list can leave out its own rows for them. */
export function useUnsentIds(groupId: GroupId) {
  return useStore(
    useAccount().talk.unsent.store,
    useShallow(({ talks }) => talks.filter((talk) => talk.groupId === groupId).map(({ sessionId }) => sessionId)),
  );
}

/** Draws a row for each of the user's talks of which listeners lack a part, newest first. */
export function UnsentTalks({ groupId }: { groupId: GroupId }) {
  const { talks } = useStore(useAccount().talk.unsent.store);
  return talks
    .filter((talk) => talk.groupId === groupId)
    .map((talk) => <UnsentRow key={talk.sessionId} talk={talk} />)
    .reverse();
}

function UnsentRow({ talk }: { talk: UnsentTalk }) {
  const { t } = useTranslation();
  const { sessionId, emergency, spokenAt, sentMs, spokenMs, status } = talk;
  const { unsent } = useAccount().talk;
  const { playing, toggle } = useUnsentReplay(sessionId);
  const [asking, setAsking] = useState(false);
  const time = useFormat().time(spokenAt);
  const failed = status === "failed";
  const { part: sent, whole: spoken } = partTexts(sentMs, spokenMs);

  return (
    <>
      <TalkRowFrame
        glyph={playing ? Square : Play}
        standsOut={playing}
        playLabel={playing ? t("speaking.stopPlaying") : t("speaking.play", { time })}
        disabled={status === "recording"}
        onPress={toggle}
        trailing={
          <IconButton
            icon={X}
            label={t(failed ? "chat.discard" : "speaking.cancel")}
            disabled={status === "recording"}
            onPress={() => setAsking(true)}
          />
        }
      >
        <Text variant="name" color={failed ? "errorText" : "announcementText"}>
          {t(!failed ? "speaking.waiting" : sentMs > 0 ? "speaking.partlySent" : "speaking.notSent")}
        </Text>
        <Text variant="caption" color={emergency ? "errorText" : "muted"}>
          {[emergency && t("talk.emergency"), time, t("speaking.progress", { sent, spoken })]
            .filter(Boolean)
            .join(" · ")}
        </Text>
      </TalkRowFrame>
      <ConfirmSheet
        destructive
        visible={asking}
        title={t(failed ? "speaking.discardTitle" : "speaking.cancelTitle")}
        message={sentMs > 0 ? t("speaking.cancelRest", { sent: clockText(sentMs) }) : t("speaking.cancelAll")}
        confirmLabel={t("speaking.cancelConfirm")}
        closeLabel={t("speaking.keep")}
        onClose={() => setAsking(false)}
        onConfirm={() => {
          if (playing) toggle();
          void unsent.cancel(sessionId);
        }}
      />
    </>
  );
}
