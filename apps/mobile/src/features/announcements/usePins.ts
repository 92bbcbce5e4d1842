import { EMPTY_TIMELINE } from "@pushtalk/client";
import { isPinnedAt } from "@pushtalk/protocol";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { useConversation } from "@/features/chat/conversationContext";
import { useNow } from "@/platform/useNow";

const secondMs = 1000;
const hourMs = 3600 * secondMs;

/** The conversation's pins, newest first. Each goes when the server's clock says so. */
export function usePins() {
  const { chat, connection } = useAccount();
  const { groupId } = useConversation();
  const { pins } = useStore(chat.history.store, (all) => all[groupId] ?? EMPTY_TIMELINE);
  const now = useNow(connection.serverTime.now, pins.some(({ expiresAt }) => expiresAt) ? secondMs : hourMs);
  return pins.filter((pin) => isPinnedAt(pin, now));
}
