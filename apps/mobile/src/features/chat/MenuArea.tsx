import type { ReactNode } from "react";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/ui";

export interface MenuAreaProps {
  /** This is undefined for a message that has no menu. */
  onMenu: (() => void) | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Wraps a message's row, and opens its menu on a long press. */
export function MenuArea({ onMenu, style, children }: MenuAreaProps) {
  const { sunken } = useColors();
  return (
    <Pressable
      testID="message"
      accessible={false}
      unstable_pressDelay={100}
      delayLongPress={300}
      onLongPress={onMenu}
      style={({ pressed }) => [style, pressed && onMenu && { backgroundColor: sunken }]}
    >
      {children}
    </Pressable>
  );
}
