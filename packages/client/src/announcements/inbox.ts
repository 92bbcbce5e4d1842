import { type Message, type MessageId, messageIdSchema, type WaitingAnnouncement } from "@pushtalk/protocol";
import { createNanoEvents } from "nanoevents";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { type MessageKey, paramOf } from "../chat/chat";
import type { History } from "../chat/history";
import { bodyOf } from "../connection/api";
import { syncJob } from "../connection/sync-job";
import type { Caller, AccountContext } from "../context";
import type { Groups } from "../groups/groups";

/** `acknowledging` is a tap that the server has yet to get. */
const ackStatusSchema = z.enum(["awaiting", "acknowledging", "acknowledged"]);
const savedSchema = z.object({ standings: z.record(messageIdSchema, ackStatusSchema) });

type AckStatus = z.infer<typeof ackStatusSchema>;

const REMEMBERED = 600;

/** Only the queue knows whether a tap is still on its way. */
const beforeTap = (status: AckStatus) => (status === "acknowledging" ? "awaiting" : status);

export const sendAcknowledgement = ({ api }: Caller, key: MessageKey) =>
  api.groups[":id"].messages[":messageId"].ack.$post(paramOf(key));

interface InboxEvents {
  waiting(announcement: WaitingAnnouncement): void;
  settled(messageId: MessageId): void;
}

export type AnnouncementInbox = Awaited<ReturnType<typeof openInbox>>;

/** The user's side of announcements: reports their delivery, and knows which wait for a tap. */
export async function openInbox(context: AccountContext, groups: Groups, history: History) {
  const { api, connection, cache, userId } = context;
  const saved = await cache.read("inbox", savedSchema);
  /** No entry means that the user was not asked. */
  const store = createStore<Partial<Record<MessageId, AckStatus>>>(() =>
    Object.fromEntries(Object.entries(saved?.standings ?? {}).map(([id, status]) => [id, beforeTap(status)])),
  );
  const events = createNanoEvents<InboxEvents>();

  /** A status only moves forward, so stale news cannot ask for a second tap. */
  function advance(ids: MessageId[], status: AckStatus) {
    const rank = (other: AckStatus | undefined) => (other ? ackStatusSchema.options.indexOf(other) : -1);
    const moved = ids.filter((id) => rank(store.getState()[id]) < rank(status));
    if (moved.length === 0) return;
    const wereAwaited = moved.filter((id) => store.getState()[id] === "awaiting");
    store.setState(Object.fromEntries(moved.map((id) => [id, status])));
    save();
    for (const id of wereAwaited) events.emit("settled", id);
  }

  // Ids are in time order, so the oldest are forgotten.
  const save = () => {
    const newest = Object.entries(store.getState()).sort(([a], [b]) => (a < b ? 1 : -1));
    cache.writeInBackground("inbox", { standings: Object.fromEntries(newest.slice(0, REMEMBERED)) });
  };

  function take(announcements: Message[]) {
    if (announcements.length === 0) return;
    advance(
      announcements.filter(({ needsAck }) => needsAck).map(({ id }) => id),
      "awaiting",
    );
    connection.send("msg.delivered", { messageIds: announcements.map(({ id }) => id) });
  }

  const queue = context.actions.register("acknowledgement", async (key) => {
    await sendAcknowledgement(context, key);
    advance([key.id], "acknowledged");
  });

  function followQueue() {
    for (const { status, payload } of queue.list()) {
      if (status === "sending") advance([payload.id], "acknowledging");
      // The server takes no acknowledgement of this one, so there is nothing left to tap.
      else if (store.getState()[payload.id] === "acknowledging") store.setState({ [payload.id]: undefined });
    }
    save();
  }

  queue.onChanged(followQueue);
  followQueue();

  const refresh = syncJob(context, async () => {
    const inbox = await bodyOf(api.me.announcements.$get());
    advance(inbox.acknowledged, "acknowledged");
    take(inbox.waiting.map(({ message }) => message));
    // A notification needs the group's name and switches.
    if (inbox.waiting.some(({ message }) => !groups.find(message.groupId))) await groups.refresh();
    for (const announcement of inbox.waiting) events.emit("waiting", announcement);
  });

  history.onChanged((_groupId, _changes, unread) => take(unread.filter(({ kind }) => kind === "announcement")));
  connection.on("reminder", (announcement) => {
    take([announcement.message]);
    events.emit("waiting", announcement);
  });
  connection.on(
    "receipt",
    ({ messageId, receipt }) =>
      receipt.userId === userId && receipt.acknowledgedAt && advance([messageId], "acknowledged"),
  );
  connection.onCatchUp(() => void refresh());

  return {
    store,
    /** The server says that this one waits for the user, or reminds them of it. */
    onWaiting: (listener: InboxEvents["waiting"]) => events.on("waiting", listener),
    /** It was acknowledged, here or on another device. */
    onSettled: (listener: InboxEvents["settled"]) => events.on("settled", listener),

    /** Works offline. The promise says whether the server has it yet. */
    acknowledge: async ({ groupId, id }: MessageKey) =>
      store.getState()[id] === "acknowledged" || queue.submit({ groupId, id }),
  };
}
