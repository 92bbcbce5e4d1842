import { FIRST_PROTOCOL, outdatedSide, type ServerProtocols } from "@pushtalk/protocol";
import { createStore } from "zustand/vanilla";
import type { AccountContext } from "../context";
import { bodyOf, isRefusal } from "./api";
import { syncJob } from "./sync-job";

const FIRST_RELEASE: ServerProtocols = { protocol: FIRST_PROTOCOL, minClientProtocol: FIRST_PROTOCOL };

export type Compatibility = ReturnType<typeof watchCompatibility>;

/** Finds out whether the app or the server needs an update. An update restarts either, so each new socket asks again. */
export function watchCompatibility(context: Pick<AccountContext, "ports" | "clock" | "connection" | "api">) {
  const { api, connection } = context;
  const store = createStore<{ outdated: ReturnType<typeof outdatedSide> }>(() => ({ outdated: null }));

  const check = syncJob(context, async () => {
    const server = await bodyOf(api["server-info"].$get()).catch((error: unknown) => {
      if (isRefusal(error, "not_found")) return FIRST_RELEASE;
      throw error;
    });
    store.setState({ outdated: outdatedSide(server) });
  });

  connection.onCatchUp(() => void check());
  // A later server may turn an old app's handshake down.
  connection.onRefused(() => void check());

  return {
    store,
    /** Asks the server now. If it cannot be reached, its last answer stands. */
    isMismatched: () => check().then(() => store.getState().outdated !== null),
  };
}
