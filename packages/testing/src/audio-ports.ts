import type { AudioPorts, Cue, Microphone, Permission, Speaker } from "@pushtalk/client";
import { type Clock, createAlarm, SAMPLE_RATE } from "@pushtalk/protocol";

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
const CAPTURE_MS = 10;

/** This microphone hears `voice` from its start each time it opens, at the clock's pace, and then silence. */
export function createTestMicrophone(clock: Clock) {
  const microphone = {
    voice: new Float32Array(0) as Float32Array,
    allowed: "granted" as Permission,
    answerToPrompt: "granted" as Permission,
    isOpen: false,
    openedAt: 0,
    /** Takes the microphone away, as a phone call would. */
    lose() {},

    permission: async () => microphone.allowed,
    requestPermission: async () => (microphone.allowed = microphone.answerToPrompt),

    async open({ onSamples, onLost }: Parameters<Microphone["open"]>[0]) {
      const alarm = createAlarm(clock);
      const { voice } = microphone;
      let delivered = 0;
      function deliver() {
        const samples = new Float32Array(
          Math.floor((clock.elapsed() - microphone.openedAt) * SAMPLES_PER_MS) - delivered,
        );
        samples.set(voice.subarray(delivered, delivered + samples.length));
        delivered += samples.length;
        onSamples(samples);
        alarm.set(CAPTURE_MS, deliver);
      }
      Object.assign(microphone, { isOpen: true, openedAt: clock.elapsed(), lose: onLost });
      alarm.set(CAPTURE_MS, deliver);
      return {
        async close() {
          deliver();
          alarm.clear();
          microphone.isOpen = false;
        },
      };
    },
  };
  return microphone;
}

/** This speaker records what it plays, and when. Its clock may run at another `rate`, as a real one does. */
export function createTestSpeaker(clock: Clock, rate = 1) {
  const positionMs = () => clock.elapsed() * rate;
  const watchers = new Set<(blocked: boolean) => void>();
  let sounds: { atMs: number; samples: Float32Array }[] = [];

  const speaker: Speaker = {
    positionMs,
    play: (samples, atMs) => void sounds.push({ atMs, samples }),
    silence() {
      const playedPart = ({ atMs, samples }: (typeof sounds)[number]) =>
        samples.subarray(0, (positionMs() - atMs) * SAMPLES_PER_MS);
      sounds = sounds
        .filter(({ atMs }) => atMs < positionMs())
        .map((sound) => ({ ...sound, samples: playedPart(sound) }));
    },
    watchBlocked(listener) {
      watchers.add(listener);
      listener(false);
      return () => watchers.delete(listener);
    },
  };

  return {
    ...speaker,
    cues: [] as Cue[],
    sounds: () => sounds,
    forget: () => void (sounds = []),
    setBlocked: (blocked: boolean) => watchers.forEach((listener) => listener(blocked)),

    /** Gives all that was played from the first sound on, gaps included. */
    recording() {
      const startMs = Math.min(...sounds.map(({ atMs }) => atMs));
      const placed = sounds.map(({ atMs, samples }) => ({
        offset: Math.round((atMs - startMs) * SAMPLES_PER_MS),
        samples,
      }));
      const mix = new Float32Array(Math.max(0, ...placed.map(({ offset, samples }) => offset + samples.length)));
      for (const { offset, samples } of placed)
        samples.forEach((sample, index) => (mix[offset + index] = (mix[offset + index] ?? 0) + sample));
      return mix;
    },
  };
}

/** Clients that share this stand for the tabs of one browser. Each name goes to its claimants in turn. */
export function createTestTabClaims(): AudioPorts["claimAmongTabs"] {
  let claims: { name: string; onGranted(): void }[] = [];
  const holderOf = (name: string) => claims.find((claim) => claim.name === name);

  return (name, onGranted) => {
    const claim = { name, onGranted };
    claims.push(claim);
    if (holderOf(name) === claim) onGranted();
    return () => {
      const wasHolder = holderOf(name) === claim;
      claims = claims.filter((other) => other !== claim);
      if (wasHolder) holderOf(name)?.onGranted();
    };
  };
}
