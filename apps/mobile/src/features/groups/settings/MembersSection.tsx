import { canChangeRoles, type Group, type UserId } from "@pushtalk/protocol";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { NotLoaded } from "@/features/connection/NotLoaded";
import { SectionTitle } from "@/ui";
import { MemberRow } from "../MemberRow";
import { MemberSheet } from "./MemberSheet";

export function MembersSection({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { members, userId } = useAccount();
  const known = useStore(members.store, (byGroup) => byGroup[group.id]);
  const [chosenId, setChosenId] = useState<UserId>();

  useEffect(() => members.watch(group.id), [members, group.id]);

  if (!known) return <NotLoaded />;
  const chosen = known.find((member) => member.userId === chosenId);
  // Rows are not sorted by who is online, because a row must not move as an admin reaches for it.
  const adminsFirst = [...known].sort(
    (a, b) => a.role.localeCompare(b.role) || a.displayName.localeCompare(b.displayName),
  );
  return (
    <>
      <SectionTitle>{t("groups.members", { count: known.length })}</SectionTitle>
      {adminsFirst.map((member) => (
        <MemberRow
          key={member.userId}
          member={member}
          isMe={member.userId === userId}
          onPress={canChangeRoles(group) ? () => setChosenId(member.userId) : undefined}
        />
      ))}
      {chosen && (
        <MemberSheet actor={{ userId, role: group.role }} member={chosen} onClose={() => setChosenId(undefined)} />
      )}
    </>
  );
}
