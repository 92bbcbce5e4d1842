import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { Ports } from "../ports";
import type { JsonStorage } from "../storage/json-storage";
import { type Action, ACTION_RULES, type ActionKind, actionSchema, laneOf, type Payload } from "./kinds";

export const ACTIONS_FOLDER = "actions/";

/** The device could not store the action, so it was not queued. */
export class StorageFullError extends Error {}

export const storageNameOf = ({ id }: Pick<Action, "id">) => ACTIONS_FOLDER + id;

/** Finds the actions that later ones in their lane have replaced. */
function replacedAmong(actions: Action[]) {
  const laterInLane = new Map<string, number>();
  return [...actions].reverse().filter((action) => {
    const later = laterInLane.get(laneOf(action)) ?? 0;
    laterInLane.set(laneOf(action), later + 1);
    return later >= (ACTION_RULES[action.kind].keepLatest ?? Infinity);
  });
}

export type StoredActions = Awaited<ReturnType<typeof openStoredActions>>;

/**
 * Holds an account's unsent actions, oldest first. Each has a storage key of its own, so that browser tabs, which share
 * the storage, cannot overwrite each other's.
 */
export async function openStoredActions(
  storage: JsonStorage,
  { clock, newUuid, reportFailure }: Pick<Ports, "clock" | "newUuid" | "reportFailure">,
) {
  const store = createStore<{ actions: Action[] }>(() => ({ actions: [] }));
  const oneAtATime = pLimit(1);
  /** These have left the list but are still in the storage, so a reload must not bring them back. */
  const beingRemoved = new Set<string>();
  /** These are in the list but could not be stored, so a reload must not drop them. */
  const unstored = new Set<string>();

  const all = () => store.getState().actions;
  const report = (error: unknown) => reportFailure("storage", error);

  function show(candidates: Action[], removed: Action[] = []) {
    const inOrder = [...candidates].sort((a, b) => a.position - b.position);
    const gone = new Set([...removed, ...replacedAmong(inOrder)]);
    for (const name of [...gone].map(storageNameOf)) {
      beingRemoved.add(name);
      unstored.delete(name);
      void oneAtATime(() => storage.remove(name).then(() => beingRemoved.delete(name)));
    }
    store.setState({ actions: inOrder.filter((action) => !gone.has(action)) });
  }

  /** Adds the actions that other tabs have queued, and drops those that they have sent or discarded. */
  const reload = () =>
    oneAtATime(async () => {
      const names = new Set([...(await storage.names(ACTIONS_FOLDER)), ...unstored]);
      const known = new Set([...all().map(storageNameOf), ...beingRemoved]);
      const unknown = [...names].filter((name) => !known.has(name));
      const added = (await Promise.all(unknown.map((name) => storage.read(name, actionSchema)))).filter((one) => !!one);
      const kept = all().filter((action) => names.has(storageNameOf(action)));
      if (added.length > 0 || kept.length < all().length) show([...kept, ...added]);
    }).catch(report);

  await reload();

  return {
    store,
    all,
    reload,

    /** The actions show only once they are stored. If they cannot be, this throws a `StorageFullError`. */
    add: <Kind extends ActionKind>(kind: Kind, payloads: Payload<Kind>[]) =>
      oneAtATime(async () => {
        const queuedAt = clock.now();
        const first = Math.max((all().at(-1)?.position ?? 0) + 1, queuedAt);
        const added = payloads.map((payload, index) => {
          const envelope = { id: newUuid(), position: first + index, queuedAt, status: "sending", refusal: null };
          return { ...envelope, kind, payload } as Action;
        });
        try {
          await Promise.all(added.map((action) => storage.write(storageNameOf(action), action)));
        } catch (error) {
          report(error);
          if (!ACTION_RULES[kind].evenIfUnstored) {
            show(all(), added);
            throw new StorageFullError();
          }
          for (const action of added) unstored.add(storageNameOf(action));
        }
        show([...all(), ...added]);
        return added;
      }),

    update(id: string, change: Partial<Pick<Action, "status" | "refusal" | "queuedAt">>) {
      const before = all().find((action) => action.id === id);
      if (!before) return;
      const after = { ...before, ...change };
      show(all().map((action) => (action === before ? after : action)));
      // Another tab may have sent or discarded it, and writing would bring it back.
      void oneAtATime(async () => {
        if (await storage.read(storageNameOf(after), actionSchema)) await storage.write(storageNameOf(after), after);
      }).catch(report);
    },

    removeWhere(isDone: (action: Action) => boolean) {
      const done = all().filter(isDone);
      if (done.length > 0) show(all(), done);
    },
  };
}
