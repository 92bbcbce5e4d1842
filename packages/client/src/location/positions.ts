import { createAlarm, type Fix, fixSchema, type GroupId, type UserId } from "@pushtalk/protocol";
import { z } from "zod";
import { bodyOf } from "../connection/api";
import { syncJob } from "../connection/sync-job";
import type { Core } from "../core";
import type { Groups } from "../groups/groups";
import { openPerGroup } from "../groups/per-group";

/** Fixes come in bursts, and the map draws once for each burst. */
const DRAW_PAUSE_MS = 50;
const SAVE_PAUSE_MS = 5_000;

/** Where each group's members were last seen. Fixes flow only while a map is on screen. */
export async function openPositions(core: Core, groups: Groups) {
  const { api, connection, clock, app } = core;
  const positions = await openPerGroup(core, groups, {
    folder: "positions/",
    savedSchema: z.object({ fixes: z.array(fixSchema) }),
    toSaved: (fixes: Fix[]) => ({ fixes }),
    fromSaved: ({ fixes }) => fixes,
    savePauseMs: SAVE_PAUSE_MS,
  });
  /** So that a fix which crossed with "sharing off" cannot bring the marker back. */
  const hiddenAt = new Map<string, string>();
  const drawing = createAlarm(clock);
  let arrived: Fix[] = [];
  let maps = 0;

  const fixesOf = (groupId: GroupId) => positions.get(groupId) ?? [];
  const isWatching = () => maps > 0 && app.getState().visible;

  /** Keeps the newest of each person's, so that no marker moves back in time. */
  function show(groupId: GroupId, candidates: Fix[]) {
    const newest = new Map<UserId, Fix>();
    for (const fix of candidates) {
      const toBeat = newest.get(fix.userId)?.recordedAt ?? hiddenAt.get(`${groupId} ${fix.userId}`) ?? "";
      if (fix.groupId === groupId && fix.recordedAt > toBeat) newest.set(fix.userId, fix);
    }
    positions.set(groupId, [...newest.values()]);
  }

  function draw() {
    for (const groupId of new Set(arrived.map((fix) => fix.groupId))) show(groupId, [...fixesOf(groupId), ...arrived]);
    arrived = [];
  }

  const refresh = syncJob(core, async () => {
    const groupId = groups.active()?.id;
    if (!groupId || !isWatching()) return;
    // Answered before the list is read, so that no fix falls between the list and the live ones.
    await connection.request("map.watch", { on: true });
    const before = new Set(fixesOf(groupId));
    const { fixes } = await bodyOf(api.groups[":id"].fixes.$get({ param: { id: groupId } }));
    show(groupId, [...fixesOf(groupId).filter((fix) => !before.has(fix)), ...fixes]);
    positions.save();
  });

  const followWatching = () => (isWatching() ? void refresh() : connection.send("map.watch", { on: false }));

  groups.onActiveStale(followWatching);
  connection.on("fix", (fix) => {
    arrived.push(fix);
    if (!drawing.pending) drawing.set(DRAW_PAUSE_MS, draw);
  });
  connection.on("fix.hidden", (hidden) => {
    hiddenAt.set(`${hidden.groupId} ${hidden.userId}`, hidden.hiddenAt);
    show(hidden.groupId, fixesOf(hidden.groupId));
    positions.save();
  });
  const stopWatchingApp = app.subscribe(followWatching);

  return {
    store: positions.store,

    /** A map calls this while it is on screen, and the returned function when it leaves. */
    watch() {
      if (++maps === 1) followWatching();
      return () => {
        if (--maps === 0) followWatching();
      };
    },

    close() {
      stopWatchingApp();
      positions.save();
    },
  };
}
