import type { Message } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/client";
import { useAction } from "@/forms/useAction";
import { Button, Notice, Text } from "@/ui";
import { useConversation } from "./conversationContext";
import { QuoteBlock } from "./QuoteBlock";

export function DeleteQuestion({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { chat } = useAccount();
  const { showSheet } = useConversation();
  const close = () => showSheet(undefined);
  const remove = useAction(() => chat.delete(message).then(close));
  const withdraws = message.kind === "announcement";
  return (
    <>
      <QuoteBlock quote={message} />
      <Text color="secondary">{t(withdraws ? "announcements.withdrawMessage" : "chat.deleteMessage")}</Text>
      {!!remove.error && <Notice tone="error" message={remove.error} />}
      <Button
        label={t(withdraws ? "announcements.withdraw" : "chat.delete")}
        variant="danger"
        busy={remove.busy}
        onPress={remove.run}
      />
      <Button label={t("common.cancel")} variant="outline" onPress={close} />
    </>
  );
}
