import { isUnread } from "@pushtalk/client";
import type { GroupId } from "@pushtalk/protocol";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAccount } from "@/client";
import { useAppVisible } from "@/platform/useAppVisible";

/** Gives the `seq` after which the "New" divider stands, if the user has missed anything. */
export function useNewDivider(groupId: GroupId, atLatest: boolean) {
  const { chat, groups, connection, userId } = useAccount();
  const focused = useIsFocused();
  const visible = useAppVisible();
  const watching = visible && atLatest;
  const [newAfterSeq, setNewAfterSeq] = useState<number>();

  useEffect(() => {
    if (focused) return () => setNewAfterSeq(undefined);
  }, [focused]);

  useEffect(() => {
    if (!focused) return;
    const watchingSince = watching ? connection.serverTime.now() : Infinity;
    let placed = false;
    function scrollState() {
      if (placed) return;
      const readSeq = groups.find(groupId)?.readSeq ?? Infinity;
      const first = chat.history.timelineOf(groupId).messages.find((message) => isUnread(message, readSeq, userId));
      // A message that arrives while the user is watching was not missed, so it gets no divider.
      placed = !!first && Date.parse(first.createdAt) < watchingSince;
      if (placed) setNewAfterSeq(readSeq);
    }
    scrollState();
    return chat.history.store.subscribe(scrollState);
  }, [chat, groups, connection, userId, groupId, focused, watching]);

  return newAfterSeq;
}
