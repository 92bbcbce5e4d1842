import { isKnown, talkModeSchema } from "@pushtalk/protocol";
import { listeningStatusOf, type TalkEntry } from "@pushtalk/client";
import Play from "lucide-react-native/icons/play";
import Radio from "lucide-react-native/icons/radio";
import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { useFormat } from "@/i18n/useFormat";
import { Icon, opacity, radius, showToast, size, space, Text, themedStyles } from "@/ui";
import { clockText } from "./clockText";
import { HeardBy } from "./HeardBy";

export function TalkRow({ entry }: { entry: TalkEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { talk, userId } = useAccount();
  const { id, mode, emergency, speakerName, startedAt, durationMs } = entry.talk;
  const playing = useStore(talk.receiver.store, ({ requestedIds }) => requestedIds.includes(id));
  const time = useFormat().time(startedAt);
  const listeningStatus = listeningStatusOf(entry, userId);
  const missed = listeningStatus === "missed" || listeningStatus === "partly_missed";
  const name = listeningStatus === "own" ? t("talk.you") : (speakerName ?? t("common.deletedUser"));
  const isBroadcast = mode === "broadcast";
  const isReplayable = mode === "ptt";
  const modeText = isKnown(talkModeSchema, mode) ? isBroadcast && t("talk.broadcast") : t("common.updateToSee");
  const kind = emergency ? t("talk.emergency") : modeText;

  async function replay() {
    if (playing) return talk.receiver.stopReplay(id);
    const result = await talk.receiver.replay(id);
    if (result === "gone") showToast(t("talk.gone"));
    if (result === "offline") showToast(t("talk.fetchOffline"));
  }

  return (
    <View style={styles.row}>
      <Pressable
        role={isReplayable ? "button" : undefined}
        aria-label={!isReplayable ? undefined : playing ? t("talk.stopPlaying") : t("talk.play", { name, time })}
        disabled={!isReplayable}
        onPress={() => void replay()}
        style={({ pressed }) => [styles.replay, pressed && styles.pressed]}
      >
        <View style={[styles.disc, (missed || playing) && styles.filled]}>
          <Icon
            glyph={!isReplayable ? Radio : playing ? Square : Play}
            color={missed || playing ? "onFill" : "secondary"}
            size={16}
          />
        </View>
        <View style={styles.lines}>
          <Text variant="name" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color={emergency ? "errorText" : "muted"}>
            {[kind, time, clockText(Math.max(1000, durationMs, entry.storedMs))].filter(Boolean).join(" · ")}
          </Text>
        </View>
      </Pressable>
      {listeningStatus === "own" && <HeardBy entry={entry} />}
      {missed && (
        <Text
          variant="tag"
          color="errorText"
          style={styles.missed}
          onPress={isReplayable ? () => void replay() : undefined}
        >
          {t(`talk.${listeningStatus}`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  replay: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: 10 },
  pressed: { opacity: opacity.pressed },
  disc: {
    width: size.avatar,
    height: size.avatar,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  filled: { backgroundColor: colors.primary },
  lines: { flex: 1 },
  missed: {
    overflow: "hidden",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.errorPanel,
  },
}));
