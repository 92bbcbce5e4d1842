import type { Member } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { Avatar, ListRow, Text } from "@/ui";

export function MemberRow({ member, isMe }: { member: Member; isMe: boolean }) {
  const { t } = useTranslation();
  const { userId, displayName, role, online } = member;
  return (
    <ListRow
      title={isMe ? t("groups.you", { name: displayName }) : displayName}
      subtitle={t(`groups.role_${role}`)}
      leading={<Avatar name={displayName} seed={userId} online={online} />}
      trailing={
        <Text variant="status" color={online ? "successText" : "muted"}>
          {t(online ? "groups.isOnline" : "groups.isOffline")}
        </Text>
      }
    />
  );
}
