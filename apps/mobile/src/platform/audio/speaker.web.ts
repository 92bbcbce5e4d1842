import type { Speaker } from "@pushtalk/client";
import { getBrowserContext } from "./browserContext";
import { createScheduler } from "./scheduler";

const scheduler = createScheduler<AudioBuffer, AudioNode>(getBrowserContext);

export const speaker: Speaker = {
  positionMs: scheduler.positionMs,
  silence: scheduler.silence,

  play(samples, atMs) {
    // A suspended context would keep every tone, and sound them all together at the next touch.
    if (getBrowserContext().state === "running") scheduler.play(samples, atMs);
  },

  watchBlocked(listener) {
    const context = getBrowserContext();
    const report = () => listener(context.state !== "running");
    context.addEventListener("statechange", report);
    report();
    return () => context.removeEventListener("statechange", report);
  },
};
