import { AppState, Platform, Vibration } from "react-native";
import { impactAsync } from "expo-haptics";
import { phone } from "@/testing/fakeAudioApi";
import { microphone } from "./microphone";
import { speaker } from "./speaker";
import { vibrate } from "./vibrate";

jest.mock("react-native-audio-api", () => require("@/testing/fakeAudioApi"));
jest.mock("../pocket/dutyService", () => require("@/testing/fakeDutyService"));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn(async () => {}) }));
jest.useFakeTimers();

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const sound = (length = 4_800) => new Float32Array(length).fill(0.5);
const playNow = () => speaker.play(sound(), speaker.positionMs());
const isAudible = () => phone.render(9_600).some(Boolean);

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
  Object.assign(phone, { inCall: false, refusesMicrophone: false });
  phone.render(96_000);
  await wait(10_000);
  expect([phone.running, phone.recording, phone.ducksMusic(), jest.getTimerCount()]).toEqual([false, false, false, 0]);
});

test("music is ducked only while something plays, and no silence is played afterwards", async () => {
  expect(phone.ducksMusic()).toBe(false);
  playNow();
  await wait(10);
  expect([phone.ducksMusic(), isAudible()]).toEqual([true, true]);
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
  await wait(10);
  expect(phone.render(frames).filter((sample) => sample !== 0.5)).toHaveLength(0);
});

test("silenced sound is not heard, and its sources are still freed", async () => {
  playNow();
  const source = phone.sources.at(-1);
  speaker.silence();
  await wait(10);
  expect(isAudible()).toBe(false);
  await wait(3_100);
  expect(source).toMatchObject({ finished: true, connected: false });
});

test("a talk that begins just as the output is being suspended is heard", async () => {
  playNow();
  await wait(10);
  phone.render(9_600);
  await wait(2_992);
  playNow();
  await wait(50);
  expect(isAudible()).toBe(true);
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
  expect([blocked, isAudible()]).toEqual([true, false]);

  phone.inCall = false;
  await wait(3_100);
  playNow();
  await wait(10);
  expect([blocked, isAudible()]).toEqual([false, true]);
});

test("an output that stops without a word counts as interrupted", async () => {
  playNow();
  await wait(3_050);
  expect([blocked, phone.ducksMusic()]).toEqual([true, false]);
});

test("the microphone hands over its short last buffer, and outlasts the speaker's rest", async () => {
  const { capture, onSamples } = await openMicrophone();
  playNow();
  phone.render(9_600);
  await wait(5_000);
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
