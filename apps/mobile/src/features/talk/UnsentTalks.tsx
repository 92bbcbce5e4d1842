import type { UnsentTalk } from "@pushtalk/client";
import type { GroupId } from "@pushtalk/protocol";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useAccount } from "@/client";
import { useFormat } from "@/i18n/useFormat";
import { ConfirmSheet, Icon, IconButton, opacity, radius, size, space, Text, themedStyles } from "@/ui";
import { clockText, partTexts } from "./clockText";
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
  const styles = useStyles();
  const { sessionId, emergency, spokenAt, sentMs, spokenMs, status } = talk;
  const { unsent } = useAccount().talk;
  const { playing, toggle } = useUnsentReplay(sessionId);
  const [asking, setAsking] = useState(false);
  const time = useFormat().time(spokenAt);
  const failed = status === "failed";
  const { part: sent, whole: spoken } = partTexts(sentMs, spokenMs);

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={playing ? t("speaking.stopPlaying") : t("speaking.play", { time })}
        disabled={status === "recording"}
        onPress={toggle}
        style={({ pressed }) => [styles.replay, pressed && styles.pressed]}
      >
        <View style={[styles.disc, playing && styles.filled]}>
          <Icon glyph={playing ? Square : Play} color={playing ? "onFill" : "secondary"} size={16} />
        </View>
        <View style={styles.lines}>
          <Text variant="name" color={failed ? "errorText" : "announcementText"}>
            {t(!failed ? "speaking.waiting" : sentMs > 0 ? "speaking.partlySent" : "speaking.notSent")}
          </Text>
          <Text variant="caption" color={emergency ? "errorText" : "muted"}>
            {[emergency && t("talk.emergency"), time, t("speaking.progress", { sent, spoken })]
              .filter(Boolean)
              .join(" · ")}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={X}
        label={t(failed ? "chat.discard" : "speaking.cancel")}
        disabled={status === "recording"}
        onPress={() => setAsking(true)}
      />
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
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.xs,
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
}));
