import { View } from "react-native";
import { Text } from "./Text";
import { themedStyles } from "./theme";
import { radius } from "./tokens";

export function badgeText(count: number) {
  return count > 99 ? "99+" : String(count);
}

/** Shows a count that needs attention, with a label for screen readers. A count of zero draws nothing. */
export function Badge({ count, label }: { count: number; label: string }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={label} style={styles.pill}>
      <Text variant="tag" color="onFill" centered>
        {badgeText(count)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));
