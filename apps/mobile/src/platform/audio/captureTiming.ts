import { systemClock } from "@pushtalk/protocol";

/** Speech from just before the release is still on its way through the device's input buffers. */
const tailMs = 80;
/** A microphone that has not answered after this long is treated as broken. */
const microphoneTimeoutMs = 4_000;

export const waitForTail = () => new Promise<void>((resolve) => systemClock.after(tailMs, resolve));

export function withMicrophoneTimeout(step: Promise<unknown>) {
  return new Promise<unknown>((resolve, reject) => {
    const cancel = systemClock.after(microphoneTimeoutMs, () => reject(new Error("The microphone does not answer")));
    void step.then(resolve, reject).finally(cancel);
  });
}
