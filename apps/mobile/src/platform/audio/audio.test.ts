import { AppState, Platform, Vibration } from "react-native";
import { impactAsync } from "expo-haptics";
import { phone } from "@/testing/fakeAudioApi";
import { microphone } from "./microphone";
import { speaker } from "./speaker";
import { vibrate } from "./vibrate";

jest.mock("react-native-audio-api", () => require("@/testing/fakeAudioApi"));
jest.mock("../background/dutyService", () => require("@/testing/fakeDutyService"));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn(async () => {}) }));
jest.useFakeTimers();

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const sound = (length = 4_800) => new Float32Array(length).fill(0.5);
const playNow = () => speaker.play(sound(), speaker.positionMs());

/** Lets time pass while the system pulls audio, and returns what the loudspeaker played. */
async function listen(spanMs, stepMs = 10) {
  const heard = new Float32Array(spanMs * 48);
  for (let atMs = 0; atMs < spanMs; atMs += stepMs) {
    await wait(stepMs);
    heard.set(phone.render(stepMs * 48), atMs * 48);
  }
  return heard;
}

const isAudible = async () => (await listen(200)).some(Boolean);

/** Plays a packet every 100 ms as the client does, end to end, and none while sound is blocked. */
async function receiveTalk(spanMs) {
  let endsAtMs = 0;
  for (let atMs = 0; atMs < spanMs; atMs += 100) {
    const startMs = Math.max(endsAtMs, speaker.positionMs());
    if (!blocked) speaker.play(sound(), startMs);
    endsAtMs = blocked ? 0 : startMs + 100;
    await listen(100, 100);
  }
}

let blocked;
speaker.watchBlocked((now) => (blocked = now));

async function openMicrophone() {
  const listener = { onSamples: jest.fn(), onLost: jest.fn() };
  const opening = microphone.open(listener).catch((error) => error);
  await wait(100);
  return { ...listener, capture: await opening };
}

async function close(capture) {
  const closing = capture.close();
  await wait(200);
  await closing;
}

afterEach(async () => {
  Object.assign(phone, { inCall: false, stalled: false, refusesMicrophone: false });
  await listen(10_000, 500);
  expect([phone.running, phone.recording, phone.ducksMusic(), jest.getTimerCount()]).toEqual([false, false, false, 0]);
});

function expectUnbroken(heard, frames) {
  const [first, last] = [heard.findIndex(Boolean), heard.findLastIndex(Boolean)];
  expect([last + 1 - first, heard.subarray(first, last + 1).every((sample) => sample === 0.5)]).toEqual([frames, true]);
}

test("music is ducked only while something plays, and no silence is played afterwards", async () => {
  expect(phone.ducksMusic()).toBe(false);
  playNow();
  await wait(10);
  expect([phone.ducksMusic(), await isAudible()]).toEqual([true, true]);
  expect(phone.options.iosOptions).toContain("duckOthers");
  await wait(3_100);
  expect([phone.ducksMusic(), phone.running]).toEqual([false, false]);
});

test("pieces of any length join with no sample lost or doubled", async () => {
  let frames = 0;
  for (let piece = 0; piece < 200; piece++) {
    speaker.play(sound(401 + piece), speaker.positionMs() + frames / 48);
    frames += 401 + piece;
  }
  expectUnbroken(await listen(2_200), frames);
});

test("silenced sound is not heard, and its sources are still freed", async () => {
  playNow();
  await listen(50);
  const source = phone.sources.at(-1);
  speaker.silence();
  expect(await isAudible()).toBe(false);
  await wait(3_100);
  expect(source).toMatchObject({ finished: true, connected: false });
});

test("a talk that begins just as the output is being suspended is heard", async () => {
  playNow();
  await listen(2_990);
  await wait(12);
  playNow();
  expect(await isAudible()).toBe(true);
});

test("sound is blocked during a call, and plays after it although no 'ended' comes", async () => {
  playNow();
  await wait(10);
  phone.inCall = true;
  phone.interrupt();
  expect(blocked).toBe(true);
  await wait(3_100);
  playNow();
  await wait(10);
  expect([blocked, await isAudible()]).toEqual([true, false]);

  phone.inCall = false;
  await wait(3_100);
  playNow();
  await wait(10);
  expect([blocked, await isAudible()]).toEqual([false, true]);
});

test("an output that stops without a word counts as interrupted", async () => {
  playNow();
  await wait(3_050);
  expect([blocked, phone.ducksMusic()]).toEqual([true, false]);
});

test.each([
  ["a call", { inCall: true }],
  ["a stalled output", { stalled: true }],
])("half an hour of talk during %s hands nothing over, and none of it counts as played", async (_name, trouble) => {
  Object.assign(phone, trouble);
  const before = [phone.sources.length, speaker.positionMs()];
  await receiveTalk(30 * 60_000);
  expect([phone.sources.length, speaker.positionMs()]).toEqual(before);

  Object.assign(phone, { inCall: false, stalled: false });
  speaker.silence();
  await wait(6_000);
  playNow();
  expectUnbroken(await listen(300), 4_800);
});

test("an output that stalls in mid-talk is noticed, though packets keep coming", async () => {
  await receiveTalk(1_000);
  phone.stalled = true;
  await receiveTalk(4_000);
  expect(blocked).toBe(true);
  const handedOver = phone.sources.length;
  await receiveTalk(2 * 60_000);
  expect(phone.sources).toHaveLength(handedOver);
});

test("a minute of sound that is given at once plays whole", async () => {
  playNow();
  await listen(200);
  for (let piece = 0; piece < 600; piece++) speaker.play(sound(), speaker.positionMs() + piece * 100);
  expectUnbroken(await listen(61_000, 100), 600 * 4_800);
});

test("tones and silencing, however many, do not fill the queues of a stalled output", async () => {
  playNow();
  await listen(200);
  phone.stalled = true;
  for (let press = 0; press < 2_000; press++) {
    playNow();
    speaker.silence();
  }
  expect(Math.max(phone.queued.graph, phone.queued.commands)).toBeLessThan(1_000);
});

test("the microphone hands over its short last buffer, and outlasts the speaker's rest", async () => {
  const { capture, onSamples } = await openMicrophone();
  playNow();
  await listen(5_000);
  expect([phone.recording, phone.ducksMusic()]).toEqual([true, true]);
  await close(capture);
  expect(onSamples.mock.calls.map(([samples]) => samples.length)).toEqual([960, 123]);
  expect(phone.options.iosCategory).toBe("playback");
});

test("a call takes the microphone, and keeps it from opening", async () => {
  const { capture, onLost } = await openMicrophone();
  phone.inCall = true;
  phone.interrupt();
  expect(onLost).toHaveBeenCalled();
  await close(capture);
  expect((await openMicrophone()).capture).toBeInstanceOf(Error);
});

test("a recorder that answers with an error fails the opening", async () => {
  phone.refusesMicrophone = true;
  expect((await openMicrophone()).capture).toEqual(new Error("No input"));
});

test("a cue is felt in a pocket, where iOS gives no haptics", async () => {
  const buzz = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
  AppState.currentState = "background";
  vibrate("busy");
  await wait(500);
  expect([buzz.mock.calls.length, impactAsync.mock.calls.length]).toEqual(Platform.OS === "ios" ? [1, 0] : [0, 2]);
});
