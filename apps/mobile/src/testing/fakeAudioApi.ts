import { Platform } from "react-native";
import type * as Library from "react-native-audio-api";

type Manager = typeof Library.AudioManager;
type Player = typeof Library.PlaybackNotificationManager;
type Recorder = Library.AudioRecorder;
type Listener = (event: never) => void;

const RATE = 48_000;
/** The library's ring buffer has 1,024 slots, and always keeps one of them empty. */
const QUEUE_CAPACITY = 1_023;
const listeners = new Map<string, Set<Listener>>();
const later = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

function listen(name: string, listener: Listener) {
  listeners.set(name, (listeners.get(name) ?? new Set()).add(listener));
  return { remove: () => void listeners.get(name)?.delete(listener) } as ReturnType<Manager["addSystemEventListener"]>;
}

const emit = (name: string, event = {}) => listeners.get(name)?.forEach((listener) => listener(event as never));

/** Fakes the native side of react-native-audio-api, following its source. Use it with fake timers. */
export const phone = {
  options: { iosCategory: "playback" } as Library.SessionOptions,
  audioActive: false,
  observing: false,
  inCall: false,
  running: false,
  /** The output reports that it is running, but the system pulls no audio from it. */
  stalled: false,
  recording: false,
  refusesMicrophone: false,
  player: undefined as undefined | { title?: string; controls: string[] },
  frame: 0,
  sources: [] as Source[],
  /** These count the work that waits for the audio thread. Only rendering empties `graph`. */
  queued: { graph: 0, commands: 0 },

  /** Android lowers other apps' volume while we hold the focus, and iOS does while our audio is active. */
  ducksMusic: () => (Platform.OS === "android" ? phone.observing : phone.audioActive),

  /** The system may never send "ended" after a call or an alarm, so this fake does not either. */
  interrupt() {
    if (Platform.OS === "ios") phone.running = phone.audioActive = false;
    if (phone.observing) emit("interruption", { type: "began", shouldResume: false });
  },

  pressHeadsetButton: () => phone.player?.controls.includes("play") && emit("playbackNotificationPlay"),

  /** Returns what the loudspeaker plays next. The clock stands still unless the output is running. */
  render(frames: number) {
    const heard = new Float32Array(frames);
    if (!phone.running || phone.stalled) return heard;
    phone.queued = { graph: 0, commands: 0 };
    for (const source of phone.sources.filter(({ connected }) => connected)) {
      const samples = source.buffer?.getChannelData(0) ?? [];
      const offset = source.startFrame - phone.frame;
      const end = source.stopped ? 0 : Math.min(frames, offset + samples.length);
      for (let at = Math.max(0, offset); at < end; at++) heard[at] += samples[at - offset];
      // Only a source that is rendered to its end is freed.
      source.finished = source.startFrame + samples.length <= phone.frame + frames;
    }
    phone.frame += frames;
    return heard;
  },
};

/**
 * Queues the making, connecting or disconnecting of a node. When this queue is full, the library spins until there is
 * room.
 */
function queueGraphChange() {
  if (++phone.queued.graph > QUEUE_CAPACITY) throw new Error("The graph's queue is full: the app is frozen");
}

/** Queues a buffer change, start or stop. It runs at once if the output is off, and is lost if this queue is full. */
function queueCommand() {
  if (phone.running && ++phone.queued.commands > QUEUE_CAPACITY) throw new Error("A command to a source was lost");
}

class Source implements Pick<Library.AudioBufferSourceNode, "start" | "stop" | "disconnect" | "buffer"> {
  buffer: Library.AudioBuffer | null = null;
  startFrame = 0;
  connected = false;
  stopped = false;
  finished = false;
  constructor() {
    queueGraphChange();
  }
  connect() {
    queueGraphChange();
    this.connected = true;
  }
  disconnect() {
    queueGraphChange();
    this.connected = false;
  }
  stop() {
    queueCommand();
    this.stopped = true;
  }
  start(whenSec = 0) {
    // The first command stands for setting the buffer.
    queueCommand();
    queueCommand();
    // The library rounds down, not to the nearest sample.
    this.startFrame = Math.max(Math.trunc(whenSec * RATE), phone.frame);
    phone.sources.push(this);
  }
}

const bufferOf = (samples: Float32Array) => ({ getChannelData: (_channel) => samples }) as Library.AudioBuffer;

export class AudioContext implements Pick<Library.AudioContext, "currentTime" | "resume" | "suspend" | "createBuffer"> {
  get currentTime() {
    return phone.frame / RATE;
  }
  createBuffer = (_channels: number, length: number) => bufferOf(new Float32Array(length));
  createBufferSource = () => new Source();
  // These two run on a pool of threads, so one can overtake the other.
  async resume() {
    await later(1);
    if (Platform.OS === "ios" && phone.inCall) throw new Error("Failed to resume audio context.");
    phone.running = true;
  }
  async suspend() {
    await later(10);
    phone.running = false;
    phone.queued.commands = 0;
  }
}

export class AudioRecorder implements Pick<Recorder, "start" | "stop" | "onAudioReady" | "clearOnAudioReady"> {
  private callback?: Parameters<Recorder["onAudioReady"]>[1];
  private give = (numFrames: number) =>
    this.callback?.({ buffer: bufferOf(new Float32Array(numFrames)), numFrames, when: 0 });
  onError() {}
  clearOnError() {}
  clearOnAudioReady = () => void (this.callback = undefined);
  onAudioReady: Recorder["onAudioReady"] = (_options, callback) => {
    this.callback = callback;
    return { status: "success" } as ReturnType<Recorder["onAudioReady"]>;
  };
  start: Recorder["start"] = async () => {
    const noInput = Platform.OS === "ios" && phone.options.iosCategory !== "playAndRecord";
    if (phone.refusesMicrophone || noInput) return { status: "error", message: "No input" };
    phone.recording = true;
    void later(20).then(() => this.give(960));
    return { status: "success" };
  };
  stop: Recorder["stop"] = async () => {
    // The short last buffer goes through an event queue, so it arrives after this call has returned.
    if (phone.recording) void later(5).then(() => this.give(123));
    phone.recording = false;
    return { status: "error", message: "No file was written" };
  };
}

export const AudioManager = {
  setAudioSessionOptions: (options) => void (phone.options = options),
  observeAudioInterruptions: (focus) => void (phone.observing = !!focus),
  async setAudioSessionActivity(active) {
    if (Platform.OS !== "ios") return;
    if (active && phone.inCall) throw new Error("Failed to set audio session active state");
    if (!active) phone.recording = false;
    phone.audioActive = active;
  },
  addSystemEventListener: listen,
} satisfies Partial<Manager>;

export const PlaybackNotificationManager = {
  show: async ({ title }) => void (phone.player = { title, controls: phone.player?.controls ?? [] }),
  hide: async () => void (phone.player = undefined),
  enableControl: async (control) => void phone.player?.controls.push(control),
  addEventListener: listen,
} satisfies Partial<Player>;
