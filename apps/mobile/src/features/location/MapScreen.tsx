import type { Group } from "@pushtalk/protocol";
import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { NotLoaded } from "@/features/connection/NotLoaded";
import { ActiveGroupScreen } from "@/features/groups/ActiveGroupScreen";
import { MemberRow } from "@/features/groups/MemberRow";
import { GroupCode } from "@/features/groups/GroupCode";
import { SectionTitle, space } from "@/ui";

export function MapScreen() {
  const { t } = useTranslation();
  return <ActiveGroupScreen title={t("tabs.Map")}>{(group) => <Members group={group} />}</ActiveGroupScreen>;
}

function Members({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { members, userId } = useAccount();
  const focused = useIsFocused();
  const known = useStore(members.store, (byGroup) => byGroup[group.id]);

  useEffect(() => {
    if (focused) void members.refresh();
  }, [members, focused, group.onlineCount]);

  if (!known) return <NotLoaded />;
  const onlineFirst = [...known].sort(
    (a, b) => Number(b.online) - Number(a.online) || a.displayName.localeCompare(b.displayName),
  );
  return (
    <FlashList
      data={onlineFirst}
      keyExtractor={(member) => member.userId}
      renderItem={({ item }) => <MemberRow member={item} isMe={item.userId === userId} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<SectionTitle>{t("groups.members", { count: known.length })}</SectionTitle>}
      ListFooterComponent={<GroupCode group={group} />}
      ListFooterComponentStyle={{ padding: space.lg }}
    />
  );
}
