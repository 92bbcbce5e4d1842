import { type AudioPacket, createAlarm, type GroupId, type Talk } from "@pushtalk/protocol";
import { createNanoEvents } from "nanoevents";
import { z } from "zod";
import { isUnreachable } from "../../connection/api";
import { syncJob } from "../../connection/sync-job";
import type { AccountContext } from "../../context";
import type { Groups } from "../../groups/groups";
import type { JsonStorage } from "../../storage/json-storage";

/** Events from two nodes can cross, so a gap in the counter gets a moment to close by itself. */
const GAP_TIMEOUT_MS = 250;
const SLOW_LIST_MS = 3_000;

interface TalkSyncEvents {
  /** Talks are new or changed. Late audio brings its packets along. */
  talks(talks: Talk[], packets?: AudioPacket[]): void;
  caughtUp(): void;
  /** The server cannot say what was missed, as its database is away. Live talk must not wait for that. */
  stoppedWaiting(): void;
}

export type TalkSync = Awaited<ReturnType<typeof openTalkSync>>;

/** Keeps the device told of every change to the active group's talks, by the group's talk counter. */
export async function openTalkSync(
  context: AccountContext,
  groups: Groups,
  recordings: JsonStorage,
  hasTalks: boolean,
) {
  const { connection, clock } = context;
  const events = createNanoEvents<TalkSyncEvents>();
  const gap = createAlarm(clock);
  const slowList = createAlarm(clock);
  // A device that has lost its talks, as it does when its date jumps ahead, lists them again.
  const savedCursors = await recordings.read("cursors", z.record(z.string(), z.int()));
  const cursors = new Map(Object.entries((hasTalks && savedCursors) || {}));
  const earlyRevs = new Set<number>();
  let catchingUp = true;

  function moveCursor(groupId: GroupId, reachedRev: number | undefined) {
    let rev = reachedRev;
    while (rev !== undefined && earlyRevs.has(rev + 1)) rev++;
    for (const early of earlyRevs) if (early <= (rev ?? Infinity)) earlyRevs.delete(early);
    if (rev === cursors.get(groupId)) return;
    if (rev === undefined) cursors.delete(groupId);
    else cursors.set(groupId, rev);
    recordings.writeInBackground("cursors", Object.fromEntries(cursors));
  }

  async function listChanges(groupId: GroupId) {
    for (let hasMore = true; hasMore && groups.active()?.id === groupId;) {
      const since = cursors.get(groupId);
      const page = await listPage(groupId, since);
      if (page.talks.length > 0) events.emit("talks", page.talks);
      // If the cursor was dropped meanwhile, the run that follows lists everything again.
      const cursor = cursors.get(groupId);
      if (cursor === undefined && since !== undefined) return;
      const wentBack = page.rev < (since ?? 0);
      moveCursor(groupId, wentBack ? undefined : Math.max(page.rev, cursor ?? 0));
      hasMore = page.hasMore || wentBack;
    }
  }

  function finishCatchingUp(how: "caughtUp" | "stoppedWaiting") {
    catchingUp = false;
    events.emit(how);
  }

  async function listPage(groupId: GroupId, since: number | undefined) {
    let isAnswered = false;
    // The clock is read without the database. If that answer overtakes the page, it is not the link that is slow.
    slowList.set(SLOW_LIST_MS, () => {
      const stopWaiting = () => catchingUp && !isAnswered && finishCatchingUp("stoppedWaiting");
      connection.request("time", null).then(
        () => clock.after(GAP_TIMEOUT_MS, stopWaiting),
        () => {},
      );
    });
    try {
      return await connection.request("talk.list", { groupId, since });
    } finally {
      isAnswered = true;
      slowList.clear();
    }
  }

  const refresh = syncJob(context, async () => {
    const groupId = groups.active()?.id;
    try {
      if (groupId) await listChanges(groupId);
    } catch (error) {
      if (!isUnreachable(error)) finishCatchingUp("stoppedWaiting");
      throw error;
    }
    finishCatchingUp("caughtUp");
  });

  function listAgain(groupId: GroupId) {
    moveCursor(groupId, undefined);
    void refresh();
  }

  connection.store.subscribe(({ status }) => {
    if (status === "online") return;
    catchingUp = true;
    earlyRevs.clear();
  });
  connection.onEventsMissed(() => void refresh());
  groups.onActiveChanged(() => {
    earlyRevs.clear();
    void refresh();
  });
  groups.onGone((groupId) => moveCursor(groupId, undefined));

  function noteRev({ groupId, rev }: Pick<Talk, "groupId" | "rev">) {
    if (groupId !== groups.active()?.id || rev === undefined) return;
    earlyRevs.add(rev);
    const cursor = cursors.get(groupId);
    if (cursor !== undefined) moveCursor(groupId, cursor);
    if (earlyRevs.size > 0 && !gap.pending) gap.set(GAP_TIMEOUT_MS, () => earlyRevs.size > 0 && void refresh());
  }

  connection.on("talk.rev", noteRev);
  connection.on("talk.changed", ({ talk, packets }) => {
    events.emit("talks", [talk], packets);
    noteRev(talk);
  });

  return {
    refresh,
    listAgain,
    isCatchingUp: () => catchingUp,
    on: <Event extends keyof TalkSyncEvents>(event: Event, listener: TalkSyncEvents[Event]) =>
      events.on(event, listener),
  };
}
