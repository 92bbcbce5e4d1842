import type { TalkNotice } from "@pushtalk/client";
import type { SessionId } from "@pushtalk/protocol";
import EarOff from "lucide-react-native/icons/ear-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import MicOff from "lucide-react-native/icons/mic-off";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { useErrorText } from "@/i18n/useErrorText";
import { openSystemSettings } from "@/platform/systemSettings";
import { Button, Notice } from "@/ui";
import { clockText, partTexts } from "./clockText";
import { type TalkNews, useTalkNews } from "./useTalkNews";
import { useWhyNotSent } from "./useWhyNotSent";

/** What is becoming of the user's words, or became of their last press, when that needs saying. */
export function TalkNotices() {
  const news = useTalkNews();
  if (!news) return null;
  if (news.about === "trouble") return <Trouble {...news} />;
  return news.about === "unheard" ? <Unheard sessionId={news.sessionId} /> : <PressNotice notice={news.notice} />;
}

function Trouble({ trouble }: Extract<TalkNews, { about: "trouble" }>) {
  const { t } = useTranslation();
  switch (trouble.type) {
    case "noSound":
      return <Notice tone="error" icon={MicOff} message={t("speaking.noSoundNow")} />;
    case "recording":
      return <Notice tone="warning" message={t("speaking.recording")} />;
    case "broadcastUnheard":
      return <Notice tone="error" icon={EarOff} message={t("speaking.broadcastUnheard")} />;
    case "broadcastBack":
      return <Notice tone="warning" message={t("speaking.broadcastBack", { lost: clockText(trouble.lostMs) })} />;
  }
}

function PressNotice({ notice }: { notice: TalkNotice }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const whyNotSent = useWhyNotSent();
  switch (notice.type) {
    case "delivered":
      return null;
    case "sent":
      return <Notice tone="warning" message={t("speaking.broadcastMissed", { lost: clockText(notice.lostMs ?? 0) })} />;
    case "waiting":
      return <Notice tone="warning" icon={Hourglass} message={t("speaking.saved")} />;
    case "no_sound":
      return <Notice tone="error" icon={MicOff} message={t("speaking.noSoundAfter")} />;
    case "busy":
    case "microphone_failed":
      return <Notice tone="error" message={t(`talk.${notice.type}`)} />;
    case "offline":
      return <Notice tone="error" message={t("talk.notOnline")} />;
    case "refused":
      return <Notice tone="error" message={errorText(notice.error)} />;
    case "microphone_denied":
      return (
        <Notice tone="error" message={t("talk.microphone_denied")}>
          {openSystemSettings && (
            <Button variant="outline" label={t("talk.openSettings")} onPress={openSystemSettings} />
          )}
        </Notice>
      );
    case "not_sent":
      return <PartlyThrough reason={whyNotSent(notice.error)} {...notice} />;
    case "cut_short":
      return <CutShort {...notice} />;
    default:
      return <Notice message={t(`talk.${notice.type}`)} />;
  }
}

function CutShort(notice: Extract<TalkNotice, { type: "cut_short" }>) {
  const { t } = useTranslation();
  const { kind, why, deliveredMs, spokenMs } = notice;
  if (why === "time_limit" && (kind === "broadcast" || deliveredMs >= spokenMs)) {
    return (
      <Notice tone="warning" message={t(kind === "broadcast" ? "talk.cut_broadcast_limit" : "talk.cut_time_limit")} />
    );
  }
  const reason = t(why === "app_closed" ? "speaking.cut_app_closed" : `talk.cut_${why}`);
  if (kind !== "broadcast") return <PartlyThrough reason={reason} {...notice} />;
  const missed = why === "link_lost" && t("speaking.broadcastMissed", { lost: clockText(spokenMs - deliveredMs) });
  return <Notice tone="error" message={missed ? `${reason} ${missed}` : reason} />;
}

interface PartlyThroughProps {
  reason: string;
  sessionId: SessionId;
  deliveredMs: number;
  spokenMs: number;
}

function PartlyThrough({ reason, sessionId, deliveredMs, spokenMs }: PartlyThroughProps) {
  const { t } = useTranslation();
  // Once the server is reached again it knows better than the last confirmation.
  const throughMs = Math.max(deliveredMs, useLoggedTalk(sessionId)?.durationMs ?? 0);
  const { part: delivered, whole: spoken } = partTexts(throughMs, Math.max(spokenMs, throughMs));
  const extent = throughMs > 0 ? t("talk.partThrough", { delivered, spoken }) : t("talk.nothingThrough");
  return <Notice tone="error" message={`${reason} ${extent}`} />;
}

function Unheard({ sessionId }: { sessionId: SessionId }) {
  const { t } = useTranslation();
  const talk = useLoggedTalk(sessionId);
  return talk?.spooled === false || talk?.recipientCount === 0 ? (
    <Notice tone="error" icon={EarOff} message={t("talk.nobodyHeard")} />
  ) : (
    <Notice tone="warning" icon={EarOff} message={t("speaking.notHeardYet")} />
  );
}

function useLoggedTalk(sessionId: SessionId) {
  return useStore(
    useAccount().talk.log.store,
    ({ entries }) => entries.find(({ talk }) => talk.id === sessionId)?.talk,
  );
}
