import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { type ColorName, opacity, radius, size, space, Text, useColors } from "@/ui";

interface FloatingBarProps {
  fill: ColorName;
  leading: ReactNode;
  title: string;
  detail?: string;
  /** Called when the words are tapped. */
  onOpen?: () => void;
  /** These controls sit at the right end. */
  children: ReactNode;
}

/** The capsule that says whose voice is being heard. */
export function FloatingBar({ fill, leading, title, detail, onOpen, children }: FloatingBarProps) {
  const backgroundColor = useColors()[fill];
  const words = (
    <>
      <Text variant="label" color="onFill" numberOfLines={1}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="onFill" numberOfLines={2} style={styles.digits}>
          {detail}
        </Text>
      )}
    </>
  );
  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <View style={styles.leading}>{leading}</View>
      {onOpen ? (
        <Pressable
          role="button"
          onPress={() => onOpen()}
          style={({ pressed }) => [styles.words, pressed && styles.pressed]}
        >
          {words}
        </Pressable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.capsule + space.xs,
    boxShadow: "0 2px 8px rgba(0,0,0,0.25)",
  },
  leading: { width: size.touch, alignItems: "center" },
  words: { flex: 1, minHeight: size.touch, justifyContent: "center" },
  pressed: { opacity: opacity.pressed },
  digits: { fontVariant: ["tabular-nums"] },
});
