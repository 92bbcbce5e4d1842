import { createAlarm, type SessionId } from "@pushtalk/protocol";
import { createStore } from "zustand/vanilla";
import type { AccountContext } from "../../context";
import type { Groups } from "../../groups/groups";
import type { Receiver } from "./receiver";

/** How long a listener stays tuned in for a broadcast that an emergency has interrupted. */
const KEEP_LISTENING_MS = 5 * 60_000;

/** Whether this device listens to the group's broadcast, and how many people do. */
export function createBroadcastListening({ connection, clock }: AccountContext, groups: Groups, receiver: Receiver) {
  const store = createStore(() => ({ listening: false, listenerCount: 0 }));
  const listeningExpiry = createAlarm(clock);
  let broadcastId: SessionId | undefined;

  function setListening(listening: boolean) {
    listeningExpiry.clear();
    if (listening !== store.getState().listening) connection.send("broadcast.listen", { on: listening });
    receiver.setListeningToBroadcast(listening);
    store.setState({ listening });
  }

  connection.onOpen(() => store.getState().listening && connection.send("broadcast.listen", { on: true }));
  connection.on("presence", ({ listenerCount }) => store.setState({ listenerCount }));
  connection.on("talk.state", ({ session, ended }) => {
    const interrupted = ended ? ended.reason === "preempted" : session?.emergency;
    if (broadcastId && session?.id !== broadcastId) {
      if (interrupted) listeningExpiry.set(KEEP_LISTENING_MS, () => setListening(false));
      else setListening(false);
    }
    broadcastId = session?.mode === "broadcast" ? session.id : undefined;
    if (broadcastId) listeningExpiry.clear();
  });
  groups.onActiveChanged(() => setListening(false));
  // A muted device hears nothing, so it must not be counted as a listener.
  receiver.store.subscribe(({ muted }, before) => muted && !before.muted && setListening(false));

  return {
    store,
    stopListening: () => setListening(false),

    listen() {
      receiver.setMuted(false);
      setListening(true);
    },
  };
}
