import {
  type AudioPacket,
  createAlarm,
  FRAME_MS,
  isKnown,
  type RelayedPacket,
  type SessionId,
  type Talk,
  TALK_LIMITS,
  type TalkEnding,
  type TalkMode,
  talkModeSchema,
  toIsoTime,
  unpackFrames,
} from "@pushtalk/protocol";
import { createNanoEvents } from "nanoevents";
import { createStore } from "zustand/vanilla";
import type { AccountContext } from "../context";
import type { Groups } from "../groups/groups";
import { type Codec } from "./codec";
import { createJitterMeter } from "./jitter";
import { wallOffsetOf } from "./log-entry";
import type { Output } from "./output";
import { type Playout, startPlayout } from "./playout";
import { startReplay } from "./replay";

interface ReceiverState {
  /** Who has the floor, as far as this device knows. */
  live: Talk | null;
  /** What the speaker is playing. It may be the tail of a talk that is over. */
  audible: Talk | null;
  replayingId: SessionId | null;
  muted: boolean;
  /** The device will not play sound now. */
  blocked: boolean;
}

/** What this device got of one talk. */
interface Reception {
  talk: Talk;
  packets: AudioPacket[];
  receivedMs: number;
  playedMs: number;
}

/** Audio that reaches this device later than this is old: it is kept for replay, and does not play by itself. */
const STALE_MS = 800;
const SILENCE_GRACE_MS = 500;

interface ReceiverEvents {
  received(reception: Reception): void;
}

export type Receiver = ReturnType<typeof createReceiver>;

/** The listening side: follows the floor, and plays what is live. */
export function createReceiver(context: AccountContext, groups: Groups, output: Output, codec: Codec) {
  const { connection, clock, userId } = context;
  const store = createStore<ReceiverState>(() => ({
    live: null,
    audible: null,
    replayingId: null,
    muted: false,
    blocked: false,
  }));
  const counts = { decodedFrames: 0, concealedFrames: 0 };
  const parts = { clock, output, counts, jitter: createJitterMeter(connection.serverTime.roundTripMs) };
  const events = createNanoEvents<ReceiverEvents>();
  const silence = createAlarm(clock);
  let current: (Reception & { nextSeq: number; playout?: Playout }) | undefined;
  /** Of the live talk, by the server's latest word: a talk that is resumed on another node gets a new one. */
  let wallOffsetMs = 0;
  let listensToBroadcast = false;

  // Only a new value may notify, or every packet would render the screen.
  function set<Key extends keyof ReceiverState>(key: Key, value: ReceiverState[Key]) {
    if (store.getState()[key] !== value) store.setState({ [key]: value });
  }

  const clearAudible = (talk: Talk) => store.getState().audible?.id === talk.id && set("audible", null);

  function stopPlaying() {
    current?.playout?.stop();
    if (current) current.playout = undefined;
    output.flush();
    set("audible", null);
  }

  function stopReplay() {
    if (store.getState().replayingId) output.flush();
  }

  function watchForSilence(talk: Talk, mode: TalkMode) {
    silence.set(TALK_LIMITS[mode].silenceMs + SILENCE_GRACE_MS, () => {
      set("live", null);
      clearAudible(talk);
      connection.check();
    });
  }

  function closeCurrent(ending?: TalkEnding) {
    const reception = current;
    if (!reception) return;
    current = undefined;
    silence.clear();
    reception.playout?.stop();
    if (ending?.sessionId === reception.talk.id) {
      reception.talk = {
        ...reception.talk,
        durationMs: ending.durationMs,
        endedAt: toIsoTime(connection.steadyTime.now() + wallOffsetOf(reception.talk)),
      };
    }
    if (!reception.playout) return events.emit("received", reception);
    output.afterQueued(() => {
      clearAudible(reception.talk);
      events.emit("received", reception);
    });
  }

  function follow(talk: Talk | null, ending?: TalkEnding) {
    if (talk?.id !== current?.talk.id) {
      closeCurrent(ending);
      if (talk) current = { talk, packets: [], receivedMs: 0, playedMs: 0, nextSeq: 0 };
      if (talk?.emergency && talk.speakerId !== userId) {
        stopPlaying();
        output.cue("emergency");
      }
    }
    if (talk) wallOffsetMs = wallOffsetOf(talk);
    set("live", current?.talk ?? null);
    // A speaker's own devices get no audio, nor does someone who is not listening to a broadcast.
    if (talk?.mode === "ptt" && talk.speakerId !== userId) watchForSilence(talk, "ptt");
  }

  function hear({ sessionId, seq, payload, at }: RelayedPacket) {
    const reception = current;
    const frames = unpackFrames(payload);
    if (reception?.talk.id !== sessionId || seq < reception.nextSeq || !frames) return;
    const { talk } = reception;
    if (!isKnown(talkModeSchema, talk.mode)) return;
    if (talk.mode === "broadcast" && !listensToBroadcast) return;
    const durationMs = frames.length * FRAME_MS;
    reception.nextSeq = seq + 1;
    reception.receivedMs += durationMs;
    if (talk.mode === "ptt") reception.packets.push({ seq, payload });
    set("live", talk);
    watchForSilence(talk, talk.mode);

    const { muted, blocked } = store.getState();
    const stale = connection.steadyTime.latenessMs(at - wallOffsetMs) > STALE_MS;
    const decoder = codec.decoderIfLoaded();
    if (stale || blocked || !decoder || (muted && !talk.emergency)) return;
    stopReplay();
    if (store.getState().audible !== talk) output.afterQueued((played) => played && set("audible", talk));
    (reception.playout ??= startPlayout({ ...parts, decoder }, talk.mode)).play(seq, frames);
    output.afterQueued((played) => played && (reception.playedMs += durationMs));
  }

  connection.on("talk.state", ({ session, ended }) => {
    // With several nodes, the end of one talk can arrive just behind the start of the next.
    const isOvertaken = !session && ended && current && ended.sessionId !== current.talk.id;
    if (!isOvertaken) follow(session, ended);
  });
  context.duty.store.subscribe(({ onDuty }) => {
    if (onDuty) return;
    stopPlaying();
    follow(null);
  });
  connection.on("ptt.frame", hear);
  connection.store.subscribe(({ status }) => {
    if (status === "online") return;
    // The reception stays open, to go on if the talk is still live when the link is back.
    set("live", null);
    if (status === "closed") stopPlaying();
  });
  groups.onActiveChanged(() => {
    stopPlaying();
    follow(null);
  });

  return {
    store,
    counts,
    stopReplay,
    stopPlaying,
    /** Once a talk is over and its tail has played. */
    onReceived: (listener: ReceiverEvents["received"]) => events.on("received", listener),

    /** While off, a broadcast's audio that is still on its way is dropped, and its silence means nothing. */
    setListening(listening: boolean) {
      listensToBroadcast = listening;
      if (!listening && current?.talk.mode === "broadcast") silence.clear();
    },

    setBlocked(blocked: boolean) {
      set("blocked", blocked);
      if (blocked) stopPlaying();
    },

    /** Muted talk is still kept, and shows as missed. An emergency sounds anyway. */
    setMuted(muted: boolean) {
      set("muted", muted);
      const { audible, live, replayingId } = store.getState();
      if (muted && !replayingId && !(audible ?? live)?.emergency) stopPlaying();
    },

    /** Resolves with whether it played to its end. Live talk comes first: it prevents a replay, or stops it. */
    async replay(sessionId: SessionId, packets: readonly AudioPacket[]) {
      const { decoder } = await codec.load();
      stopReplay();
      const { live, audible, blocked } = store.getState();
      if (audible || blocked || (live && current?.playout)) return false;
      // A talk that broke off with the link gives up the decoder, and starts afresh if it comes back.
      if (current?.playout) stopPlaying();
      set("replayingId", sessionId);
      return new Promise<boolean>((resolve) =>
        startReplay(output, decoder, packets, (played) => {
          set("replayingId", null);
          resolve(played);
        }),
      );
    },
  };
}
