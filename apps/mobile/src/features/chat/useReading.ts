import { isUnread } from "@pushtalk/client";
import type { GroupId } from "@pushtalk/protocol";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAccount } from "@/client";
import { useAppVisible } from "@/platform/useAppVisible";

/**
 * Marks a group's messages as read while the end of its chat can be seen.
 * Gives the `seq` after which the "New" divider stands, if the user has missed anything.
 */
export function useReading(groupId: GroupId, atLatest: boolean) {
  const { chat, groups, connection, userId } = useAccount();
  const focused = useIsFocused();
  const visible = useAppVisible();
  const watching = focused && visible && atLatest;
  const [newAfterSeq, setNewAfterSeq] = useState<number>();

  useEffect(() => {
    if (!focused) return;
    chat.history.setOnScreen(groupId);
    return () => chat.history.setOnScreen(undefined);
  }, [chat, groupId, focused]);

  useEffect(() => {
    if (focused) return () => setNewAfterSeq(undefined);
  }, [focused]);

  useEffect(() => {
    const watchingSince = watching ? connection.serverTime.now() : Infinity;
    let placed = false;
    function follow() {
      const readSeq = groups.find(groupId)?.readSeq ?? Infinity;
      const first = chat.history.timelineOf(groupId).messages.find((message) => isUnread(message, readSeq, userId));
      // What is written before the user's eyes is not news to them.
      if (!placed && first && Date.parse(first.createdAt) < watchingSince) {
        setNewAfterSeq(readSeq);
        placed = true;
      }
      if (watching) chat.markRead(groupId);
    }
    if (!focused) return;
    follow();
    return chat.history.store.subscribe(follow);
  }, [chat, groups, connection, userId, groupId, focused, watching]);

  return newAfterSeq;
}
