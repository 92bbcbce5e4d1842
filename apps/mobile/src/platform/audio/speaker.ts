import type { Speaker } from "@pushtalk/client";
import { createAlarm, systemClock } from "@pushtalk/protocol";
import type { AudioBuffer, AudioNode } from "react-native-audio-api";
import { createScheduler } from "./scheduler";
import { getPhoneContext, giveAudioBack, interrupt, takeAudio, watchInterruptions } from "./audioFocus";

/** Long enough that music does not swell between a question and its answer. */
const restAfterMs = 3_000;
/** Long enough for a Bluetooth headset to wake up. */
const stalledAfterMs = 2_000;
const startCheckPauseMs = 5;

// The library rounds a start time down to a sample, so a whole number could land one early.
const scheduler = createScheduler<AudioBuffer, AudioNode>(getPhoneContext, { nudgeSamples: 0.5, paused: true });
const rest = createAlarm(systemClock);
const startCheck = createAlarm(systemClock);
/** Pending for as long as the speaker has the audio, or is asking for it. */
const stallCheck = createAlarm(systemClock);

const renderedSec = () => getPhoneContext().currentTime;

/** The library says that it runs even when the system asks it for no sound, so only its clock is believed. */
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
  takeAudio("speaker").then(
    () => stallCheck.pending && resumeOnceRendering(),
    // A refusal comes back as an interruption.
    () => {},
  );
}

function stop() {
  for (const alarm of [rest, startCheck, stallCheck]) alarm.clear();
  scheduler.silence();
  scheduler.pause();
  giveAudioBack("speaker");
}

function restWhenQuiet() {
  rest.set(restAfterMs, () => (scheduler.isPlaying() ? restWhenQuiet() : stop()));
}

watchInterruptions((interrupted) => interrupted && stallCheck.pending && stop());

export const speaker: Speaker = {
  positionMs: scheduler.positionMs,
  silence: scheduler.silence,

  play(samples, atMs) {
    if (!stallCheck.pending) start();
    scheduler.play(samples, atMs);
    restWhenQuiet();
  },

  watchBlocked(listener) {
    listener(false);
    return watchInterruptions(listener);
  },
};
