import type { GroupId } from "@pushtalk/protocol";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useAccount } from "@/client";
import { useAppVisible } from "@/platform/useAppVisible";

/** Marks a group's messages as read for as long as its chat can be seen. */
export function useReading(groupId: GroupId) {
  const { chat } = useAccount();
  const focused = useIsFocused();
  const visible = useAppVisible();

  useEffect(() => {
    chat.history.setOnScreen(groupId);
    return () => chat.history.setOnScreen(undefined);
  }, [chat, groupId]);

  useEffect(() => {
    if (!focused || !visible) return;
    chat.markRead(groupId);
    return chat.history.store.subscribe(() => chat.markRead(groupId));
  }, [chat, groupId, focused, visible]);
}
