import type { Speaker } from "@pushtalk/client";
import { createAlarm, systemClock } from "@pushtalk/protocol";
import type { AudioBuffer, AudioNode } from "react-native-audio-api";
import { createScheduler } from "./scheduler";
import { getPhoneContext, releaseAudioFocus, interrupt, requestAudioFocus, watchInterruptions } from "./audioFocus";

/** The wait is long enough that other apps' music does not get louder between a question and its answer. */
const idleAfterMs = 3_000;
/** The wait is long enough for a Bluetooth headset to wake up. */
const stalledAfterMs = 2_000;
const startCheckPauseMs = 5;

// The library rounds a start time down to a sample, so an exact time could start one sample early.
const scheduler = createScheduler<AudioBuffer, AudioNode>(getPhoneContext, { nudgeSamples: 0.5, paused: true });
const rest = createAlarm(systemClock);
const startCheck = createAlarm(systemClock);
/** This alarm stays set for as long as the speaker has the audio focus, or is asking for it. */
const stallCheck = createAlarm(systemClock);

const renderedSec = () => getPhoneContext().currentTime;

/**
 * The library reports "running" even when the system pulls no audio, so only a moving clock proves that sound plays.
 */
function resumeOnceRendering(fromSec = renderedSec()) {
  if (renderedSec() > fromSec) scheduler.resume();
  else startCheck.set(startCheckPauseMs, () => resumeOnceRendering(fromSec));
}

function watchForStall() {
  const fromSec = renderedSec();
  stallCheck.set(stalledAfterMs, () => {
    watchForStall();
    if (renderedSec() === fromSec && scheduler.isPlaying()) interrupt();
  });
}

function start() {
  watchForStall();
  requestAudioFocus("speaker").then(
    () => stallCheck.pending && resumeOnceRendering(),
    // If the system refuses, that is reported as an interruption.
    () => {},
  );
}

function stop() {
  for (const alarm of [rest, startCheck, stallCheck]) alarm.clear();
  scheduler.silence();
  scheduler.pause();
  releaseAudioFocus("speaker");
}

function releaseWhenQuiet() {
  rest.set(idleAfterMs, () => (scheduler.isPlaying() ? releaseWhenQuiet() : stop()));
}

watchInterruptions((interrupted) => interrupted && stallCheck.pending && stop());

export const speaker: Speaker = {
  positionMs: scheduler.positionMs,
  silence: scheduler.silence,

  play(samples, atMs) {
    if (!stallCheck.pending) start();
    scheduler.play(samples, atMs);
    releaseWhenQuiet();
  },

  watchBlocked(listener) {
    listener(false);
    return watchInterruptions(listener);
  },
};
