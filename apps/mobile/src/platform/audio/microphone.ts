import type { Microphone } from "@pushtalk/client";
import { FRAME_SAMPLES, SAMPLE_RATE } from "@pushtalk/protocol";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { AudioRecorder } from "react-native-audio-api";
import { unlessStuck, waitForTail } from "./captureTiming";
import { watchInterruptions } from "./session";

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

    async function turnOff() {
      // Stopping hands over a short last buffer, so the callback is cleared only after it.
      await opened.stop();
      opened.clearOnAudioReady();
      opened.clearOnError();
      stopWatching();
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
      opened.start().then(check).catch(fail);
    });
    await unlessStuck(firstSound).catch(async (error: unknown) => {
      await turnOff();
      throw error;
    });
    return { close: () => waitForTail().then(turnOff) };
  },
};
