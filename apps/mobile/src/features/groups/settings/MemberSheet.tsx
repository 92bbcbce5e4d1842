import { type Actor, canRemoveMember, type Member } from "@pushtalk/protocol";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "@/client";
import { BottomSheet, Button, space, SwitchRow } from "@/ui";
import { ConfirmAction } from "./ConfirmAction";

/** Offers what an admin can do about one member. */
export function MemberSheet({ actor, member, onClose }: { actor: Actor; member: Member; onClose: () => void }) {
  const { t } = useTranslation();
  const { members } = useAccount();
  const { groupId, userId, displayName, role } = member;
  const [keepCode, setKeepCode] = useState(false);
  const actions = {
    promote: () => members.setRole(groupId, userId, "admin"),
    demote: () => members.setRole(groupId, userId, "member"),
    remove: () => members.remove(groupId, userId, { keepCode }),
  };
  const [question, setQuestion] = useState<keyof typeof actions>();
  const roleChange = role === "admin" ? "demote" : "promote";

  if (question) {
    return (
      <ConfirmAction question={question} name={displayName} action={actions[question]} onClose={onClose}>
        {question === "remove" && (
          <View style={styles.edgeToEdge}>
            <SwitchRow
              label={t("groups.replaceCode")}
              hint={t(keepCode ? "groups.codeKept" : "groups.codeReplaced")}
              value={!keepCode}
              onChange={(replace) => setKeepCode(!replace)}
            />
          </View>
        )}
      </ConfirmAction>
    );
  }
  return (
    <BottomSheet visible title={displayName} onClose={onClose}>
      <Button variant="outline" label={t(`groups.${roleChange}`)} onPress={() => setQuestion(roleChange)} />
      {canRemoveMember(actor, userId) && (
        <Button variant="danger" label={t("groups.remove")} onPress={() => setQuestion("remove")} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
