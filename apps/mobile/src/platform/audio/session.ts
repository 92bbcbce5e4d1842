import { SAMPLE_RATE } from "@pushtalk/protocol";
import { AudioContext, AudioManager } from "react-native-audio-api";

let context: AudioContext | undefined;

/** Sets up the phone's audio session, once, and gives its context. */
export function getPhoneContext() {
  if (context) return context;
  AudioManager.setAudioSessionOptions({
    iosCategory: "playAndRecord",
    iosMode: "default",
    iosOptions: ["defaultToSpeaker", "allowBluetoothHFP", "mixWithOthers"],
    iosAllowHaptics: true,
  });
  AudioManager.observeAudioInterruptions("gainTransientMayDuck");
  return (context = new AudioContext({ sampleRate: SAMPLE_RATE }));
}

/** Calls back when a call or an alarm takes the audio, and when it gives it back. */
export function watchInterruptions(listener: (interrupted: boolean) => void) {
  getPhoneContext();
  const subscription = AudioManager.addSystemEventListener("interruption", ({ type }) => listener(type === "began"));
  return () => subscription.remove();
}
