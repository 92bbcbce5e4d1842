// A quarter of the graph's sample rate holds all that the comparisons need, and keeps the tap light.
const THINNING = 4;
const BLOCKS_PER_MESSAGE = 16;

registerProcessor(
  "audio-tap",
  class extends AudioWorkletProcessor {
    blocks = [];

    process([[heard = []]], [[silence]]) {
      const samples = new Float32Array(silence.length / THINNING);
      for (let index = 0; index < heard.length; index++)
        samples[Math.floor(index / THINNING)] += heard[index] / THINNING;
      this.blocks.push({ at: Date.now(), sampleRate: sampleRate / THINNING, samples });
      if (this.blocks.length === BLOCKS_PER_MESSAGE) this.port.postMessage(this.blocks.splice(0));
      return true;
    }
  },
);
