import type { ReactNode } from "react";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";
import { opacity } from "./tokens";

interface PressableFrameProps {
  /** A screen reader says this in place of the children. */
  label: string;
  disabled?: boolean;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
  children: ReactNode;
}

/** Makes its children a button, which fades while it is pressed or disabled. */
export function PressableFrame({ label, disabled, style, onPress, children }: PressableFrameProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
    >
      {children}
    </Pressable>
  );
}
