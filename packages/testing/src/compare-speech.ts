import { audibleSpan, bestFit, correlation, envelopeOf, excerpt, lengthMsOf, loudnessOf, type Sound } from "./sound";

const STEP_MS = 10;
const WINDOW_MS = 40;
/** The playout trims and stretches speech a little, so each piece may sit this far from where the last one put it. */
const PIECE_STEPS = 500 / STEP_MS;
const SLACK_STEPS = 120 / STEP_MS;
/** This is shorter than the silence around the spoken clip, so that a tone or a repeat beyond it is not counted. */
const MARGIN_MS = 400;
const VOICE_HZ = { lowest: 70, highest: 300 };

const ENOUGH = { envelope: 0.9, pitchError: 0.05, lengthError: 0.1 };

/** Gives the median pitch of the voiced parts, or 0 if there are none. */
function pitchOf(sound: Sound) {
  const { sampleRate } = sound;
  const shortestPeriod = Math.floor(sampleRate / VOICE_HZ.highest);
  const longestPeriod = Math.ceil(sampleRate / VOICE_HZ.lowest);
  const quiet = loudnessOf(sound) / 2;
  const pitches: number[] = [];
  for (let atMs = 0; atMs < lengthMsOf(sound); atMs += 2 * STEP_MS) {
    const window = excerpt(sound, atMs, atMs + WINDOW_MS);
    if (loudnessOf(window) <= quiet) continue;
    const { offset, likeness } = bestFit(window.samples, excerpt(sound, atMs).samples, shortestPeriod, longestPeriod);
    if (likeness > 0.6) pitches.push(sampleRate / offset);
  }
  return pitches.sort((a, b) => a - b)[pitches.length >> 1] ?? 0;
}

const spanOf = (sound: Sound) => audibleSpan(sound, loudnessOf(sound) / 5);

/** Finds `spoken` in `heard` and measures how alike they are. `differences` is empty if it is the same speech. */
export function compareSpeech(spokenClip: Sound, heard: Sound) {
  const { fromMs, toMs, lengthMs } = spanOf(spokenClip);
  const spoken = excerpt(spokenClip, fromMs, toMs);
  const wanted = envelopeOf(spoken, STEP_MS, WINDOW_MS);
  const got = envelopeOf(heard, STEP_MS, WINDOW_MS);
  const start = bestFit(wanted, got, 0, got.length - wanted.length).offset;

  const aligned = new Float32Array(wanted.length);
  for (let step = 0, shift = start; step < wanted.length; step += PIECE_STEPS) {
    const piece = wanted.subarray(step, step + PIECE_STEPS);
    const { offset } = bestFit(piece, got, Math.max(0, step + shift - SLACK_STEPS), step + shift + SLACK_STEPS);
    aligned.set(got.subarray(offset, offset + piece.length), step);
    shift = offset - step;
  }

  const found = excerpt(heard, start * STEP_MS - MARGIN_MS, start * STEP_MS + lengthMs + MARGIN_MS);
  const envelope = correlation(wanted, aligned);
  const pitchRatio = pitchOf(found) / pitchOf(spoken);
  const lengthRatio = spanOf(found).lengthMs / lengthMs;
  const differences = [
    envelope < ENOUGH.envelope && `envelope correlation ${envelope.toFixed(2)}`,
    Math.abs(pitchRatio - 1) > ENOUGH.pitchError && `pitch × ${pitchRatio.toFixed(2)}`,
    Math.abs(lengthRatio - 1) > ENOUGH.lengthError && `length × ${lengthRatio.toFixed(2)}`,
  ].filter((difference) => difference !== false);
  return { envelope, pitchRatio, lengthRatio, differences };
}
