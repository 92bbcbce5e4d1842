import { systemClock, TALK_LIMITS } from "@pushtalk/protocol";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useNow } from "@/platform/useNow";
import { Text, useColors } from "@/ui";
import { clockText } from "./clockText";

const useSpentMs = (startedAt: number) => Math.max(0, useNow(systemClock.elapsed, 250) - startedAt);

/** A ring that empties over a talk's 60 s. */
export function CountdownRing({ startedAt, size }: { startedAt: number; size: number }) {
  const { transmitting } = useColors();
  const spentShare = Math.min(1, useSpentMs(startedAt) / TALK_LIMITS.ptt.durationMs);
  const stroke = Math.min(6, size / 16);
  const r = (size - stroke) / 2;
  const length = 2 * Math.PI * r;
  return (
    <Svg width={size} height={size} style={styles.ring}>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={r}
        fill="none"
        stroke={transmitting}
        strokeWidth={stroke}
        strokeLinecap="round"
        strokeDasharray={[length, length]}
        strokeDashoffset={length * spentShare}
      />
    </Svg>
  );
}

/** The time left of a talk, or the time on air of a broadcast. */
export function TalkClock({ startedAt, countsUp }: { startedAt: number; countsUp: boolean }) {
  const spentMs = useSpentMs(startedAt);
  return (
    <Text variant="display" color="onFill" style={styles.digits}>
      {clockText(countsUp ? spentMs : Math.max(0, TALK_LIMITS.ptt.durationMs - spentMs))}
    </Text>
  );
}

const styles = StyleSheet.create({
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  digits: { fontVariant: ["tabular-nums"] },
});
