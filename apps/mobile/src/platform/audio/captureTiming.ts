import { systemClock } from "@pushtalk/protocol";

/** A microphone that has not answered after this long is treated as broken. */
const microphoneTimeoutMs = 4_000;

export function withMicrophoneTimeout(step: Promise<unknown>) {
  return new Promise<unknown>((resolve, reject) => {
    const cancel = systemClock.after(microphoneTimeoutMs, () => reject(new Error("The microphone does not answer")));
    void step.then(resolve, reject).finally(cancel);
  });
}
