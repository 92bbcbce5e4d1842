import { type GroupId, toIsoTime } from "@pushtalk/protocol";
import type { Core } from "../core";

/** Fixes on their way, oldest first. */
export function queueFixes({ api, actions, connection, clock }: Core) {
  // A backlog goes in one request, so that the map does not walk through it.
  const queue = actions.register("fix", (...fixes) => {
    const sentAt = toIsoTime(clock.now());
    const isBacklog = new Set(fixes.map(({ groupId }) => groupId)).size < fixes.length;
    return isBacklog || !connection.isOnline()
      ? api.me.fixes.$post({ json: { fixes, sentAt } })
      : Promise.all(fixes.map((fix) => connection.request("fix", { ...fix, sentAt })));
  });

  return {
    submit: queue.submit,
    keepOnlyFor: (groupIds: GroupId[]) => queue.removeWhere(({ groupId }) => !groupIds.includes(groupId)),
  };
}
