import { createAlarm, SAMPLE_RATE, systemClock } from "@pushtalk/protocol";

const FINISHING_SAMPLES = 0.05 * SAMPLE_RATE;
/**
 * On a phone, each source takes three slots in two queues of 1,024, and the app freezes if either queue fills. Only
 * rendering empties them, so a source is released only after it has played. This many sources always fit.
 */
const MOST_SOURCES = 250;
const TOP_UP_PAUSE_MS = 100;

interface Source<Buffer, Destination> {
  buffer: Buffer | null;
  connect(destination: Destination): unknown;
  disconnect(): void;
  start(whenSec: number): void;
  stop(): void;
}

/** This is the part of Web Audio that browsers and react-native-audio-api have in common. */
interface Context<Buffer, Destination> {
  readonly currentTime: number;
  readonly destination: Destination;
  createBuffer(channels: number, length: number, sampleRate: number): Buffer;
  createBufferSource(): Source<Buffer, NoInfer<Destination>>;
}

/** Plays each piece of sound at its exact sample, so that pieces join without a click. */
export function createScheduler<Buffer extends { getChannelData(channel: number): Float32Array }, Destination>(
  getContext: () => Context<Buffer, Destination>,
  { nudgeSamples = 0, paused = false } = {},
) {
  /** These sources have been given to the context. `endSample` is on the context's clock. */
  const sources = new Map<Source<Buffer, Destination>, { endSample: number; stopped: boolean }>();
  const topUp = createAlarm(systemClock);
  /** `startSample` is on the scheduler's clock, which is the context's clock minus the time spent paused. */
  let waiting: { samples: Float32Array; startSample: number }[] = [];
  let pausedAtSample = paused ? 0 : undefined;
  let skippedSamples = 0;

  const contextSample = () => Math.round(getContext().currentTime * SAMPLE_RATE);
  const position = () => pausedAtSample ?? contextSample() - skippedSamples;

  // A phone frees a source only once it has seen it finish, which a disconnected one never does.
  function releaseFinished() {
    const nowSample = contextSample();
    for (const [source, { endSample }] of sources) {
      if (endSample + FINISHING_SAMPLES >= nowSample) continue;
      source.disconnect();
      sources.delete(source);
    }
  }

  function startSource(samples: Float32Array, startSample: number) {
    const context = getContext();
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    // copyToChannel is avoided, because on phones it ignores the bounds of a subarray.
    buffer.getChannelData(0).set(samples);
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(context.destination);
    source.start((startSample + nudgeSamples) / SAMPLE_RATE);
    // A piece that is late starts now and plays in full, so that no speech is lost.
    sources.set(source, { endSample: Math.max(startSample, contextSample()) + samples.length, stopped: false });
  }

  function scheduleWaiting() {
    if (pausedAtSample !== undefined) return;
    releaseFinished();
    for (const { samples, startSample } of waiting.splice(0, MOST_SOURCES - sources.size)) {
      startSource(samples, startSample + skippedSamples);
    }
    if (waiting.length > 0) topUp.set(TOP_UP_PAUSE_MS, scheduleWaiting);
  }

  return {
    positionMs: () => (position() * 1000) / SAMPLE_RATE,

    isPlaying() {
      releaseFinished();
      const nowSample = contextSample();
      return (
        waiting.length > 0 || [...sources.values()].some(({ endSample, stopped }) => !stopped && endSample > nowSample)
      );
    },

    play(samples: Float32Array, atMs: number) {
      waiting.push({ samples, startSample: Math.round((atMs * SAMPLE_RATE) / 1000) });
      scheduleWaiting();
    },

    silence() {
      waiting = [];
      for (const [source, state] of sources) {
        if (!state.stopped) source.stop();
        state.stopped = true;
      }
    },

    /** Until `resume`, the position stands still and new sound waits here. */
    pause() {
      pausedAtSample = position();
    },

    resume() {
      skippedSamples = contextSample() - position();
      pausedAtSample = undefined;
      scheduleWaiting();
    },
  };
}
