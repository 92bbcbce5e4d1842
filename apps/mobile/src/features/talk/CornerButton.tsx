import { StyleSheet, View } from "react-native";
import { type ColorName, type Glyph, Icon, PressableFrame, radius, space, Text, useColors } from "@/ui";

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
    <PressableFrame label={label} disabled={disabled} style={styles.button} onPress={onPress}>
      <View style={[styles.disc, { backgroundColor: sunken }]}>
        <Icon glyph={icon} color={color} size={24} />
      </View>
      <Text variant="small" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </PressableFrame>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 60, alignItems: "center", gap: space.xs },
  disc: { width: 52, height: 52, alignItems: "center", justifyContent: "center", borderRadius: radius.round },
});
