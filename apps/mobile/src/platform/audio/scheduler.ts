import { SAMPLE_RATE } from "@pushtalk/protocol";

const FINISHING_SEC = 0.05;

interface Source<Buffer, Destination> {
  buffer: Buffer | null;
  connect(destination: Destination): unknown;
  disconnect(): void;
  start(whenSec: number): void;
  stop(): void;
}

/** The part of Web Audio that browsers and react-native-audio-api have in common. */
interface Context<Buffer, Destination> {
  readonly currentTime: number;
  readonly destination: Destination;
  createBuffer(channels: number, length: number, sampleRate: number): Buffer;
  createBufferSource(): Source<Buffer, NoInfer<Destination>>;
}

/** Plays each piece of sound at its exact sample, so that pieces join without a click. */
export function createScheduler<Buffer extends { getChannelData(channel: number): Float32Array }, Destination>(
  getContext: () => Context<Buffer, Destination>,
  { nudgeSamples = 0 } = {},
) {
  const endSecOf = new Map<Source<Buffer, Destination>, number>();
  let soundEndsSec = 0;

  // A phone frees a source only once it has seen it finish, which a disconnected one never does.
  function releaseFinished() {
    const { currentTime } = getContext();
    for (const [source, endSec] of endSecOf) {
      if (endSec + FINISHING_SEC >= currentTime) continue;
      source.disconnect();
      endSecOf.delete(source);
    }
  }

  return {
    positionMs: () => getContext().currentTime * 1000,

    isPlaying() {
      releaseFinished();
      return soundEndsSec > getContext().currentTime;
    },

    play(samples: Float32Array, atMs: number) {
      const context = getContext();
      const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
      // Not copyToChannel: on phones it ignores the bounds of a subarray.
      buffer.getChannelData(0).set(samples);
      const source = context.createBufferSource();
      const startSample = Math.round((atMs * SAMPLE_RATE) / 1000);
      source.buffer = buffer;
      source.connect(context.destination);
      source.start((startSample + nudgeSamples) / SAMPLE_RATE);
      releaseFinished();
      // A piece that is late plays whole, from now.
      const endSec = Math.max(startSample / SAMPLE_RATE, context.currentTime) + samples.length / SAMPLE_RATE;
      endSecOf.set(source, endSec);
      soundEndsSec = Math.max(soundEndsSec, endSec);
    },

    silence() {
      for (const source of endSecOf.keys()) source.stop();
      soundEndsSec = 0;
    },
  };
}
