import { EMPTY_TIMELINE } from "@pushtalk/client";
import { isPinnedAt } from "@pushtalk/protocol";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { useConversation } from "@/features/chat/conversationContext";
import { useNow } from "@/platform/useNow";

const secondMs = 1000;
const hourMs = 3600 * secondMs;

/**
 * Returns the pinned announcements, newest first. They expire by the server's clock, since the device's may be wrong.
 */
export function usePinnedAnnouncements() {
  const { chat, connection } = useAccount();
  const { groupId } = useConversation();
  const { pins } = useStore(chat.history.store, (all) => all[groupId] ?? EMPTY_TIMELINE);
  const now = useNow(connection.serverTime.now, pins.some(({ expiresAt }) => expiresAt) ? secondMs : hourMs);
  return pins.filter((pin) => isPinnedAt(pin, now));
}
