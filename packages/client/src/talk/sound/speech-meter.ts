import { FRAME_MS } from "@pushtalk/protocol";
import { fromDecibels, loudnessOf } from "./samples";

/** Anything quieter is a microphone that is off, and says nothing about the noise around the speaker. */
const SILENCE = fromDecibels(-80);
const QUIETEST_SPEECH = fromDecibels(-60);
/** A syllable stands this far above the dips just before it. Steady noise does not, however loud it is. */
const SYLLABLE_RISE = fromDecibels(8);
const SYLLABLE_MS = 400;
const MEMORY_MS = 3_000;
/** A shorter sound may be a click, and is too little to judge a speaker by. */
const LEAST_SPEECH_MS = 60;
/** Noise is the level that a tenth of all frames stay under. */
const NOISE_RANK = 0.1;
/** This rank among frames of speech is close to their mean power, and a knock on the phone does not move it. */
const SPEECH_RANK = 0.65;
const NOISE_SPREAD = fromDecibels(4);
const PAUSE_DEPTH = fromDecibels(-6);

/** Keeps the levels of the last `spanMs` of frames, in order of size. */
function createRecentLevels(spanMs: number) {
  const byAge: number[] = [];
  const bySize: number[] = [];
  return {
    lengthMs: () => byAge.length * FRAME_MS,
    atRank: (rank: number) => bySize[Math.floor(rank * bySize.length)] ?? 0,
    add(level: number) {
      if (byAge.length * FRAME_MS >= spanMs) bySize.splice(bySize.indexOf(byAge.shift() ?? 0), 1);
      byAge.push(level);
      bySize.splice(bySize.findLastIndex((other) => other <= level) + 1, 0, level);
    },
  };
}

/**
 * The loudness of vowels (around 1.5 kHz) and of hissed consonants (around 6 kHz). Differences between samples leave
 * out the rumble of a road, under which a weak consonant would not show.
 */
function bandsOf(frame: Float32Array) {
  let vowels = 0;
  let hiss = 0;
  for (let index = 16; index < frame.length; index += 4) {
    const sample = frame[index] ?? 0;
    const slope = sample - (frame[index - 16] ?? 0);
    const bend = sample - 2 * (frame[index - 4] ?? 0) + (frame[index - 8] ?? 0);
    vowels += slope * slope;
    hiss += bend * bend;
  }
  return { vowels: Math.sqrt(vowels / frame.length), hiss: Math.sqrt(hiss / frame.length) };
}

/** Learns how loud one speaker and the noise around them are, from frames of about 20 ms. */
export function createSpeechMeter() {
  const syllable = createRecentLevels(SYLLABLE_MS);
  const recentVowels = createRecentLevels(MEMORY_MS);
  const recentHiss = createRecentLevels(MEMORY_MS);
  const speech = createRecentLevels(MEMORY_MS);

  const speechLoudness = () => (speech.lengthMs() < LEAST_SPEECH_MS ? undefined : speech.atRank(SPEECH_RANK));

  return {
    speechLoudness,

    /** A frame that is neither clearly speech nor clearly a pause is "unsure". */
    classify(frame: Float32Array): "speech" | "pause" | "unsure" {
      const loudness = loudnessOf(frame);
      if (loudness < SILENCE) return "pause";
      const { vowels, hiss } = bandsOf(frame);
      syllable.add(vowels);
      recentVowels.add(vowels);
      recentHiss.add(hiss);

      if (loudness > QUIETEST_SPEECH && vowels > SYLLABLE_RISE * syllable.atRank(NOISE_RANK)) {
        speech.add(loudness);
        return "speech";
      }
      const isOnlyNoise =
        vowels <= NOISE_SPREAD * recentVowels.atRank(NOISE_RANK) &&
        hiss <= NOISE_SPREAD * recentHiss.atRank(NOISE_RANK);
      return isOnlyNoise && loudness < PAUSE_DEPTH * (speechLoudness() ?? 0) ? "pause" : "unsure";
    },
  };
}
