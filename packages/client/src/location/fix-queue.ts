import { type GroupId, toIsoTime } from "@pushtalk/protocol";
import { unreachable } from "../connection/api";
import type { AccountContext } from "../context";

/** While fixes flow the radio is awake anyway, so a server whose clock has been set is noticed soon. */
const CLOCK_CHECK_MS = 60_000;

/** Fixes on their way, oldest first. They wait with the device's own date, and go out with the server's. */
export function queueFixes({ api, actions, connection, clock }: AccountContext) {
  const { serverTime } = connection;

  async function clockErrorMs() {
    if (serverTime.ageMs() > CLOCK_CHECK_MS) await connection.checkClock();
    const serverNow = serverTime.latest();
    if (serverNow === undefined) throw unreachable();
    return clock.now() - serverNow;
  }

  const queue = actions.register("fix", async (...queued) => {
    const errorMs = await clockErrorMs();
    const fixes = queued.map((fix) => ({ ...fix, recordedAt: toIsoTime(Date.parse(fix.recordedAt) - errorMs) }));
    // A backlog goes in one request, so that the map does not walk through it.
    const isBacklog = new Set(fixes.map(({ groupId }) => groupId)).size < fixes.length;
    return isBacklog || !connection.isOnline()
      ? api.me.fixes.$post({ json: { fixes } })
      : Promise.all(fixes.map((fix) => connection.request("fix", fix)));
  });

  return {
    submit: queue.submit,
    keepOnlyFor: (groupIds: GroupId[]) => queue.removeWhere(({ groupId }) => !groupIds.includes(groupId)),
  };
}
