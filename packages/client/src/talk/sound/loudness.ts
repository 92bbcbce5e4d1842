import { fromDecibels, SAMPLES_PER_MS, splitIntoFrames } from "./samples";
import { createSpeechMeter } from "./speech-meter";

/** Speech between these levels is left as it is. Other speech is brought to the nearer one. */
const NORMAL = { quietest: fromDecibels(-21), loudest: fromDecibels(-16) };
const MOST_GAIN = fromDecibels(26);
/** The gain moves by at most this much in a frame of speech, which is 25 dB in one syllable. */
const GAIN_STEP = fromDecibels(4);
/** The limiter eases peaks down to this. One at the very start of a packet comes unforeseen, and stops at the ceiling. */
const PEAK = 0.85;
const CEILING = 0.98;
const ATTACK_PER_SAMPLE = 1 / (2 * SAMPLES_PER_MS);
const RELEASE_PER_SAMPLE = 1 / (40 * SAMPLES_PER_MS);

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

function peakOf(samples: Float32Array) {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? 0;
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return peak;
}

/** Amplifies in place, with a gain that glides from `from` toward `to`, and returns the gain that it reached. */
function amplify(frame: Float32Array, from: number, to: number) {
  const rate = to < from ? ATTACK_PER_SAMPLE : RELEASE_PER_SAMPLE;
  let gain = from;
  for (let index = 0; index < frame.length; index++) {
    const sample = frame[index] ?? 0;
    gain += (to - gain) * rate;
    if (sample * gain > CEILING || sample * gain < -CEILING) gain = CEILING / Math.abs(sample);
    frame[index] = sample * gain;
  }
  return gain;
}

export type Leveller = ReturnType<typeof createLeveller>;

/**
 * Brings one speaker to a normal loudness, and keeps their peaks under full scale. The gain moves only while they
 * speak, so noise does not swell in a pause. It looks ahead only within the packet, and so adds no delay.
 */
export function createLeveller() {
  const meter = createSpeechMeter();
  let speakerGain = 1;
  let limitedGain = 1;

  function learnFrom(frame: Float32Array) {
    const loudness = meter.classify(frame) === "speech" && meter.speechLoudness();
    if (!loudness) return;
    const wanted = Math.min(MOST_GAIN, clamp(loudness, NORMAL.quietest, NORMAL.loudest) / loudness);
    speakerGain = clamp(wanted, speakerGain / GAIN_STEP, speakerGain * GAIN_STEP);
  }

  return (samples: Float32Array): Float32Array => {
    const levelled = samples.slice();
    const frames = splitIntoFrames(levelled);
    const peaks = frames.map(peakOf);
    frames.forEach(learnFrom);
    frames.forEach((frame, index) => {
      const comingPeak = Math.max(...peaks.slice(index, index + 2));
      limitedGain = amplify(frame, limitedGain, Math.min(speakerGain, PEAK / comingPeak));
    });
    return levelled;
  };
}
