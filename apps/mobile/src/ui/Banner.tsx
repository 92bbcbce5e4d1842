import { View } from "react-native";
import { Icon, type Glyph } from "./Icon";
import { Text } from "./Text";
import { themedStyles } from "./theme";
import { space } from "./tokens";

/** Draws a full-width amber bar under the header. */
export function Banner({ icon, message }: { icon: Glyph; message: string }) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Icon glyph={icon} color="onOfflineBar" size={16} />
      <Text variant="status" color="onOfflineBar" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    backgroundColor: colors.offlineBar,
  },
  message: { flexShrink: 1 },
}));
