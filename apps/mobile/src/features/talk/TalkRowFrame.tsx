import type { ComponentProps, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon, opacity, radius, size, space, themedStyles } from "@/ui";

interface TalkRowFrameProps {
  glyph: ComponentProps<typeof Icon>["glyph"];
  standsOut: boolean;
  /** Without it, the row is no button. */
  playLabel: string | undefined;
  disabled: boolean;
  onPress(): void;
  /** These are the lines of text, which a tap plays. */
  children: ReactNode;
  trailing: ReactNode;
}

export function TalkRowFrame({
  glyph,
  standsOut,
  playLabel,
  disabled,
  onPress,
  children,
  trailing,
}: TalkRowFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Pressable
        role={playLabel ? "button" : undefined}
        aria-label={playLabel}
        disabled={disabled}
        onPress={onPress}
        style={({ pressed }) => [styles.replay, pressed && styles.pressed]}
      >
        <View style={[styles.disc, standsOut && styles.filled]}>
          <Icon glyph={glyph} color={standsOut ? "onFill" : "secondary"} size={16} />
        </View>
        <View style={styles.lines}>{children}</View>
      </Pressable>
      {trailing}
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
}));
