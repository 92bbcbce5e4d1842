import { EMPTY_TIMELINE, type OutboxEntry } from "@pushtalk/client";
import { toIsoTime, type GroupId, type Message, type User } from "@pushtalk/protocol";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useAccount, useUser } from "@/client";
import { chatLines } from "./chatLines";

/** A message of the history, or one of the user's own that is still on its way. */
export interface ChatEntry extends Pick<
  Message,
  "clientId" | "senderId" | "senderName" | "kind" | "body" | "system" | "createdAt" | "deletedAt"
> {
  unsent?: OutboxEntry;
}

function entryOf(unsent: OutboxEntry, user: User): ChatEntry {
  const { clientId, kind, body } = unsent.draft;
  const sender = { senderId: user.id, senderName: user.displayName };
  return {
    ...sender,
    clientId,
    kind,
    body,
    system: null,
    createdAt: toIsoTime(unsent.queuedAt),
    deletedAt: null,
    unsent,
  };
}

export function useChatEntries(groupId: GroupId) {
  const { history, outbox } = useAccount().chat;
  const user = useUser();
  const timeline = useStore(history.store, (timelines) => timelines[groupId] ?? EMPTY_TIMELINE);
  const { entries } = useStore(outbox.store);

  const lines = useMemo(() => {
    const unsent = entries.filter(({ draft }) => draft.groupId === groupId).map((entry) => entryOf(entry, user));
    return chatLines<ChatEntry>([...timeline.messages, ...unsent]);
  }, [timeline.messages, entries, groupId, user]);

  return { lines, loaded: timeline.cursor !== null, hasOlder: timeline.fromSeq > 0 };
}
