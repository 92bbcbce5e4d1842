import type { Microphone, Permission } from "@pushtalk/client";
import { FRAME_SAMPLES } from "@pushtalk/protocol";
import { getBrowserContext } from "./browserContext";
import { withMicrophoneTimeout } from "./captureTiming";

// One person speaks at a time, so there is no echo to cancel, and each filter would add delay.
const constraints = {
  audio: { channelCount: 1, echoCancellation: false, noiseSuppression: false, autoGainControl: true },
};

const stopTracks = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

let workletLoaded: Promise<void> | undefined;
/** Some browsers go on reporting "prompt" after the user has allowed this page. */
let allowedBefore = false;

function loadWorklet() {
  workletLoaded ??= getBrowserContext().audioWorklet.addModule("/capture-worklet.js");
  return workletLoaded.catch((error: unknown) => {
    workletLoaded = undefined;
    throw error;
  });
}

export const microphone: Microphone = {
  async permission(): Promise<Permission> {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    if (state !== "prompt") return state;
    return allowedBefore ? "granted" : "undetermined";
  },

  async requestPermission() {
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia(constraints));
      allowedBefore = true;
      return "granted";
    } catch (error) {
      if (error instanceof DOMException && error.name === "NotAllowedError") return "denied";
      throw error;
    }
  },

  async open({ onSamples, onLost }) {
    const context = getBrowserContext();
    await loadWorklet();
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    const source = context.createMediaStreamSource(stream);
    const worklet = new AudioWorkletNode(context, "capture", {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: "explicit",
      processorOptions: { frameSamples: FRAME_SAMPLES },
    });
    const milestones = { started: Promise.withResolvers<void>(), stopped: Promise.withResolvers<void>() };
    worklet.port.onmessage = ({ data }: MessageEvent<Float32Array | keyof typeof milestones>) =>
      typeof data === "string" ? milestones[data].resolve() : onSamples(data);
    for (const track of stream.getTracks()) track.onended = track.onmute = onLost;
    source.connect(worklet);

    async function turnOff() {
      worklet.port.postMessage("stop");
      stopTracks(stream);
      source.disconnect();
      await withMicrophoneTimeout(milestones.stopped.promise).finally(() => worklet.port.close());
    }

    await withMicrophoneTimeout(milestones.started.promise).catch(async (error: unknown) => {
      await turnOff();
      throw error;
    });
    return { close: turnOff };
  },
};
