import Hourglass from "lucide-react-native/icons/hourglass";
import Mic from "lucide-react-native/icons/mic";
import Moon from "lucide-react-native/icons/moon";
import Radio from "lucide-react-native/icons/radio";
import Siren from "lucide-react-native/icons/siren";
import Volume2 from "lucide-react-native/icons/volume-2";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAccount, useConnectionStatus } from "@/client";
import { useOnDuty } from "@/features/duty/useOnDuty";
import { type ColorName, type Glyph, Icon, radius, space, Text, useColors } from "@/ui";
import { CountdownRing, TalkClock } from "./Countdown";
import { HoldArea } from "./HoldArea";
import { useOnAir } from "./useOnAir";

const sizes = {
  full: { ring: 220, disc: 200, padding: space.xl, icon: 60, iconByClock: 44, words: "title" },
  medium: { ring: 148, disc: 132, padding: space.md, icon: 36, iconByClock: 20, words: "status" },
  /** A thumb hides all of it, so its words are left to the on-air bar. */
  small: { ring: 68, disc: 56, padding: 0, icon: 26, iconByClock: 26, words: undefined },
} as const;

interface Look {
  fill: ColorName;
  glyph: Glyph;
  words: string;
}

/** Each state has its own words and icon, so that colour is never the only sign. */
function useLook(): Look {
  const { t } = useTranslation();
  const { transmitter, button, preferences } = useAccount().talk;
  const transmission = useStore(transmitter.store);
  const { handsFree } = useStore(button.store);
  const { tapToTalk } = useStore(preferences);
  const status = useConnectionStatus();
  const onAir = useOnAir();
  const onDuty = useOnDuty();

  if (transmission.phase === "opening") return { fill: "primary", glyph: Hourglass, words: t("talk.opening") };
  if (transmission.phase === "talking") {
    if (transmission.kind === "broadcast" && transmission.linkLost)
      return { fill: "transmitting", glyph: WifiOff, words: t("talk.offline") };
    if (transmission.kind === "broadcast") return { fill: "transmitting", glyph: Radio, words: t("talk.live") };
    const glyph = transmission.kind === "emergency" ? Siren : Mic;
    return { fill: "transmitting", glyph, words: t(handsFree ? "talk.tapToEnd" : "talk.releaseToEnd") };
  }
  if (transmission.phase === "finishing") return { fill: "primary", glyph: Hourglass, words: t("talk.sending") };
  if (!onDuty) return { fill: "unusable", glyph: Moon, words: t("duty.off") };
  if (status === "connecting") return { fill: "unusable", glyph: Hourglass, words: t("talk.connecting") };
  if (status !== "online") return { fill: "unusable", glyph: WifiOff, words: t("talk.offline") };
  if (onAir?.side === "other") {
    return onAir.talk.mode === "broadcast"
      ? { fill: "unusable", glyph: Radio, words: t("talk.blockedByBroadcast") }
      : { fill: "success", glyph: Volume2, words: t("talk.receiving") };
  }
  return { fill: "primary", glyph: Mic, words: t(tapToTalk ? "talk.tap" : "talk.hold") };
}

export function TalkButton({ size: sizeName }: { size: keyof typeof sizes }) {
  const { t } = useTranslation();
  const colors = useColors();
  const transmission = useStore(useAccount().talk.transmitter.store);
  const { fill, glyph, words } = useLook();
  const size = sizes[sizeName];
  const talking = transmission.phase === "talking" ? transmission : undefined;

  return (
    <HoldArea label={`${t("talk.button")}: ${words}`} disabled={fill === "unusable"}>
      <View style={[circle(size.ring), { backgroundColor: colors.sunken }]}>
        {talking && talking.kind !== "broadcast" && <CountdownRing startedAt={talking.startedAt} size={size.ring} />}
        <View style={[circle(size.disc), { gap: space.xs, padding: size.padding, backgroundColor: colors[fill] }]}>
          <Icon glyph={glyph} color="onFill" size={talking ? size.iconByClock : size.icon} />
          {size.words && (
            <>
              {talking && <TalkClock startedAt={talking.startedAt} countsUp={talking.kind === "broadcast"} />}
              <Text variant={size.words} color="onFill" centered>
                {words}
              </Text>
            </>
          )}
        </View>
      </View>
    </HoldArea>
  );
}

const circle = (size: number) =>
  ({ width: size, height: size, borderRadius: radius.round, alignItems: "center", justifyContent: "center" }) as const;
