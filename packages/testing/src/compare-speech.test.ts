import { expect, test } from "bun:test";
import { compareSpeech } from "./compare-speech";
import { excerpt, lengthMsOf, readWav, SPEECH_WAV } from "./sound";

const speech = readWav(SPEECH_WAV);
const withSamples = (samples) => ({ ...speech, samples });

let seed = 1;
const hiss = () => (seed = (seed * 48_271) % 0x7fffffff) / 0x7fffffff - 0.5;

test("the same speech passes, though later, quieter and with a little hiss", () => {
  const heard = Float32Array.from([...new Float32Array(12_345), ...speech.samples], (x) => x / 2 + hiss() / 3000);
  expect(compareSpeech(speech, withSamples(heard)).differences).toEqual([]);
});

test.each([
  ["nothing", withSamples(new Float32Array(0)), "envelope"],
  ["silence", withSamples(speech.samples.map(() => 0)), "envelope"],
  ["noise", withSamples(speech.samples.map(hiss)), "envelope"],
  ["noise in the rhythm of the speech", withSamples(speech.samples.map((x) => Math.abs(x) * hiss())), "pitch"],
  ["the speech backwards", withSamples(speech.samples.toReversed()), "envelope"],
  ["the speech at the wrong sample rate", { ...speech, sampleRate: (speech.sampleRate * 48) / 44.1 }, "pitch"],
  ["the speech without its last words", excerpt(speech, 0, lengthMsOf(speech) - 1300), "length"],
])("%s fails", (_name, heard, reason) => {
  expect(compareSpeech(speech, heard).differences.join()).toContain(reason);
});
