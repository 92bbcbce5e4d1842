import type { Member } from "@pushtalk/protocol";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/client";
import { BottomSheet, Button } from "@/ui";
import { ConfirmAction } from "./ConfirmAction";

/** What an admin can do about one member. */
export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation();
  const { members, userId: ownId } = useAccount();
  const { groupId, userId, displayName, role } = member;
  const actions = {
    promote: () => members.setRole(groupId, userId, "admin"),
    demote: () => members.setRole(groupId, userId, "member"),
    remove: () => members.remove(groupId, userId),
  };
  const [question, setQuestion] = useState<keyof typeof actions>();
  const roleChange = role === "admin" ? "demote" : "promote";

  if (question)
    return <ConfirmAction question={question} name={displayName} action={actions[question]} onClose={onClose} />;
  return (
    <BottomSheet visible title={displayName} onClose={onClose}>
      <Button variant="outline" label={t(`groups.${roleChange}`)} onPress={() => setQuestion(roleChange)} />
      {userId !== ownId && <Button variant="danger" label={t("groups.remove")} onPress={() => setQuestion("remove")} />}
    </BottomSheet>
  );
}
