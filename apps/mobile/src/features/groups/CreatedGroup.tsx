import type { Group } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Button, space, Text } from "@/ui";
import { GroupCode } from "./GroupCode";
import { useOpenGroup } from "./useOpenGroup";

export function CreatedGroup({ group }: { group: Group }) {
  const { t } = useTranslation();
  const openGroup = useOpenGroup();
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={group.name} seed={group.id} size={64} />
        <Text variant="display" centered style={styles.name}>
          {group.name}
        </Text>
        <Text color="muted" centered>
          {t("groups.youAreAdmin")}
        </Text>
      </View>
      <GroupCode group={group} />
      <Button label={t("groups.open")} onPress={() => openGroup(group.id)} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: space.xs, paddingVertical: space.sm },
  name: { alignSelf: "stretch", marginTop: space.sm },
});
