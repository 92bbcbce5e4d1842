import { StyleSheet, View } from "react-native";
import { useFormat } from "@/i18n/useFormat";
import { space, Text, themedStyles } from "@/ui";

export function DaySeparator({ moment }: { moment: string }) {
  const styles = useStyles();
  const { day } = useFormat();
  return (
    <View style={styles.separator}>
      <View style={styles.rule} />
      <Text variant="status" color="secondary">
        {day(moment)}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  separator: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
