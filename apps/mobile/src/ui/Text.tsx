import { createContext, type ReactNode, use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useColors } from "./theme";
import { typography, type ColorName } from "./tokens";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

const GrowthLimit = createContext<number | undefined>(undefined);

/** Text in here stops growing at 130 %, so that large text cannot push a control off the screen. */
export function LimitTextGrowth({ children }: { children: ReactNode }) {
  return <GrowthLimit value={1.3}>{children}</GrowthLimit>;
}

export function Text({ variant = "body", color = "text", centered, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={use(GrowthLimit)}
      style={[typography[variant], { color: colors[color] }, centered && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
