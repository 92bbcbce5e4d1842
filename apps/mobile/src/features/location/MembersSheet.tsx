import type { Group, Member, UserId } from "@pushtalk/protocol";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { NotLoaded } from "@/features/connection/NotLoaded";
import { MemberRow } from "@/features/groups/MemberRow";
import { BottomSheet, SectionTitle, space } from "@/ui";
import { useShownFixes } from "./useMarkers";

interface MembersSheetProps {
  group: Group;
  onChoose: (userId: UserId) => void;
  onClose: () => void;
}

export function MembersSheet({ group, onChoose, onClose }: MembersSheetProps) {
  const { t } = useTranslation();
  const { members, userId: ownId } = useAccount();
  const known = useStore(members.store, (byGroup) => byGroup[group.id]);
  // The ids are joined into one string, so that the rows redraw when a marker appears or disappears, but not when it
  // moves.
  const placedIds = useShownFixes(group)
    .map(({ userId }) => userId)
    .sort()
    .join();

  useEffect(() => members.watch(group.id), [members, group.id]);

  const sections = useMemo(() => {
    const byName = [...(known ?? [])].sort((a, b) => a.displayName.localeCompare(b.displayName));
    const isPlaced = ({ userId }: Member) => placedIds.includes(userId);
    return [true, false].map((placed) => {
      const rows = byName.filter((member) => isPlaced(member) === placed);
      return (
        rows.length > 0 && (
          <View key={String(placed)} style={styles.edgeToEdge}>
            <SectionTitle>{t(placed ? "location.onMap" : "location.notOnMap")}</SectionTitle>
            {rows.map((member) => (
              <MemberRow
                key={member.userId}
                member={member}
                isMe={member.userId === ownId}
                onPress={placed ? () => onChoose(member.userId) : undefined}
              />
            ))}
          </View>
        )
      );
    });
  }, [known, placedIds, ownId, onChoose, t]);

  return (
    <BottomSheet visible title={t("location.members")} onClose={onClose}>
      {known ? sections : <NotLoaded />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.xl, marginTop: -space.md } });
