import { StyleSheet, View } from "react-native";
import { Icon, type Glyph } from "./Icon";
import { PressableFrame } from "./PressableFrame";
import { useColors } from "./theme";
import { radius, size, type ColorName } from "./tokens";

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
    <PressableFrame label={label} disabled={disabled} style={styles.touchArea} onPress={onPress}>
      <View style={[styles.disc, fill && { backgroundColor: colors[fill] }]}>
        <Icon glyph={icon} color={color} size={fill ? size.icon : 22} />
      </View>
    </PressableFrame>
  );
}

const centered = { alignItems: "center", justifyContent: "center", borderRadius: radius.round } as const;

const styles = StyleSheet.create({
  touchArea: { ...centered, width: size.touch, height: size.touch },
  disc: { ...centered, width: 32, height: 32 },
});
