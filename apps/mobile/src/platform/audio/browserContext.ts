import { SAMPLE_RATE } from "@pushtalk/protocol";

let context: AudioContext | undefined;

/** The page shares one audio context. A browser lets it run only once the user has touched the page. */
export function getBrowserContext() {
  if (context) return context;
  const created = (context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: "interactive" }));
  for (const gesture of ["pointerdown", "pointerup", "keydown"]) {
    window.addEventListener(gesture, () => void (created.state === "running" || created.resume()), { capture: true });
  }
  return created;
}
