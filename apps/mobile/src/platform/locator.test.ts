import { AppState, Platform } from "react-native";
import { i18n } from "@/i18n";
import { gps } from "@/testing/fakeLocation";
import { locator } from "./locator";

jest.mock("expo-battery", () => ({ getBatteryLevelAsync: async () => 0.5 }));

const always = { intervalMs: 10_000, accuracy: "high", background: true };
const onAndroid = Platform.OS === "android";
const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
const settle = () => jest.advanceTimersByTimeAsync(0);
let positions;

async function start(plan) {
  await locator.start(plan, async (position) => void positions.push(position));
  await settle();
}

async function moveApp(state) {
  AppState.currentState = state;
  for (const listener of appStateListeners) listener(state);
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  gps.reset();
  positions = [];
  AppState.currentState = "active";
  await i18n.changeLanguage("en");
});
afterEach(() => locator.stop());

test("asks for the foreground first, and for always only after that", async () => {
  gps.scope = "unasked";
  expect(await locator.permission()).toBe("undetermined");
  expect(await locator.requestPermission()).toBe("foreground");
  expect(await locator.requestPermission()).toBe("always");
  gps.servicesOn = false;
  expect(await locator.permission()).toBe("denied");
  Object.assign(gps, { scope: "unasked", servicesOn: true, agrees: false });
  expect(await locator.requestPermission()).toBe("denied");
});

test("the task gives a first position at once, then the newest of each batch, with a heading only on the move", async () => {
  await start(always);
  expect(gps.task.options).toMatchObject({
    timeInterval: 10_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
  });
  await gps.emit({ latitude: 3 }, { latitude: 4, speed: 2, heading: 90 });
  expect(positions).toEqual([
    { lat: 1, lng: 2, accuracyM: 5, headingDeg: null, speedMps: 0, batteryPct: 50 },
    { lat: 4, lng: 2, accuracyM: 5, headingDeg: 90, speedMps: 2, batteryPct: 50 },
  ]);
});

test("a silent phone is asked for its position, until tracking stops", async () => {
  await start(always);
  await jest.advanceTimersByTimeAsync(27_000);
  expect(positions).toHaveLength(3);
  await locator.stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(positions).toHaveLength(3);
  expect(gps.task).toBeUndefined();
});

test("a foreground plan replaces the task with one watcher", async () => {
  await start(always);
  await start({ ...always, background: false });
  await start({ ...always, background: false, intervalMs: 5_000 });
  expect([gps.task, gps.notification, gps.watcherCount()]).toEqual([undefined, undefined, 1]);
  await gps.emit({ latitude: 7 });
  expect(positions.at(-1).lat).toBe(7);
  await locator.stop();
  expect(gps.watcherCount()).toBe(0);
});

test("the notification follows the language", async () => {
  await start(always);
  await i18n.changeLanguage("id");
  await settle();
  expect(gps.task.options.foregroundService.notificationTitle).toBe("Membagikan lokasi Anda");
});

test("a new interval takes effect in the background, and Android's notification stays", async () => {
  await start(always);
  await moveApp("background");
  await start({ ...always, intervalMs: 60_000, accuracy: "balanced" });
  expect(gps.task.options).toMatchObject({ timeInterval: 60_000, accuracy: 3 });
  expect(gps.notification).toBe(onAndroid ? "Sharing your location" : undefined);
});

test("a task that Android cannot start from the background starts when the app is opened", async () => {
  await moveApp("background");
  await start(always);
  expect(!!gps.task).toBe(!onAndroid);
  await moveApp("active");
  expect(gps.task.options.foregroundService).toBeDefined();
});
