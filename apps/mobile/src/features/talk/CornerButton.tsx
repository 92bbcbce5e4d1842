import { Pressable, StyleSheet, View } from "react-native";
import { type ColorName, type Glyph, Icon, opacity, radius, space, Text, useColors } from "@/ui";

interface CornerButtonProps {
  icon: Glyph;
  label: string;
  color: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

/** A round control with a caption, beside the talk button. */
export function CornerButton({ icon, label, color, disabled, onPress }: CornerButtonProps) {
  const { sunken } = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
    >
      <View style={[styles.disc, { backgroundColor: sunken }]}>
        <Icon glyph={icon} color={color} size={24} />
      </View>
      <Text variant="small" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 60, alignItems: "center", gap: space.xs },
  disc: { width: 52, height: 52, alignItems: "center", justifyContent: "center", borderRadius: radius.round },
});
