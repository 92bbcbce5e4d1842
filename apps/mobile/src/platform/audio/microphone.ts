import type { Microphone } from "@pushtalk/client";
import { FRAME_SAMPLES, SAMPLE_RATE, systemClock } from "@pushtalk/protocol";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { AudioRecorder } from "react-native-audio-api";
import { withMicrophoneTimeout } from "./captureTiming";
import { releaseAudioFocus, requestAudioFocus, watchInterruptions } from "./audioFocus";

/** Buffers reach JavaScript separately from the result of `stop`, so the last one can arrive after it. */
const lastBufferMs = 30;

let recorder: AudioRecorder | undefined;

/** The recorder reports failure in its results, and does not throw. */
function check(result: { status: "success" } | { status: "error"; message: string }) {
  if (result.status === "error") throw new Error(result.message);
}

export const microphone: Microphone = {
  permission: async () => (await getRecordingPermissionsAsync()).status,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).status,

  async open({ onSamples, onLost }) {
    const stopWatching = watchInterruptions((interrupted) => interrupted && onLost());
    const opened = (recorder ??= new AudioRecorder());

    let wanted = true;

    async function turnOff() {
      wanted = false;
      try {
        await opened.stop();
        await new Promise<void>((resolve) => systemClock.after(lastBufferMs, resolve));
      } finally {
        opened.clearOnAudioReady();
        opened.clearOnError();
        stopWatching();
        releaseAudioFocus("microphone");
      }
    }

    const firstSound = new Promise<void>((heard, fail) => {
      opened.onError(onLost);
      check(
        opened.onAudioReady(
          { sampleRate: SAMPLE_RATE, bufferLength: FRAME_SAMPLES, channelCount: 1 },
          ({ buffer, numFrames }) => {
            onSamples(buffer.getChannelData(0).subarray(0, numFrames));
            heard();
          },
        ),
      );
      // The output starts first, because on iOS starting it later would restart the recorder in the middle of a word.
      requestAudioFocus("microphone")
        .then(async () => (wanted ? check(await opened.start()) : undefined))
        .catch(fail);
    });
    await withMicrophoneTimeout(firstSound).catch(async (error: unknown) => {
      await turnOff();
      throw error;
    });
    return { close: turnOff };
  },
};
