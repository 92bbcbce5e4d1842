import type { Reporter } from "@pushtalk/protocol";
import { createNanoEvents } from "nanoevents";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { bodyOf } from "../connection/api";
import { syncJob } from "../connection/sync-job";
import type { AccountContext } from "../context";
import type { Groups } from "../groups/groups";

interface ReporterState {
  /** Null until the server has said. It is kept fresh only while it is watched. */
  reporter: Reporter | null;
  /** The device has stopped reporting, and the server does not know yet. */
  isStopUnsent: boolean;
}

interface ReporterEvents {
  fixWanted(): void;
}

export type ReporterRole = Awaited<ReturnType<typeof openReporterRole>>;

/** Which of the user's devices places their marker. The server decides, from the fixes that each sends. */
export async function openReporterRole(context: AccountContext, groups: Groups) {
  const { api, actions, connection, cache } = context;
  const events = createNanoEvents<ReporterEvents>();
  const stops = actions.register("reportingStop", () => api.me.reporter.$delete().then(() => events.emit("fixWanted")));
  const store = createStore<ReporterState>(() => ({ reporter: null, isStopUnsent: stops.list().length > 0 }));
  let watchers = 0;

  // Stored, since a phone may end the app when the permission is withdrawn. If it is missing, any but a new login may have.
  let mayHaveMarker = (await cache.read("mayHaveMarker", z.boolean())) ?? groups.store.getState().loaded;
  const noteMarker = (may: boolean) => cache.writeInBackground("mayHaveMarker", (mayHaveMarker = may));
  noteMarker(mayHaveMarker);

  const refresh = syncJob(context, async () => {
    if (watchers > 0) store.setState(await bodyOf(api.me.reporter.$get()));
  });

  stops.onChanged((unsent) => store.setState({ isStopUnsent: unsent.length > 0 }));
  connection.onCatchUp(() => void refresh());
  connection.on("reporter.changed", ({ hasReporter }) => {
    if (!hasReporter) events.emit("fixWanted");
    void refresh();
  });

  return {
    store,
    /** The user may have no marker, or another device's, until this one sends a fix. */
    onFixWanted: (listener: ReporterEvents["fixWanted"]) => events.on("fixWanted", listener),

    started() {
      noteMarker(true);
      stops.removeWhere(() => true);
    },

    stopped() {
      if (!mayHaveMarker) return;
      mayHaveMarker = false;
      stops.add({}).then(
        () => noteMarker(mayHaveMarker),
        // The storage is full, which has been reported. The marker should go all the same.
        () => api.me.reporter.$delete().catch(() => (mayHaveMarker = true)),
      );
    },

    /** It needs the server, since a take-over that arrived later could displace a device that is by then the right one. */
    async takeOver() {
      store.setState(await bodyOf(api.me.reporter.$put()));
      events.emit("fixWanted");
    },

    /** Keeps the store fresh until the returned function is called. */
    watch() {
      watchers++;
      void refresh();
      return () => {
        watchers--;
      };
    },
  };
}
