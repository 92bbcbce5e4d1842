import {
  type AudioPacket,
  audioQualitySchema,
  BITRATE_BPS,
  type Group,
  isKnown,
  PACKET_MS,
  type SessionId,
  sessionIdSchema,
  TALK_LIMITS,
} from "@pushtalk/protocol";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { AccountContext } from "../context";
import { type Codec } from "./codec";
import { cueOf, isBadNews, noticeOf, type TalkNotice } from "./notice";
import type { Output } from "./output";
import { createPacketizer } from "./packetizer";
import { meterLevelOf } from "./samples";
import { createUplink, type TalkKind, type Uplink } from "./uplink";

type Transmission =
  | { phase: "idle"; notice: TalkNotice | null }
  /** The microphone is starting; nothing is recorded yet. */
  | { phase: "opening"; kind: TalkKind }
  /** `startedAt` is on the clock's `elapsed` scale. */
  | { phase: "talking"; kind: TalkKind; sessionId: SessionId; startedAt: number }
  /** The microphone is off, and the server has yet to confirm the end. */
  | { phase: "finishing"; kind: TalkKind };

const WARNING_MS = 5_000;

/** One press, from the finger going down until the microphone is off again. */
function createPress(kind: TalkKind) {
  let wake = () => {};
  const press = {
    kind,
    down: true,
    released: new Promise<void>((resolve) => (wake = resolve)),
    release() {
      press.down = false;
      wake();
    },
  };
  return press;
}

type Press = ReturnType<typeof createPress>;

export type Transmitter = ReturnType<typeof createTransmitter>;

/** The speaking side: microphone to uplink. Presses take turns, so one talk's audio never reaches the next. */
export function createTransmitter(context: AccountContext, output: Output, codec: Codec) {
  const { connection, clock, ports } = context;
  const { microphone } = ports.audio;
  const store = createStore<Transmission>(() => ({ phase: "idle", notice: null }));
  const level = createStore(() => ({ level: 0 }));
  const oneAtATime = pLimit(1);
  const uplinks = new Map<SessionId, Uplink>();
  /** The audio of the last talks, until the archive takes it. */
  let spoken: { sessionId: SessionId; packets: AudioPacket[] }[] = [];
  let latest: Press | undefined;

  const show = (press: Press, state: Transmission) => press === latest && store.setState(state, true);

  function tell(notice: TalkNotice) {
    store.setState({ phase: "idle", notice }, true);
    const cue = cueOf(notice);
    if (cue) output.cue(cue);
  }

  function conclude(press: Press, notice: TalkNotice) {
    press.release();
    if (press === latest) return tell(notice);
    // Bad news of an earlier talk ends the one under way too: it is on the same link, or follows a sentence that was cut.
    // An emergency goes on regardless.
    if (!isBadNews(notice) || (latest?.down && latest.kind === "emergency")) return;
    latest?.release();
    latest = undefined;
    tell(notice);
  }

  async function record(press: Press, group: Group) {
    const { kind } = press;
    if ((await microphone.permission()) !== "granted") {
      // The prompt takes the finger off the button, so this press only asks.
      const allowed = (await microphone.requestPermission()) === "granted";
      return conclude(press, { type: allowed ? "microphone_ready" : "microphone_denied" });
    }
    const { encoder } = await codec.load();
    if (!press.down) return conclude(press, { type: "too_short" });

    const sessionId = sessionIdSchema.parse(ports.newUuid());
    const limitMs = TALK_LIMITS[kind === "broadcast" ? kind : "ptt"].durationMs;
    let uplink: Uplink | undefined;
    let spokenMs = 0;
    const packets: AudioPacket[] = [];
    spoken = [{ sessionId, packets }, ...spoken.slice(0, 2)];
    const quality = isKnown(audioQualitySchema, group.audioQuality) ? group.audioQuality : "standard";
    const packetizer = createPacketizer(encoder, BITRATE_BPS[quality], (payload, lastFrame) => {
      if (spokenMs >= limitMs) return;
      uplink?.add(payload);
      if (kind !== "broadcast") packets.push({ seq: packets.length, payload });
      spokenMs += PACKET_MS;
      level.setState({ level: meterLevelOf(lastFrame) });
      if (spokenMs === limitMs - WARNING_MS) output.cue("time_low");
      if (spokenMs === limitMs) press.release();
    });
    const capture = await microphone.open({
      onSamples: (samples) => uplink && packetizer.add(samples),
      onLost: press.release,
    });

    try {
      if (press.down) {
        uplink = createUplink(context, { groupId: group.id, sessionId }, kind, (outcome) => {
          uplinks.delete(sessionId);
          conclude(press, noticeOf(outcome, { sessionId, kind, spokenMs }));
        });
        uplinks.set(sessionId, uplink);
        show(press, { phase: "talking", kind, sessionId, startedAt: clock.elapsed() });
        output.cue("go_ahead");
        await press.released;
      }
    } finally {
      await capture.close().finally(() => {
        if (uplinks.has(sessionId)) show(press, { phase: "finishing", kind });
        packetizer.finish();
        uplink?.finish();
        level.setState({ level: 0 });
      });
    }
    if (!uplink) conclude(press, { type: "too_short" });
  }

  connection.onOpen(() => uplinks.forEach((uplink) => uplink.resume()));
  connection.on("talk.state", ({ ended }) => ended && uplinks.get(ended.sessionId)?.endedAs(ended));
  connection.store.subscribe(({ status }, before) => {
    if (status === "offline" && before.status === "online" && latest?.down) output.cue("link_lost");
  });

  return {
    store,
    level,
    tell,
    spokenPackets: (sessionId: SessionId) => spoken.find((talk) => talk.sessionId === sessionId)?.packets,
    /** Spoken on this device, lately. */
    isOwn: (sessionId: SessionId) => spoken.some((talk) => talk.sessionId === sessionId),

    begin(group: Group, kind: TalkKind) {
      latest?.release();
      const press = (latest = createPress(kind));
      show(press, { phase: "opening", kind });
      oneAtATime(() => record(press, group)).catch((error: unknown) => {
        ports.reportFailure("audio", error);
        conclude(press, { type: "microphone_failed" });
        // The server's word that the talk has ended must not turn this into "sent".
        if (press === latest) latest = undefined;
      });
    },

    end: () => latest?.release(),
    isOn: () => latest?.down ?? false,
    dismissNotice: () => store.getState().phase === "idle" && store.setState({ phase: "idle", notice: null }, true),
  };
}
