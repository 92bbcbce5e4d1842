import type { MessageId, NamedReceipt, Receipt } from "@pushtalk/protocol";
import { createStore } from "zustand/vanilla";
import { type MessageKey, paramOf } from "../chat/chat";
import { bodyOf } from "../connection/api";
import { syncJob } from "../connection/sync-job";
import type { AccountContext } from "../context";

/** A receipt's times are only ever filled in, so news can be merged in any order. */
const merge = (receipt: NamedReceipt, news: Receipt | undefined): NamedReceipt => ({
  ...receipt,
  deliveredAt: receipt.deliveredAt ?? news?.deliveredAt ?? null,
  acknowledgedAt: receipt.acknowledgedAt ?? news?.acknowledgedAt ?? null,
});

/** For admins: who has got and acknowledged the announcements that are on screen, live. */
export function createReceipts(context: AccountContext) {
  const { connection } = context;
  const calls = context.api.groups[":id"].messages[":messageId"];
  const store = createStore<Partial<Record<MessageId, NamedReceipt[]>>>(() => ({}));
  const watched = new Map<MessageId, { watchers: number; news: Receipt[]; refresh(): Promise<boolean> }>();

  function show(id: MessageId, receipts: NamedReceipt[] | undefined, news: Receipt[]) {
    store.setState({
      [id]: receipts?.map((receipt) => news.filter(({ userId }) => userId === receipt.userId).reduce(merge, receipt)),
    });
  }

  const refreshAll = () => watched.forEach(({ refresh }) => void refresh());
  connection.onCatchUp(refreshAll);
  connection.on("members.changed", refreshAll);
  connection.on("receipt", ({ messageId, receipt }) => {
    // Kept too, since a list that is on its way may be older.
    watched.get(messageId)?.news.push(receipt);
    if (store.getState()[messageId]) show(messageId, store.getState()[messageId], [receipt]);
  });

  return {
    store,

    /** Keeps its receipts in the store until the returned function is called. */
    watch(message: MessageKey) {
      const news: Receipt[] = [];
      const fetchReceipts = async () =>
        show(message.id, (await bodyOf(calls.receipts.$get(paramOf(message)))).receipts, news);
      const watch = watched.get(message.id) ?? { watchers: 0, news, refresh: syncJob(context, fetchReceipts) };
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
