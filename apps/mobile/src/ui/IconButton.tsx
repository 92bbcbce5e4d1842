import { Pressable, StyleSheet, View } from "react-native";
import { Icon, type Glyph } from "./Icon";
import { useColors } from "./theme";
import { opacity, radius, size, type ColorName } from "./tokens";

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws the icon on a disc of this colour. */
  fill?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, fill, disabled }: IconButtonProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.touchArea,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
    >
      <View style={[styles.disc, fill && { backgroundColor: colors[fill] }]}>
        <Icon glyph={icon} color={color} size={fill ? size.icon : 22} />
      </View>
    </Pressable>
  );
}

const centered = { alignItems: "center", justifyContent: "center", borderRadius: radius.round } as const;

const styles = StyleSheet.create({
  touchArea: { ...centered, width: size.touch, height: size.touch },
  disc: { ...centered, width: 32, height: 32 },
});
