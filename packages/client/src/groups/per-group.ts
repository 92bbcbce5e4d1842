import { createAlarm, type GroupId, groupIdSchema } from "@pushtalk/protocol";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AccountContext } from "../context";
import type { Groups } from "./groups";

interface Keeping<Value, Saved> {
  folder: string;
  /** What is stored beside the group's id. */
  savedSchema: z.ZodType<Saved>;
  toSaved(value: Value): Saved;
  fromSaved(saved: Saved): Value;
  /** For values that change in bursts. Without it each change is saved at once. */
  savePauseMs?: number;
}

/** A store with a value for each of the user's groups. It is cached on the device, and a value goes with its group. */
export async function openPerGroup<Value, Saved extends object>(
  { cache, clock }: AccountContext,
  groups: Groups,
  { folder, savedSchema, toSaved, fromSaved, savePauseMs }: Keeping<Value, Saved>,
) {
  const saved = await cache.readFolder(folder, z.object({ groupId: groupIdSchema }).and(savedSchema));
  const store = createStore<Partial<Record<GroupId, Value>>>(() =>
    Object.fromEntries(saved.map(({ groupId, ...rest }) => [groupId, fromSaved(rest as Saved)])),
  );
  const unsaved = new Set<GroupId>();
  const saving = createAlarm(clock);
  const get = (groupId: GroupId): Value | undefined => store.getState()[groupId];

  function save() {
    saving.clear();
    for (const groupId of unsaved) {
      const value = get(groupId);
      if (value) cache.writeInBackground(folder + groupId, { groupId, ...toSaved(value) });
    }
    unsaved.clear();
  }

  function forget(groupId: GroupId) {
    store.setState({ [groupId]: undefined });
    void cache.remove(folder + groupId);
  }

  groups.onGone(forget);

  return {
    store,
    get,
    forget,
    /** Without waiting for the pause to end. */
    save,

    /** Late news of a group that has gone is dropped. */
    set(groupId: GroupId, value: Value) {
      if (!groups.find(groupId)) return;
      store.setState({ [groupId]: value });
      unsaved.add(groupId);
      if (!savePauseMs) save();
      else if (!saving.pending) saving.set(savePauseMs, save);
    },
  };
}
