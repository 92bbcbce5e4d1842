import type { TalkNotice } from "@pushtalk/client";
import EarOff from "lucide-react-native/icons/ear-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount, useConnectionStatus } from "@/client";
import { useErrorText } from "@/i18n/useErrorText";
import { openSystemSettings } from "@/platform/systemSettings";
import { Button, Icon, Notice, radius, space, Text, useColors } from "@/ui";
import { clockText } from "./clockText";

/** What became of the last press, when that needs saying. */
export function TalkNotices() {
  const { t } = useTranslation();
  const { transmitter, unheard } = useAccount().talk;
  const transmission = useStore(transmitter.store);
  const isUnheard = useStore(unheard, ({ sessionId }) => sessionId !== null);
  const offline = useConnectionStatus() === "offline";

  if (transmission.phase === "talking" && offline) return <Notice tone="warning" message={t("talk.linkLost")} />;
  if (isUnheard) return <Unheard />;
  const notice = transmission.phase === "idle" && transmission.notice;
  if (!notice || (offline && notice.type === "channel_free")) return null;
  return <PressNotice notice={notice} />;
}

function PressNotice({ notice }: { notice: TalkNotice }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  switch (notice.type) {
    case "sent":
      return null;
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
    case "cut_short":
      return <CutShort {...notice} />;
    default:
      return <Notice message={t(`talk.${notice.type}`)} />;
  }
}

function CutShort({ sessionId, kind, why, deliveredMs, spokenMs }: Extract<TalkNotice, { type: "cut_short" }>) {
  const { t } = useTranslation();
  const { log } = useAccount().talk;
  // Once the server is reached again it knows better than the last confirmation.
  const loggedMs = useStore(
    log.store,
    ({ entries }) => entries.find(({ talk }) => talk.id === sessionId)?.talk.durationMs,
  );
  const throughMs = Math.max(deliveredMs, loggedMs ?? 0);

  if (why === "time_limit" && (kind === "broadcast" || throughMs >= spokenMs)) {
    return (
      <Notice tone="warning" message={t(kind === "broadcast" ? "talk.cut_broadcast_limit" : "talk.cut_time_limit")} />
    );
  }
  const reason = t(`talk.cut_${why === "silence" ? "link_lost" : why}`);
  const extent =
    throughMs > 0
      ? t("talk.partThrough", { delivered: clockText(throughMs), spoken: clockText(Math.max(spokenMs, throughMs)) })
      : t("talk.nothingThrough");
  return <Notice tone="error" message={kind === "broadcast" ? reason : `${reason} ${extent}`} />;
}

function Unheard() {
  const { t } = useTranslation();
  const { danger } = useColors();
  return (
    <View role="alert" style={[styles.unheard, { backgroundColor: danger }]}>
      <Icon glyph={EarOff} color="onFill" size={24} />
      <Text variant="title" color="onFill" style={styles.words}>
        {t("talk.nobodyHeard")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  unheard: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.field,
  },
  words: { flexShrink: 1 },
});
