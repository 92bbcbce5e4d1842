import {
  createAlarm,
  isKnown,
  type RelayedPacket,
  type Talk,
  TALK_LIMITS,
  talkModeSchema,
  toIsoTime,
} from "@pushtalk/protocol";
import { createNanoEvents } from "nanoevents";
import type { AccountContext } from "../../context";
import type { Groups } from "../../groups/groups";
import { wallOffsetOf } from "../log/log-entry";

const SILENCE_GRACE_MS = 500;

interface FloorEvents {
  /** Who has the floor has changed, or has been confirmed. */
  changed(live: Talk | null): void;
  ended(talk: Talk): void;
  packet(talk: Talk, packet: RelayedPacket): void;
}

export type Floor = ReturnType<typeof followFloor>;

/** Follows who has the active group's floor, and passes on their packets. `getsAudioOf` says whose packets are due. */
export function followFloor(
  { connection, clock, duty }: AccountContext,
  groups: Groups,
  getsAudioOf: (talk: Talk) => boolean,
) {
  const events = createNanoEvents<FloorEvents>();
  const silence = createAlarm(clock);
  /** The server's last word. It is kept while the link is in doubt, since the talk's packets may yet come. */
  let holder: Talk | null = null;
  let live: Talk | null = null;

  function setLive(talk: Talk | null) {
    live = talk;
    events.emit("changed", talk);
  }

  function watchForSilence() {
    silence.clear();
    if (!holder || !isKnown(talkModeSchema, holder.mode) || !getsAudioOf(holder)) return;
    silence.set(TALK_LIMITS[holder.mode].silenceMs + SILENCE_GRACE_MS, () => {
      setLive(null);
      connection.check();
    });
  }

  function follow(talk: Talk | null) {
    holder = talk;
    watchForSilence();
    setLive(talk);
  }

  connection.on("talk.state", ({ session, ended }) => {
    // With several nodes, the end of one talk can arrive just behind the start of the next.
    if (!session && ended && holder && ended.sessionId !== holder.id) return;
    if (holder && ended?.sessionId === holder.id) {
      const { durationMs, packetCount, reason } = ended;
      const endedAt = toIsoTime(connection.steadyTime.now() + wallOffsetOf(holder));
      // After silence the speaker's device may still send the rest.
      events.emit("ended", { ...holder, durationMs, packetCount, endedAt, complete: reason !== "silence" });
    }
    follow(session);
  });

  connection.on("ptt.frame", (packet) => {
    if (holder?.id !== packet.sessionId || !getsAudioOf(holder)) return;
    connection.steadyTime.latenessMs(packet.at - wallOffsetOf(holder));
    watchForSilence();
    if (!live) setLive(holder);
    events.emit("packet", holder, packet);
  });

  connection.store.subscribe(({ status }) => status !== "online" && follow(null));
  duty.store.subscribe(({ onDuty }) => onDuty || follow(null));
  groups.onActiveChanged(() => follow(null));

  return {
    live: () => live,
    /** It has the floor by the server's last word, though the link may have stalled since. */
    isHolder: (talk: Talk) => holder?.id === talk.id,
    /** Call it when `getsAudioOf` may answer differently. */
    watchForSilence,
    on: <Event extends keyof FloorEvents>(event: Event, listener: FloorEvents[Event]) => events.on(event, listener),
  };
}
