import type { GroupId } from "@pushtalk/protocol";
import { StyleSheet, View } from "react-native";
import { ExportButton } from "@/features/chat/ExportButton";
import { space } from "@/ui";

export function HistorySection({ groupId }: { groupId: GroupId }) {
  return (
    <View style={styles.section}>
      <ExportButton groupId={groupId} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md } });
