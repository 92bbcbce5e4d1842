import { expect, test } from "bun:test";
import { formCrew } from "@pushtalk/testing/people";
import { devicesForTests, serverForFile } from "@pushtalk/testing/suite";
import { until } from "@pushtalk/testing/wait";
import { isDue } from "./due";

const server = serverForFile();
const open = devicesForTests(server);
/** A degree of latitude is about 111 km. */
const north = (metres) => ({ lat: metres / 111_195, lng: 100 });

async function tracked() {
  const { group, people } = await formCrew(server, ["Ani", "Budi"]);
  const [ani, budi] = await Promise.all(people.map((person) => open(person)));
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
