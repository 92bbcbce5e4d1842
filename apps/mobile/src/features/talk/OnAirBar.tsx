import Headphones from "lucide-react-native/icons/headphones";
import Square from "lucide-react-native/icons/square";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { IconButton, radius, size, space, Text, useColors } from "@/ui";
import { LevelMeter } from "./LevelMeter";
import { type OnAir, useOnAir } from "./useOnAir";

/** Floats above the tab bar on every tab but Talk, so that no voice and no open microphone goes unseen. */
export function OnAirBar({ onOpen }: { onOpen: () => void }) {
  const colors = useColors();
  const onAir = useOnAir();
  if (!onAir) return null;
  const urgent = onAir.side === "own" || onAir.talk.emergency;
  return (
    <View style={[styles.bar, { backgroundColor: urgent ? colors.danger : colors.success }]}>
      <LevelMeter side={onAir.side} color="onFill" />
      <Pressable role="button" onPress={() => onOpen()} style={styles.words}>
        <Text variant="label" color="onFill" numberOfLines={1}>
          {onAir.words}
        </Text>
      </Pressable>
      <Control onAir={onAir} />
    </View>
  );
}

function Control({ onAir }: { onAir: OnAir }) {
  const { t } = useTranslation();
  const { receiver, button, broadcast } = useAccount().talk;
  const muted = useStore(receiver.store, (state) => state.muted);
  const listening = useStore(broadcast.store, (state) => state.listening);

  if (onAir.side === "own")
    return <IconButton icon={Square} label={t("talk.stop")} color="onFill" onPress={button.stop} />;
  if (onAir.talk.mode === "broadcast" && !listening) {
    return <IconButton icon={Headphones} label={t("talk.listen")} color="onFill" onPress={broadcast.listen} />;
  }
  return (
    <IconButton
      icon={muted ? VolumeX : Volume2}
      label={t(muted ? "talk.unmute" : "talk.mute")}
      color="onFill"
      onPress={() => receiver.setMuted(!muted)}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginHorizontal: space.sm,
    marginVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.capsule,
    boxShadow: "0 2px 8px rgba(0,0,0,0.25)",
  },
  words: { flex: 1, minHeight: size.touch, justifyContent: "center" },
});
