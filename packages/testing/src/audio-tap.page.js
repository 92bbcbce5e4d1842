// Runs in the page before the app, and listens in on its audio graph. See audio-tap.ts.
if (isSecureContext) {
  const { connect } = AudioNode.prototype;
  const { start } = AudioBufferSourceNode.prototype;
  const { addModule } = Worklet.prototype;
  const { getUserMedia } = MediaDevices.prototype;
  const inletsOf = new WeakMap();
  const microphones = [];
  let noted = { input: [], output: [], bufferLengthsMs: [] };

  function tap(context) {
    const inlets = { input: new GainNode(context), output: new GainNode(context) };
    const ready = addModule.call(context.audioWorklet, "/audio-tap.worklet.js").then(() => {
      for (const [side, inlet] of Object.entries(inlets)) {
        const node = new AudioWorkletNode(context, "audio-tap", { channelCount: 1, channelCountMode: "explicit" });
        node.port.onmessage = ({ data }) => noted[side].push(...data);
        connect.call(inlet, node);
        connect.call(node, context.destination);
      }
    });
    // The app's own worklet waits for the tap, so that the tap misses nothing that the app captures.
    context.audioWorklet.addModule = (...args) => ready.then(() => addModule.apply(context.audioWorklet, args));
    inletsOf.set(context, inlets);
  }

  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      tap(this);
    }
  };

  AudioNode.prototype.connect = function (target, ...rest) {
    const { input, output } = inletsOf.get(this.context);
    if (target instanceof AudioDestinationNode) connect.call(this, output);
    if (this instanceof MediaStreamAudioSourceNode) connect.call(this, input);
    return connect.call(this, target, ...rest);
  };

  AudioBufferSourceNode.prototype.start = function (...args) {
    noted.bufferLengthsMs.push(this.buffer.duration * 1000);
    start.apply(this, args);
  };

  MediaDevices.prototype.getUserMedia = async function (constraints) {
    const stream = await getUserMedia.call(this, constraints);
    microphones.push(...stream.getTracks());
    return stream;
  };

  const packed = (blocks) => ({
    sampleRate: blocks[0]?.sampleRate ?? 1,
    blockTimes: blocks.map(({ at }) => at),
    base64: btoa(blocks.map(({ samples }) => String.fromCharCode(...new Uint8Array(samples.buffer))).join("")),
  });

  window.audioTap = {
    read: (side) => packed(noted[side]),
    bufferLengthsMs: () => noted.bufferLengthsMs,
    isMicrophoneOpen: () => microphones.some(({ readyState }) => readyState === "live"),
    forget: () => void (noted = { input: [], output: [], bufferLengthsMs: [] }),
  };
}
