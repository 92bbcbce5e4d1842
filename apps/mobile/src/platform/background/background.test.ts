import { createClient } from "@pushtalk/client";
import { getRecordingPermissionsAsync } from "expo-audio";
import { AppState, Platform } from "react-native";
import { i18n } from "@/i18n";
import { phone } from "@/testing/fakeAudioApi";
import { android } from "@/testing/fakeDutyService";
import { ana, nightShift, serverUrl } from "@/testing/fixtures";
import { standInPorts } from "@/testing/standInPorts";
import { connectBackground } from ".";
import { speaker } from "../audio/speaker";

jest.mock("react-native-audio-api", () => require("@/testing/fakeAudioApi"));
jest.mock("./dutyService", () => require("@/testing/fakeDutyService"));
jest.mock("expo-audio", () => ({ getRecordingPermissionsAsync: jest.fn() }));
jest.useFakeTimers();

const settle = (ms = 50) => jest.advanceTimersByTimeAsync(ms);
const allowMicrophone = (status) => getRecordingPermissionsAsync.mockResolvedValue({ status });
let client, onAppState;

function goTo(state) {
  AppState.currentState = state;
  onAppState(state);
  return settle();
}

async function start(state = "active") {
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  AppState.currentState = state;
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => void (onAppState = listener));
  await i18n.changeLanguage("en");
  allowMicrophone("denied");
  const ports = standInPorts();
  await ports.secrets.set("login", JSON.stringify({ serverUrl, token: "token", user: ana }));
  client = createClient(ports);
  connectBackground(client);
  await client.start();
  const { account } = client.auth.getState();
  account.groups.store.setState({ list: [nightShift], activeId: nightShift.id, loaded: true });
  await settle();
  return account;
}

afterEach(async () => {
  await client.auth.getState().logOut();
  await settle();
  expect([android.service, android.refusals, phone.player, phone.ducksMusic()]).toEqual([
    undefined,
    0,
    undefined,
    false,
  ]);
});

test("the headset button toggles talk only once it is chosen, and only on duty", async () => {
  const { talk, duty } = await start();
  const toggle = jest.spyOn(talk.button, "toggle").mockImplementation(() => {});
  phone.pressHeadsetButton();
  talk.preferences.setState({ headsetButton: true });
  await settle();
  expect(phone.audioActive && !phone.options.iosOptions.includes("mixWithOthers")).toBe(Platform.OS === "ios");
  await goTo("background");
  phone.pressHeadsetButton();
  duty.set(false);
  await settle();
  phone.pressHeadsetButton();
  expect(toggle).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "ios") {
  test("after a call the audio mixes with other apps again, so that talk can play from the background", async () => {
    const { talk } = await start();
    talk.preferences.setState({ headsetButton: true });
    await settle();
    await goTo("background");
    phone.interrupt();
    expect(phone.options.iosOptions).toContain("mixWithOthers");
    await goTo("active");
    expect(phone.options.iosOptions).not.toContain("mixWithOthers");
  });
} else {
  test("the notification names the group, follows the language, mutes and goes off duty", async () => {
    const { talk, duty } = await start();
    await goTo("background");
    expect(android.service.words).toMatchObject({ title: nightShift.name, mute: "Mute", offDuty: "Go off duty" });
    android.press({ name: "mute" });
    await i18n.changeLanguage("id");
    await settle();
    expect([talk.receiver.store.getState().muted, android.service.words.mute]).toEqual([true, "Bunyikan"]);
    android.press({ name: "offDuty" });
    await settle();
    expect([duty.isOn(), android.service]).toEqual([false, undefined]);
  });

  test("the notification does not say that the user is listening while calls are paused", async () => {
    const { talk } = await start();
    talk.receiver.store.setState({ paused: true });
    await settle();
    expect(android.service.words.body).toBe(i18n.t("duty.paused"));
  });

  test("the service starts, and gains the microphone, only while the app is on screen", async () => {
    const { talk } = await start("background");
    expect(android.service).toBeUndefined();
    await goTo("active");
    await goTo("background");
    allowMicrophone("granted");
    talk.receiver.setMuted(true);
    await settle();
    expect(android.service.microphone).toBe(false);
    await goTo("active");
    expect(android.service.microphone).toBe(true);
  });

  test("the service, and so the timers, last until the audio has been given back", async () => {
    const { duty } = await start();
    speaker.play(new Float32Array(480), speaker.positionMs());
    // The sound is handed over only once the output has been seen to run.
    for (const frames of [480, 4_800]) {
      await settle();
      phone.render(frames);
    }
    duty.set(false);
    await settle();
    expect(android.service).toBeDefined();
    await settle(3_000);
    expect(android.service).toBeUndefined();
  });
}
