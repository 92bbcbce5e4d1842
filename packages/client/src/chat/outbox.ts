import {
  CHAT_LIMITS,
  type ClientId,
  createAlarm,
  errorDetailSchema,
  type GroupId,
  groupIdSchema,
  newMessageSchema,
  parseOrRefuse,
  Refusal,
} from "@pushtalk/protocol";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { backoffMs } from "../connection/backoff";
import { reportUnexpected } from "../connection/sync-job";
import type { Core } from "../core";
import type { Groups } from "../groups/groups";
import type { History } from "./history";

const draftSchema = newMessageSchema.extend({ groupId: groupIdSchema });

const entrySchema = z.object({
  draft: draftSchema,
  /** The order of writing, which a clock cannot be trusted for. */
  position: z.number(),
  queuedAt: z.number(),
  status: z.enum(["sending", "failed"]),
  /** Why the server refused it. Null if it only ran out of time. */
  refusal: errorDetailSchema.nullable(),
});

export type OutboxEntry = z.infer<typeof entrySchema>;
type Draft = Omit<z.input<typeof draftSchema>, "clientId" | "groupId">;

/** The device could not store the message, so it was not queued. */
export class StorageFullError extends Error {}

const LONGEST_PAUSE_MS = 10_000;

/** Messages on their way. Each is stored before it is sent, and leaves only when the server's copy is seen. */
export async function openOutbox(core: Core, groups: Groups, history: History) {
  const { shelf, connection, clock, ports, userId } = core;
  // A key for each entry, so that two browser tabs cannot overwrite each other's.
  const nameOf = (clientId: ClientId) => `outbox/${clientId}`;
  const inOrder = (entries: OutboxEntry[]) => [...entries].sort((a, b) => a.position - b.position);
  const saved = inOrder(await shelf.readFolder("outbox/", entrySchema));
  const store = createStore(() => ({ entries: saved }));
  const pause = createAlarm(clock);
  const expiry = createAlarm(clock);
  let lastPosition = saved.at(-1)?.position ?? 0;
  let lastStored: Promise<unknown> = Promise.resolve();
  let inFlight = false;
  let failures = 0;

  const entries = () => store.getState().entries;
  const nextPosition = () => (lastPosition = Math.max(lastPosition + 1, clock.now()));

  function update(clientId: ClientId, change: Partial<OutboxEntry>) {
    const entry = entries().find(({ draft }) => draft.clientId === clientId);
    if (!entry) return;
    const changed = { ...entry, ...change };
    store.setState({ entries: inOrder(entries().map((other) => (other === entry ? changed : other))) });
    shelf.cache(nameOf(clientId), changed);
  }

  function dropWhere(isDone: (entry: OutboxEntry) => boolean) {
    const done = entries().filter(isDone);
    if (done.length === 0) return;
    store.setState({ entries: entries().filter((entry) => !isDone(entry)) });
    for (const { draft } of done) void shelf.remove(nameOf(draft.clientId));
  }

  function failOverdue() {
    let soonestMs = Infinity;
    for (const { draft, status, queuedAt } of entries()) {
      if (status !== "sending") continue;
      const leftMs = queuedAt + CHAT_LIMITS.failAfterMs - clock.now();
      if (leftMs <= 0) update(draft.clientId, { status: "failed" });
      // The device's clock was set back, which must not stretch the wait.
      else if (leftMs > CHAT_LIMITS.failAfterMs) update(draft.clientId, { queuedAt: clock.now() });
      if (leftMs > 0) soonestMs = Math.min(soonestMs, leftMs, CHAT_LIMITS.failAfterMs);
    }
    if (soonestMs === Infinity) expiry.clear();
    else expiry.set(soonestMs, failOverdue);
  }

  // One at a time, so that a message that has to wait is not overtaken.
  async function sendNext() {
    failOverdue();
    const draft = entries().find(({ status }) => status === "sending")?.draft;
    if (!draft || inFlight || pause.pending || !connection.isOnline()) return;
    inFlight = true;
    try {
      const { message } = await connection.request("msg.send", draft);
      failures = 0;
      history.receive(message);
      dropWhere((entry) => entry.draft.clientId === draft.clientId);
    } catch (error) {
      reportUnexpected(core, error);
      if (error instanceof Refusal && !error.worthRetrying) {
        update(draft.clientId, { status: "failed", refusal: error.detail });
      } else {
        const askedMs = error instanceof Refusal ? (error.detail.retryAfterSec ?? 0) * 1000 : 0;
        pause.set(askedMs || backoffMs(failures++, LONGEST_PAUSE_MS), () => void sendNext());
        if (!askedMs && connection.isOnline()) connection.check();
      }
    }
    inFlight = false;
    void sendNext();
  }

  connection.onOpen(() => {
    pause.clear();
    void sendNext();
  });
  history.onChanged((_groupId, messages) => {
    const arrived = new Set(
      messages.filter((message) => message.senderId === userId).map((message) => message.clientId),
    );
    dropWhere(({ draft }) => arrived.has(draft.clientId));
  });
  groups.onGone((groupId) => dropWhere(({ draft }) => draft.groupId === groupId));
  dropWhere(({ draft }) =>
    history.timelineOf(draft.groupId).messages.some(({ clientId }) => clientId === draft.clientId),
  );
  failOverdue();

  return {
    store,

    /** Settles once the message is safe on the device. Throws a `Refusal` for bad text, or a `StorageFullError`. */
    async send(groupId: GroupId, written: Draft) {
      const draft = parseOrRefuse(draftSchema, { ...written, groupId, clientId: ports.newUuid() });
      const entry: OutboxEntry = {
        draft,
        position: nextPosition(),
        queuedAt: clock.now(),
        status: "sending",
        refusal: null,
      };
      const stored = lastStored.then(() => shelf.write(nameOf(draft.clientId), entry));
      lastStored = stored.catch((error: unknown) => ports.reportFailure("storage", error));
      await stored.catch(() => Promise.reject(new StorageFullError()));
      store.setState({ entries: inOrder([...entries(), entry]) });
      void sendNext();
      return draft.clientId;
    },

    retry(clientId: ClientId) {
      update(clientId, { status: "sending", refusal: null, queuedAt: clock.now() });
      pause.clear();
      void sendNext();
    },

    discard: (clientId: ClientId) => dropWhere(({ draft }) => draft.clientId === clientId),
  };
}
