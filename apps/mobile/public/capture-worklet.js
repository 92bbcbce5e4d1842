// Runs on the browser's audio thread, so it is served as it is, outside the bundle.
registerProcessor(
  "capture",
  class extends AudioWorkletProcessor {
    filled = 0;
    started = false;
    stopped = false;

    constructor({ processorOptions }) {
      super();
      this.frame = new Float32Array(processorOptions.frameSamples);
      this.port.onmessage = () => {
        this.stopped = true;
        this.port.postMessage(this.frame.slice(0, this.filled));
        this.port.postMessage("stopped");
      };
    }

    process([[samples]]) {
      if (!samples || this.stopped) return !this.stopped;
      if (!this.started) this.port.postMessage("started");
      this.started = true;
      for (const sample of samples) {
        this.frame[this.filled++] = sample;
        if (this.filled < this.frame.length) continue;
        this.port.postMessage(this.frame);
        this.filled = 0;
      }
      return true;
    }
  },
);
