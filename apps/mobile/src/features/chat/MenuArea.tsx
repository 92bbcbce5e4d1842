import type { ReactNode } from "react";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/ui";

export interface MenuAreaProps {
  /** Undefined for a message that has no menu. */
  onMenu: (() => void) | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A message's row, whose menu opens on a long press. */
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
