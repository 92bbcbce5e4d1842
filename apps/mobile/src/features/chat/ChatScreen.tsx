import type { Group, GroupId } from "@pushtalk/protocol";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "@/client";
import { ActiveGroupScreen } from "@/features/groups/ActiveGroupScreen";
import { useAction } from "@/forms/useAction";
import { KeyboardDock, Notice } from "@/ui";
import { Composer } from "./Composer";
import { MessageList, type MessageListHandle } from "./MessageList";
import { useReading } from "./useReading";

export function ChatScreen() {
  const { t } = useTranslation();
  const [drafts, setDrafts] = useState<Partial<Record<GroupId, string>>>({});
  return (
    <ActiveGroupScreen title={t("tabs.Chat")}>
      {(group) => (
        <Conversation
          group={group}
          draft={drafts[group.id] ?? ""}
          changeDraft={(change) => setDrafts((all) => ({ ...all, [group.id]: change(all[group.id] ?? "") }))}
        />
      )}
    </ActiveGroupScreen>
  );
}

interface ConversationProps {
  group: Group;
  draft: string;
  changeDraft: (change: (draft: string) => string) => void;
}

function Conversation({ group, draft, changeDraft }: ConversationProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount().chat;
  const list = useRef<MessageListHandle>(null);
  useReading(group.id);

  const send = useAction(async (body: string) => {
    changeDraft(() => "");
    try {
      await outbox.send(group.id, { body });
    } catch (error) {
      changeDraft((typedSince) => body + typedSince);
      throw error;
    }
    list.current?.scrollToEnd({ animated: false });
  });

  return (
    <KeyboardDock>
      <View style={styles.messages}>
        <MessageList ref={list} groupId={group.id} />
      </View>
      {send.failure && <Notice tone="error" message={t("chat.notStored")} />}
      <Composer
        placeholder={t("chat.placeholder")}
        text={draft}
        onChange={(text) => changeDraft(() => text)}
        onSend={() => send.run(draft)}
      />
    </KeyboardDock>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1 },
});
