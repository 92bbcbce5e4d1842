import { BLANK_COMPOSITION } from "@pushtalk/client";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { AnnounceOptions, type AnnounceChoices, PLAIN_ANNOUNCEMENT } from "@/features/announcements/AnnounceOptions";
import { AnnounceToggle } from "@/features/announcements/AnnounceToggle";
import { useAction } from "@/forms/useAction";
import { useConversation } from "../conversationContext";
import { useMessageText } from "../useMessageText";
import { Composer } from "./Composer";

/** Writes the group's draft, and hands it to the outbox. */
export function NewComposer({ onSent }: { onSent: () => void }) {
  const { t } = useTranslation();
  const { drafts, outbox, typing } = useAccount().chat;
  const { groupId, isAdmin } = useConversation();
  const { nameOf } = useMessageText();
  const { text, replyTo } = useStore(drafts.store, (all) => all[groupId] ?? BLANK_COMPOSITION);
  const [choices, setChoices] = useState<AnnounceChoices>();
  const announcing = isAdmin ? choices : undefined;

  const send = useAction(async () => {
    drafts.change(groupId, BLANK_COMPOSITION);
    setChoices(undefined);
    try {
      const kind = announcing ? "announcement" : "text";
      await outbox.send(groupId, { body: text, replyToId: replyTo?.id, kind, ...announcing });
    } catch (error) {
      const typedSince = drafts.store.getState()[groupId]?.text ?? "";
      drafts.change(groupId, { text: text + typedSince, replyTo });
      setChoices(announcing);
      throw error;
    }
    onSent();
  });

  const write = (next: string) => {
    drafts.change(groupId, { text: next });
    if (next.trim()) typing.noteTyping();
  };

  return (
    <Composer
      placeholder={t(announcing ? "announcements.placeholder" : "chat.placeholder")}
      text={text}
      onChange={write}
      onSubmit={send.run}
      submit={{ icon: ArrowUp, label: t("chat.send") }}
      error={send.failure && t("chat.notStored")}
      subject={
        replyTo
          ? {
              quote: replyTo,
              title: t("chat.replyingTo", { name: nameOf(replyTo.senderName) }),
              cancelLabel: t("chat.cancelReply"),
              onCancel: () => drafts.change(groupId, { replyTo: null }),
            }
          : undefined
      }
      leading={
        isAdmin && (
          <AnnounceToggle on={!!announcing} onChange={(on) => setChoices(on ? PLAIN_ANNOUNCEMENT : undefined)} />
        )
      }
    >
      {announcing && <AnnounceOptions choices={announcing} onChange={setChoices} />}
    </Composer>
  );
}
