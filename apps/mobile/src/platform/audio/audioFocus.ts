import { createAlarm, SAMPLE_RATE, systemClock } from "@pushtalk/protocol";
import pLimit from "p-limit";
import { Platform } from "react-native";
import { AudioContext, AudioManager, type SessionOptions } from "react-native-audio-api";
import { createStore } from "zustand/vanilla";
import { dutyService } from "../background/dutyService";

export type AudioUser = "speaker" | "microphone";

/** Neither iOS nor Android promises to report the end of an interruption, so sound is tried again after this long. */
const retryAfterMs = 3_000;

const recording = { iosCategory: "playAndRecord", iosMode: "default", iosAllowHaptics: true } as const;
const iosAudioOptions = {
  // iOS activates the app's audio from the background only if it mixes with other apps' audio.
  speaker: { iosCategory: "playback", iosMode: "default", iosOptions: ["mixWithOthers", "duckOthers"] },
  microphone: { ...recording, iosOptions: ["defaultToSpeaker", "allowBluetoothHFP", "mixWithOthers", "duckOthers"] },
  // iOS sends the headset's button only to an app whose audio does not mix with others.
  exclusive: { ...recording, iosOptions: ["defaultToSpeaker", "allowBluetoothHFP"] },
} satisfies Record<string, SessionOptions>;

const oneAtATime = pLimit(1);
const retry = createAlarm(systemClock);
const interruption = createStore(() => ({ interrupted: false }));
const users = new Set<AudioUser>();
const awaitingIdle: (() => void)[] = [];
let context: AudioContext | undefined;
let isExclusive = false;

export const getPhoneContext = () => (context ??= new AudioContext({ sampleRate: SAMPLE_RATE }));

const configure = (user: AudioUser) =>
  AudioManager.setAudioSessionOptions(iosAudioOptions[isExclusive ? "exclusive" : user]);

function endInterruption() {
  retry.clear();
  interruption.setState({ interrupted: false });
}

/** Reports an interruption to the speaker and the microphone, which then give up the audio focus. */
export function interrupt() {
  // Exclusive audio cannot be regained from the background, and hearing talk matters more than the headset's button.
  isExclusive = false;
  if (users.size === 0) configure("speaker");
  retry.set(retryAfterMs, endInterruption);
  interruption.setState({ interrupted: true });
}

// This runs at start-up, because the library's default options would stop the user's music at the first sound.
configure("speaker");
if (Platform.OS === "ios") AudioManager.observeAudioInterruptions(true);
AudioManager.addSystemEventListener("interruption", ({ type }) => (type === "began" ? interrupt() : endInterruption()));

/** Calls back when a call or an alarm takes the audio, and when it is worth trying again. */
export const watchInterruptions = (listener: (interrupted: boolean) => void) =>
  interruption.subscribe(({ interrupted }) => listener(interrupted));

/**
 * Lowers other apps' volume and starts the output. Calls are queued, since the library runs them on several threads.
 */
export function requestAudioFocus(user: AudioUser) {
  users.add(user);
  return oneAtATime(async () => {
    try {
      // The library does not say when Android refuses it the audio focus.
      if (dutyService?.isInCall()) throw new Error("The phone is in a call");
      if (user === "microphone") configure(user);
      // On Android this call is the request for audio focus.
      if (Platform.OS === "android") AudioManager.observeAudioInterruptions("gainTransientMayDuck");
      await AudioManager.setAudioSessionActivity(true);
      await getPhoneContext().resume();
    } catch (error) {
      interrupt();
      throw error;
    }
  });
}

const suspendIfUnused = () =>
  oneAtATime(async () => {
    if (users.size > 0) return;
    // A running context plays silence, which drains the battery.
    await context?.suspend().catch(console.warn);
    if (Platform.OS === "android") AudioManager.observeAudioInterruptions(false);
    if (!isExclusive) await AudioManager.setAudioSessionActivity(false).catch(console.warn);
    configure("speaker");
    if (users.size === 0) for (const resolve of awaitingIdle.splice(0)) resolve();
  });

/** Other apps get their volume back once neither the speaker nor the microphone is in use. */
export function releaseAudioFocus(user: AudioUser) {
  if (users.delete(user)) void suspendIfUnused();
}

export async function untilAudioIdle() {
  if (users.size > 0) await new Promise<void>((resolve) => awaitingIdle.push(resolve));
}

/** Keeps iOS's audio between talks, which stops other apps' music. iOS allows this only while the app is on screen. */
export async function keepAudioExclusive(exclusive: boolean) {
  if (Platform.OS !== "ios" || exclusive === isExclusive) return;
  isExclusive = exclusive;
  if (!exclusive) return suspendIfUnused();
  configure("speaker");
  await oneAtATime(() => AudioManager.setAudioSessionActivity(true)).catch(interrupt);
}
