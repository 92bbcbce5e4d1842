import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useColors } from "./theme";
import { typography, type ColorName } from "./tokens";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = "body", color = "text", centered, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      style={[typography[variant], { color: colors[color] }, centered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
