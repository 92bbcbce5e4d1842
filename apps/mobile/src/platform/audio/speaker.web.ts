import type { Speaker } from "@pushtalk/client";
import { getBrowserContext } from "./browserContext";
import { createScheduler } from "./scheduler";

export const speaker: Speaker = {
  ...createScheduler<AudioBuffer, AudioNode>(getBrowserContext),

  watchBlocked(listener) {
    const context = getBrowserContext();
    const report = () => listener(context.state !== "running");
    context.addEventListener("statechange", report);
    report();
    return () => context.removeEventListener("statechange", report);
  },
};
