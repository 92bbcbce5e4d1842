import { missedTalksOf } from "@pushtalk/client";
import { useStore } from "zustand";
import { useAccount } from "@/client";

/** How many of the active group's talks Play all missed would play. */
export function useMissedCount() {
  const { talk, groups, userId } = useAccount();
  const groupId = useStore(groups.store, ({ activeId }) => activeId);
  const queuedIds = useStore(talk.receiver.store, (state) => state.queuedIds);
  return useStore(talk.log.store, ({ entries }) => missedTalksOf(entries, groupId, userId, queuedIds).length);
}
