import Headphones from "lucide-react-native/icons/headphones";
import Square from "lucide-react-native/icons/square";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { IconButton } from "@/ui";
import { FloatingBar } from "./FloatingBar";
import { LevelMeter } from "./LevelMeter";
import type { OnAir } from "./useOnAir";

/** Shows who has the floor on every screen but Talk, so that no voice and no open microphone goes unseen. */
export function OnAirBar({ onAir, onOpen }: { onAir: OnAir; onOpen: () => void }) {
  const urgent = onAir.side === "own" || onAir.talk.emergency;
  return (
    <FloatingBar
      fill={urgent ? "danger" : "success"}
      leading={<LevelMeter side={onAir.side} color="onFill" />}
      title={onAir.words}
      onOpen={onOpen}
    >
      <Control onAir={onAir} />
    </FloatingBar>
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
