import { expect, test } from "bun:test";
import { toIsoTime } from "@pushtalk/protocol";
import { connectedCrew } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";

const server = serverForFile();
const ago = (spanMs) => toIsoTime(server.clock.now() - spanMs);
const fixAt = (lat, more) => ({
  lat,
  lng: 106.8,
  accuracyM: 5,
  headingDeg: 90,
  speedMps: 1.5,
  batteryPct: 80,
  recordedAt: ago(0),
  ...more,
});
const stored = async (person, group) => (await person.must("GET", `/groups/${group.id}/fixes`)).fixes;
const share = (person, group, sharingLocation) =>
  person.must("PATCH", `/groups/${group.id}/members/${person.id}`, { sharingLocation });

async function latsSeenBy(device) {
  await device.drained();
  return device.all("fix").map(({ lat }) => lat);
}

test("a fix reaches the maps of its group only, and a marker never moves back in time", async () => {
  const [{ group, ani, budi, citra }, other] = await Promise.all([connectedCrew(server), connectedCrew(server)]);
  await citra.ask("map.watch", { on: false });
  const fix = fixAt(-6.2);
  expect(await budi.ask("fix", fix)).toEqual({ ok: true });
  await budi.ask("fix", fixAt(-6.1, { recordedAt: ago(60_000) }));
  expect(await stored(ani, group)).toEqual([{ ...fix, userId: budi.id, groupId: group.id }]);
  expect(await Promise.all([ani, citra, other.ani].map(latsSeenBy))).toEqual([[-6.2], [], []]);

  await other.ani.must("POST", "/me/fixes", { fixes: [fixAt(1, { groupId: group.id })] });
  expect([
    (await other.ani.ask("fix", fixAt(1, { groupId: group.id }))).error.code,
    (await stored(ani, group)).length,
  ]).toEqual(["not_found", 1]);
});

test("a wrong clock and unknown readings neither freeze nor hide a marker", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  const year = 365 * 86_400_000;
  await budi.ask("fix", fixAt(1, { recordedAt: ago(-year) }));
  await budi.ask(
    "fix",
    fixAt(2, {
      recordedAt: ago(year),
      sentAt: ago(year),
      accuracyM: -1,
      headingDeg: -1,
      speedMps: null,
      batteryPct: undefined,
    }),
  );
  expect(await latsSeenBy(ani)).toEqual([1, 2]);
  const [fix] = await stored(ani, group);
  expect(fix).toMatchObject({ accuracyM: null, headingDeg: null, speedMps: null, batteryPct: null });
  expect(server.clock.now() - Date.parse(fix.recordedAt)).toBeWithin(0, 20_000);
});

test("of an uploaded queue only the latest shows, and an impossible fix blocks nothing", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  const queue = [1, 91, 2, null].map((lat, index) =>
    fixAt(lat, { groupId: group.id, recordedAt: ago(50_000 - index * 1_000) }),
  );
  expect(await budi.must("POST", "/me/fixes", { fixes: queue })).toEqual({ refusedCount: 2 });
  expect((await budi.ask("fix", fixAt(0, { lng: 181 }))).error.code).toBe("invalid");
  expect(await latsSeenBy(ani)).toEqual([2]);
});

test("sharing off hides the marker at once, and no fix from before or during the pause brings it back", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  await budi.ask("fix", fixAt(1));
  const racing = budi.ask("fix", fixAt(2));
  await share(budi, group, false);
  expect(await ani.got("fix.hidden")).toMatchObject({ userId: budi.id, groupId: group.id });
  await racing;
  const duringPause = fixAt(3);
  await budi.ask("fix", duringPause);
  await share(budi, group, true);
  await budi.ask("fix", duringPause);
  expect(await stored(ani, group)).toEqual([]);

  await budi.ask("fix", fixAt(4));
  expect(await stored(ani, group)).toMatchObject([{ lat: 4 }]);
  expect((await ani.call("PATCH", `/groups/${group.id}/members/${budi.id}`, { sharingLocation: true })).code).toBe(
    "forbidden",
  );
  await ani.must("DELETE", `/groups/${group.id}/members/${budi.id}`);
  expect(await stored(ani, group)).toEqual([]);
});

test("a device whose clock is a little slow shows as soon as it shares again", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  await share(budi, group, false);
  await share(budi, group, true);
  await budi.ask("fix", fixAt(1, { recordedAt: ago(2_000), sentAt: ago(2_000) }));
  expect(await stored(ani, group)).toMatchObject([{ lat: 1 }]);
});
