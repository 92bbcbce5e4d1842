import type { Speaker } from "@pushtalk/client";
import { createAlarm, systemClock } from "@pushtalk/protocol";
import type { AudioBuffer, AudioNode } from "react-native-audio-api";
import { createScheduler } from "./scheduler";
import { getPhoneContext, watchInterruptions } from "./session";

/** A running context plays silence, which drains the battery. */
const restAfterMs = 3_000;

const scheduler = createScheduler<AudioBuffer, AudioNode>(getPhoneContext);
const rest = createAlarm(systemClock);

function restIfQuiet() {
  if (scheduler.isPlaying()) rest.set(restAfterMs, restIfQuiet);
  else void getPhoneContext().suspend();
}

export const speaker: Speaker = {
  ...scheduler,

  play(samples, atMs) {
    if (!rest.pending) void getPhoneContext().resume();
    scheduler.play(samples, atMs);
    rest.set(restAfterMs, restIfQuiet);
  },

  watchBlocked(listener) {
    listener(false);
    return watchInterruptions(listener);
  },
};
