import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { useColors } from "./theme";
import { size as sizes, type ColorName } from "./tokens";

/** Import each one singly, as in `import Mic from "lucide-react-native/icons/mic"`, to keep the bundle small. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Screen readers skip an icon, because the control around it carries the label. */
export function Icon({ glyph: Drawing, color = "muted", size = sizes.icon }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}
