import { afterAll, afterEach, beforeAll, expect, mock, onTestFinished, spyOn, test } from "bun:test";
import { HEARTBEAT, SAMPLE_RATE } from "@pushtalk/protocol";
import { createTestClock } from "@pushtalk/testing/clock";
import { compareSpeech } from "@pushtalk/testing/compare-speech";
import { formCrew } from "@pushtalk/testing/people";
import { createTestPorts } from "@pushtalk/testing/ports";
import { startServerProcess } from "@pushtalk/testing/server-process";
import { lengthMsOf, readWav, resampled, SPEECH_WAV } from "@pushtalk/testing/sound";
import { devicesForTests } from "@pushtalk/testing/suite";
import { sleep, until } from "@pushtalk/testing/wait";

const TIMEOUT_MS = 60_000;
const speech = resampled(readWav(SPEECH_WAV), SAMPLE_RATE);
const server = {};
const open = devicesForTests(server);

beforeAll(async () => Object.assign(server, await startServerProcess()), TIMEOUT_MS);
afterEach(() => mock.restore());
afterAll(() => server.stop());

/**
 * Freezes the timers, as Android does while the activity is paused. Call it first, because Socket.IO binds them when it
 * opens.
 */
function freezeGlobalTimers() {
  spyOn(globalThis, "setInterval").mockImplementation(() => 0);
  return spyOn(globalThis, "setTimeout").mockImplementation(() => 0);
}

/** Keeps clocks at real speed without the global timers, until the test ends. */
function drive(clocks) {
  const stopped = new AbortController();
  void (async () => {
    for (let last = performance.now(); !stopped.signal.aborted; await sleep(2)) {
      const stepMs = performance.now() - last;
      last += stepMs;
      for (const clock of clocks) clock.advance(stepMs);
    }
  })();
  onTestFinished(() => stopped.abort());
}

/** Time moves in steps, so that the sockets can run between the timers. */
async function retryQuickly(clock, spanMs) {
  for (let passedMs = 0; passedMs < spanMs; passedMs += 250, await sleep(1)) clock.advance(250);
}

const outages = {
  "is closed": (link) => link.cut(),
  "dies silently": (link) => (link.dropSilently(), link.stall()),
};

test.each(Object.keys(outages))(
  "with the global timers frozen for a minute, in which the socket %s, talk plays and announcements notify",
  async (outage) => {
    const { group, people } = await formCrew(server, ["Ani", "Budi"]);
    const frozenTimeout = freezeGlobalTimers();
    const clocks = people.map(() => createTestClock({ frozen: true }));
    drive(clocks);
    const [ani, budi] = await Promise.all(people.map((person, index) => open(person, createTestPorts(clocks[index]))));
    const { clock, notifier, audio, failures } = budi.ports;
    const { connection, talk } = budi.account;
    const announce = (body) => ani.account.chat.outbox.send(group.id, { kind: "announcement", body });
    const notified = (body) => until(() => notifier.history.some((alert) => alert.body === body));

    budi.client.setVisible(false);
    await connection.request("time", null);
    await retryQuickly(clock, 25_000);
    outages[outage](budi.link);
    await announce("Gate two is shut");
    await retryQuickly(clock, 35_000);
    expect(connection.isOnline()).toBe(false);
    expect(notifier.history).toEqual([]);

    budi.link.restore();
    await until(() => (clock.advance(50), connection.isOnline()));
    await notified("Gate two is shut");

    ani.ports.audio.microphone.voice = speech.samples;
    ani.account.talk.button.press("touch");
    await until(() => ani.account.talk.transmitter.store.getState().phase === "talking");
    await sleep(lengthMsOf(speech));
    ani.account.talk.button.release("touch");
    await until(() => talk.log.store.getState().entries[0]?.playedMs > 0);
    await announce("Gate two is open");
    await notified("Gate two is open");

    const heard = { samples: audio.speaker.recording(), sampleRate: SAMPLE_RATE };
    // The timing is not compared, because on a busy machine playout rightly waits for late packets.
    const [{ playedMs, talk: played }] = talk.log.store.getState().entries;
    expect(playedMs).toBe(played.durationMs);
    expect(playedMs).toBeGreaterThan(lengthMsOf(speech) * 0.9);
    expect(compareSpeech(speech, heard).pitchRatio).toBeWithin(0.95, 1.05);
    expect(notifier.history.map(({ kind }) => kind)).toEqual(["announcement", "announcement"]);
    expect(failures).toEqual([]);
    // Socket.IO's own heartbeat timer was among the frozen ones.
    expect(frozenTimeout).toHaveBeenCalledWith(expect.any(Function), HEARTBEAT.intervalMs + HEARTBEAT.timeoutMs);
  },
  TIMEOUT_MS,
);
