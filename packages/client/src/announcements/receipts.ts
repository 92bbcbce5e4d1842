import type { MessageId, NamedReceipt, Receipt } from "@pushtalk/protocol";
import { createStore } from "zustand/vanilla";
import { type MessageKey, paramOf } from "../chat/chat";
import { bodyOf } from "../connection/api";
import { syncJob } from "../connection/sync-job";
import type { AccountContext } from "../context";

/** A receipt's times are only ever filled in, so updates can be merged in any order. */
const merge = (receipt: NamedReceipt, update: Receipt | undefined): NamedReceipt => ({
  ...receipt,
  deliveredAt: receipt.deliveredAt ?? update?.deliveredAt ?? null,
  acknowledgedAt: receipt.acknowledgedAt ?? update?.acknowledgedAt ?? null,
});

/** Shows admins, live, who has received and acknowledged the announcements that are on screen. */
export function createReceipts(context: AccountContext) {
  const { connection } = context;
  const calls = context.api.groups[":id"].messages[":messageId"];
  const store = createStore<Partial<Record<MessageId, NamedReceipt[]>>>(() => ({}));
  const watched = new Map<MessageId, { watchers: number; updates: Receipt[]; refresh(): Promise<boolean> }>();

  function show(id: MessageId, receipts: NamedReceipt[] | undefined, updates: Receipt[]) {
    store.setState({
      [id]: receipts?.map((receipt) =>
        updates.filter(({ userId }) => userId === receipt.userId).reduce(merge, receipt),
      ),
    });
  }

  const refreshAll = () => watched.forEach(({ refresh }) => void refresh());
  connection.onCatchUp(refreshAll);
  connection.on("members.changed", refreshAll);
  connection.on("receipt", ({ messageId, receipt }) => {
    // The update is also kept, because a list that is still being fetched may be older than it.
    watched.get(messageId)?.updates.push(receipt);
    if (store.getState()[messageId]) show(messageId, store.getState()[messageId], [receipt]);
  });

  return {
    store,

    /** Keeps the message's receipts in the store until the returned function is called. */
    watch(message: MessageKey) {
      const updates: Receipt[] = [];
      const fetchReceipts = async () =>
        show(message.id, (await bodyOf(calls.receipts.$get(paramOf(message)))).receipts, updates);
      const watch = watched.get(message.id) ?? { watchers: 0, updates, refresh: syncJob(context, fetchReceipts) };
      watched.set(message.id, watch);
      if (watch.watchers++ === 0) void watch.refresh();
      return () => {
        if (--watch.watchers === 0) watched.delete(message.id);
      };
    },

    /** Gives how many people were reminded. */
    remind: async (message: MessageKey) => (await bodyOf(calls.remind.$post(paramOf(message)))).remindedCount,
  };
}
