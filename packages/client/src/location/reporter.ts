import type { Reporter } from "@pushtalk/protocol";
import { createNanoEvents } from "nanoevents";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { bodyOf } from "../connection/api";
import { syncJob } from "../connection/sync-job";
import type { AccountContext } from "../context";
import type { Groups } from "../groups/groups";

interface ReporterState {
  /** This is null until the server has answered, and is kept fresh only while it is watched. */
  reporter: Reporter | null;
  /** The device has stopped reporting, and the server does not know yet. */
  isStopUnsent: boolean;
}

interface ReporterEvents {
  fixWanted(): void;
}

export type ReporterRole = Awaited<ReturnType<typeof openReporterRole>>;

/** Tracks which of the user's devices places their marker. The server decides, from the fixes that each sends. */
export async function openReporterRole(context: AccountContext, groups: Groups) {
  const { api, actions, connection, cache } = context;
  const events = createNanoEvents<ReporterEvents>();
  const stops = actions.register("reportingStop", () => api.me.reporter.$delete().then(() => events.emit("fixWanted")));
  const store = createStore<ReporterState>(() => ({ reporter: null, isStopUnsent: stops.list().length > 0 }));
  let watchers = 0;

  // This is stored, because a phone may end the app when the permission is withdrawn. If nothing is stored, only a new
  // login is sure to have no marker.
  let mayHaveMarker = (await cache.read("mayHaveMarker", z.boolean())) ?? groups.store.getState().loaded;
  const setMayHaveMarker = (may: boolean) => cache.writeInBackground("mayHaveMarker", (mayHaveMarker = may));
  setMayHaveMarker(mayHaveMarker);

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
    /**
     * Fires when this device should send a fix at once, because the user's marker is missing or is another device's.
     */
    onFixWanted: (listener: ReporterEvents["fixWanted"]) => events.on("fixWanted", listener),

    started() {
      setMayHaveMarker(true);
      stops.removeWhere(() => true);
    },

    stopped() {
      if (!mayHaveMarker) return;
      mayHaveMarker = false;
      stops.add({}).then(
        () => setMayHaveMarker(mayHaveMarker),
        // The storage is full, so the request cannot be queued. It is sent directly, so that the marker still goes.
        () => api.me.reporter.$delete().catch(() => (mayHaveMarker = true)),
      );
    },

    /** This is never queued, because a late take-over could displace a device that has since become the right one. */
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
