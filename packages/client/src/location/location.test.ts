import { expect, test } from "bun:test";
import { createTestClock } from "@pushtalk/testing/clock";
import { formCrew } from "@pushtalk/testing/people";
import { createTestPorts } from "@pushtalk/testing/ports";
import { devicesForTests, serverForFile } from "@pushtalk/testing/suite";
import { until } from "@pushtalk/testing/wait";
import { isDue } from "./due";

const server = serverForFile();
const open = devicesForTests(server);
/** A degree of latitude is about 111 km. */
const north = (metres) => ({ lat: metres / 111_195, lng: 100 });

async function tracked(dateErrorMs = 0) {
  const { group, people } = await formCrew(server, ["Ani", "Budi"]);
  const budiPorts = createTestPorts(createTestClock({ dateErrorMs }));
  const [ani, budi] = await Promise.all([open(people[0]), open(people[1], budiPorts)]);
  const stopWatching = ani.account.location.positions.watch();
  await budi.account.location.tracker.requestPermission();
  await until(() => budi.ports.locator.plan);
  const markers = () =>
    (ani.account.location.positions.store.getState()[group.id] ?? []).map(({ lat }) => Math.round(lat * 111_195));
  const walk = (metres) => {
    budi.ports.clock.advance(10_000);
    server.clock.advance(10_000);
    return budi.ports.locator.moveTo(north(metres));
  };
  const queued = () => [...budi.ports.storage.items.values()].filter((item) => JSON.parse(item).kind === "fix");
  return { group, people, ani, budi, markers, walk, queued, stopWatching };
}

test.each([
  [5_000, 100, false],
  [9_500, 100, true],
  [10_000, 9, false],
  [10_000, 11, true],
  [50_000, 0, false],
  [60_000, 0, true],
])("at a 10 s interval, after %d ms and %d m a fix is due: %p", (ageMs, metres, due) => {
  expect(isDue({ ...north(0), at: 0 }, north(metres), ageMs, 10_000)).toBe(due);
});

test("tracking follows the shortest interval, battery saver, the permission and the switches", async () => {
  const { group, people, budi } = await tracked();
  const { locator } = budi.ports;
  expect(locator.plan).toEqual({ intervalMs: 10_000, accuracy: "high", background: true });
  await budi.account.groups.create({ name: "Slow", gpsIntervalSec: 60, audioQuality: "low" });
  await people[0].must("PATCH", `/groups/${group.id}`, { gpsIntervalSec: 30 });
  await budi.account.profile.change({ batterySaver: true });
  await until(() => locator.plan.intervalMs === 60_000 && locator.plan.accuracy === "balanced");

  locator.allowed = "foreground";
  await budi.account.location.tracker.checkPermission();
  budi.client.setVisible(false);
  await until(() => !locator.plan);
  budi.client.setVisible(true);
  await until(() => locator.plan?.background === false);
  await budi.account.location.tracker.pauseAll();
  expect(locator.plan).toBeUndefined();
});

test("the queue keeps the last 500 through a restart, and only its latest moves the marker", async () => {
  const { ani, budi, markers, walk, queued } = await tracked();
  await walk(0);
  await until(() => markers().length === 1);
  const seen = new Set();
  ani.account.location.positions.store.subscribe(() => seen.add(markers()[0]));
  budi.link.cut();
  for (let step = 1; step <= 520; step++) await walk(step * 20);
  await budi.ports.locator.moveTo({ lat: 200, lng: 0 });
  await budi.restart();
  expect(queued()).toHaveLength(500);

  budi.link.restore();
  await until(() => queued().length === 0 && markers()[0] === 10_400);
  expect([...seen].filter(Boolean)).toEqual([10_400]);
});

test("sharing switched off while offline stops at once, drops the queue, and hides the marker on return", async () => {
  const { group, budi, markers, walk, queued, stopWatching } = await tracked();
  await walk(0);
  await until(() => markers().length === 1);
  stopWatching();
  budi.link.cut();
  await walk(50);
  await budi.account.groups.setSwitches(group.id, { sharingLocation: false });
  await budi.restart();
  expect([queued(), budi.ports.locator.plan]).toEqual([[], undefined]);
  budi.link.restore();
  await until(() => markers().length === 0);
});

test("fixes flow only to a map on screen, and the last known positions open offline", async () => {
  const { ani, markers, walk, stopWatching } = await tracked();
  await walk(20);
  await until(() => markers()[0] === 20);
  stopWatching();
  await ani.account.connection.request("time", null);
  await walk(40);
  await ani.account.connection.request("time", null);
  ani.link.cut();
  await ani.restart();
  expect(markers()).toEqual([20]);
  ani.link.restore();
  ani.account.location.positions.watch();
  await until(() => markers()[0] === 40);
});

const HOUR_MS = 3_600_000;
const fixOn = ({ account }) => account.location.positions.store.getState()[account.groups.active().id][0];
const ageOnServerMs = (viewer) => server.clock.now() - Date.parse(fixOn(viewer).recordedAt);
const reporterOn = ({ account }) => account.location.reporter.store.getState().reporter;

/** Budi's marker shows, at the start of his walk. */
async function placed(dateErrorMs) {
  const scene = await tracked(dateErrorMs);
  await scene.walk(0);
  await until(() => scene.markers().length === 1);
  return scene;
}

test("after a stalled link the marker is at the last fix, with its true age, whatever the device's date", async () => {
  const { ani, budi, markers, walk, queued } = await placed(-5 * HOUR_MS);
  budi.link.stall();
  void walk(100);
  await until(() => queued().length === 1);
  await Bun.sleep(50);
  void walk(322);
  await until(() => queued().length === 2);
  for (const clock of [budi.ports.clock, server.clock]) clock.advance(7_000);
  budi.link.restore();
  await until(() => markers()[0] === 322);
  expect(ageOnServerMs(ani)).toBeWithin(6_000, 14_000);
});

test("a fix taken before the server's clock was ever measured gets its true age", async () => {
  const { ani, budi, markers, walk } = await placed(5 * HOUR_MS);
  budi.link.cut();
  await budi.restart();
  await until(() => budi.ports.locator.plan);
  await walk(100);
  await budi.restart();
  for (const clock of [budi.ports.clock, server.clock]) clock.advance(120_000);
  budi.link.restore();
  budi.client.networkChanged();
  await until(() => markers()[0] === 100);
  expect(ageOnServerMs(ani)).toBeWithin(119_000, 130_000);
});

test.each([HOUR_MS, 30_000])(
  "a map follows, and ages rightly, after the server's clock goes back %d ms",
  async (stepMs) => {
    const { ani, budi, markers, walk } = await placed();
    budi.account.duty.set(false);
    await until(() => markers().length === 0);
    server.clock.stepDate(-stepMs);
    budi.account.duty.set(true);
    await until(() => budi.ports.locator.plan && budi.account.connection.isOnline());
    await walk(100);
    await until(() => markers()[0] === 100);

    server.clock.stepDate(-stepMs);
    await walk(200);
    await until(() => markers()[0] === 200);
    await until(() => Math.abs(ani.account.connection.serverTime.now() - server.clock.now()) < 2_000);
    server.clock.stepDate(2 * stepMs);
  },
);

const ENDINGS = {
  "a logout": (budi) => budi.logOut(),
  "going off duty": (budi) => budi.account.duty.set(false),
  "a withdrawn permission"(budi) {
    budi.ports.locator.allowed = "denied";
    budi.ports.clock.advance(20_000);
  },
};

test.each(Object.entries(ENDINGS))("the marker goes at %s", async (_name, end) => {
  const { budi, markers } = await placed();
  await end(budi);
  await until(() => markers().length === 0);
  expect(budi.ports.locator.plan).toBeUndefined();
});

test.each(Object.entries(ENDINGS))(
  "after %s offline and a restart, the marker goes without moving",
  async (_name, end) => {
    const { group, people, budi, markers, walk } = await placed();
    const witness = await people[0].connect(group.id);
    budi.link.cut();
    await walk(100);
    await end(budi);
    await budi.restart();
    budi.client.setVisible(false);
    await Bun.sleep(100);
    budi.link.restore();
    budi.client.networkChanged();
    await until(() => markers().length === 0);
    witness.socket.close();
    expect(witness.all("fix")).toEqual([]);
  },
);

test("a desk browser stands by, can take over, and hands back when it goes off duty", async () => {
  const { people, budi, markers, walk } = await placed();
  const ports = createTestPorts();
  Object.assign(ports.locator, { device: "browser", allowed: "foreground" });
  const desk = await open(people[1], ports);
  for (const { account } of [budi, desk]) account.location.reporter.watch();
  await until(() => ports.locator.plan && reporterOn(desk) === "other" && reporterOn(budi) === "this");
  await ports.locator.moveTo(north(-900));
  await walk(100);
  await until(() => markers()[0] === 100);

  // Neither device moves or waits from here on, so each fix is one that was wanted at once.
  await desk.account.location.reporter.takeOver();
  await ports.locator.moveTo(north(-900));
  await until(() => markers()[0] === -900 && reporterOn(budi) === "other");
  desk.account.duty.set(false);
  await until(() => markers().length === 0 && reporterOn(budi) === "none");
  await budi.ports.locator.moveTo(north(100));
  await until(() => reporterOn(desk) === "other");
  await until(() => markers().length === 1);
  expect(markers()).toEqual([100]);
});

test("off duty the map stays live, and its viewer is not online", async () => {
  const { group, people, ani, markers, walk } = await placed();
  ani.account.duty.set(false);
  await until(async () => !(await people[1].must("GET", `/groups/${group.id}/members`)).members[0].online);
  for (const metres of [100, 200]) {
    await walk(metres);
    await until(() => markers()[0] === metres);
  }
  expect((await people[1].must("GET", `/groups/${group.id}/members`)).members[0].online).toBe(false);
});
