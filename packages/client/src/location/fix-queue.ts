import { type GroupId, groupIdSchema, LOCATION_LIMITS, newFixSchema, toIsoTime } from "@pushtalk/protocol";
import { z } from "zod";
import { dropIfFinal, syncJob } from "../connection/sync-job";
import type { Core } from "../core";

const queuedSchema = newFixSchema.extend({ groupId: groupIdSchema });

type QueuedFix = z.infer<typeof queuedSchema>;

/** Fixes on their way, oldest first. The queue outlives a restart, and drops its oldest when full. */
export async function openFixQueue(core: Core) {
  const { api, shelf, connection, clock } = core;
  let queue = (await shelf.read("fixes", z.array(queuedSchema))) ?? [];

  function keep(fixes: QueuedFix[]) {
    queue = fixes.slice(-LOCATION_LIMITS.queueLength);
    shelf.cache("fixes", queue);
  }

  // A backlog goes in one request, so that the map does not walk through it.
  function deliver(fixes: QueuedFix[]) {
    const sentAt = toIsoTime(clock.now());
    const isBacklog = new Set(fixes.map(({ groupId }) => groupId)).size < fixes.length;
    return isBacklog || !connection.isOnline()
      ? api.me.fixes.$post({ json: { fixes, sentAt } })
      : Promise.all(fixes.map((fix) => connection.request("fix", { ...fix, sentAt })));
  }

  const upload = syncJob(core, async () => {
    const sending = queue;
    if (sending.length === 0) return;
    await deliver(sending).catch(dropIfFinal);
    keep(queue.filter((fix) => !sending.includes(fix)));
  });
  connection.onOpen(() => void upload());

  return {
    /** The promise says whether the server has them yet. */
    add(fixes: QueuedFix[]) {
      keep([...queue, ...fixes]);
      return upload();
    },

    keepOnlyFor(groupIds: GroupId[]) {
      const wanted = queue.filter(({ groupId }) => groupIds.includes(groupId));
      if (wanted.length < queue.length) keep(wanted);
    },
  };
}
