import type { Speaker } from "@pushtalk/client";
import { createAlarm, systemClock } from "@pushtalk/protocol";
import type { AudioBuffer, AudioNode } from "react-native-audio-api";
import { createScheduler } from "./scheduler";
import { getPhoneContext, giveAudioBack, interrupt, takeAudio, watchInterruptions } from "./session";

/** Long enough that music does not swell between a question and its answer. */
const restAfterMs = 3_000;

// The library rounds a start time down to a sample, so a whole number could land one early.
const scheduler = createScheduler<AudioBuffer, AudioNode>(getPhoneContext, { nudgeSamples: 0.5 });
const rest = createAlarm(systemClock);

function restWhenQuiet() {
  const fromMs = scheduler.positionMs();
  rest.set(restAfterMs, () => {
    if (!scheduler.isPlaying()) giveAudioBack("speaker");
    else if (scheduler.positionMs() > fromMs) restWhenQuiet();
    // The system has stopped the output without a word.
    else interrupt();
  });
}

watchInterruptions((interrupted) => {
  if (!interrupted) return;
  scheduler.silence();
  rest.clear();
  giveAudioBack("speaker");
});

export const speaker: Speaker = {
  positionMs: scheduler.positionMs,
  silence: scheduler.silence,

  play(samples, atMs) {
    // A refusal comes back as an interruption.
    if (!rest.pending) takeAudio("speaker").catch(() => {});
    scheduler.play(samples, atMs);
    restWhenQuiet();
  },

  watchBlocked(listener) {
    listener(false);
    return watchInterruptions(listener);
  },
};
