import type { Core } from "../core";
import type { Groups } from "../groups/groups";
import type { Receiver } from "./receiver";
import type { Transmitter } from "./transmitter";
import type { TalkKind } from "./uplink";

/** How long after "Channel busy" someone still wants to hear that it is free. */
const WAITING_MS = 65_000;

/** What the talk controls do: who may begin, and what several fingers and keys at once mean. */
export function createTalkButton(
  { connection, clock }: Core,
  groups: Groups,
  transmitter: Transmitter,
  receiver: Receiver,
) {
  const holders = new Set<string>();
  let busyAt = -Infinity;

  function begin(kind: TalkKind) {
    const group = groups.active();
    if (!group) return;
    if (!connection.isOnline()) {
      connection.check();
      return transmitter.tell({ type: "offline" });
    }
    const { live } = receiver.store.getState();
    const mayTakeOver = kind === "emergency" && !live?.emergency;
    if (live && !mayTakeOver && !transmitter.isSending(live.id)) {
      connection.check();
      return transmitter.tell({ type: "busy" });
    }
    if (kind === "emergency") receiver.hush();
    else receiver.stopReplay();
    transmitter.begin(group, kind);
  }

  /** Ends the talk whatever holds it: for a lost focus, a call, or a change of group. */
  function stop() {
    holders.clear();
    transmitter.end();
  }

  function tellIfFree() {
    const state = transmitter.store.getState();
    const { live, audible } = receiver.store.getState();
    if (state.phase !== "idle" || state.notice?.type !== "busy" || live || audible) return;
    if (clock.elapsed() - busyAt < WAITING_MS && connection.isOnline()) transmitter.tell({ type: "channel_free" });
    else transmitter.dismissNotice();
  }

  transmitter.store.subscribe((state) => {
    if (state.phase !== "idle" || state.notice?.type !== "busy") return;
    busyAt = clock.elapsed();
    // The other talk may have ended while the refusal travelled.
    clock.after(400, tellIfFree);
  });
  receiver.store.subscribe(({ live }, before) => {
    const state = transmitter.store.getState();
    if (live && !before.live && state.phase === "idle" && state.notice?.type === "channel_free")
      transmitter.dismissNotice();
    tellIfFree();
  });
  groups.store.subscribe(({ activeId }, before) => {
    if (activeId === before.activeId) return;
    stop();
    transmitter.dismissNotice();
  });

  return {
    stop,

    /** The talk lasts while any source, such as "touch" or "space", is down. After it ends, all must lift first. */
    press(source: string, kind: TalkKind = "ptt") {
      const first = holders.size === 0;
      // A hold must not end a broadcast or a tapped talk that it did not begin.
      if (first && transmitter.isOn()) return;
      holders.add(source);
      if (first) begin(kind);
    },

    release(source: string) {
      if (holders.delete(source) && holders.size === 0) transmitter.end();
    },

    /** For tap-to-talk, a headset's button and broadcasts. */
    toggle: (kind: TalkKind = "ptt") => (transmitter.isOn() ? stop() : begin(kind)),
  };
}
