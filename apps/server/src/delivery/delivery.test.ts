import { expect, test } from "bun:test";
import { connectedCrew } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";
import { until } from "@pushtalk/testing/wait";
import { rooms } from "../devices/rooms";

const server = serverForFile();

test("a published event skips Socket.IO's own writing, honours exceptions, and keeps its order with other events", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  const { broadcaster, features } = server.running;
  const writtenBySocketIo = [];
  features.devices
    .inRoom(rooms.user(budi.id))[0]
    .onAnyOutgoing((event, count) => event === "count" && writtenBySocketIo.push(count));

  const ways = [
    (event) => broadcaster.publish(rooms.channel(group.id), event),
    (event) => broadcaster.emit([rooms.user(budi.id)], event),
    (event) => broadcaster.publish(rooms.channel(group.id), event, rooms.user(ani.id)),
  ];
  const counts = Array.from({ length: 300 }, (_, count) => count);
  for (const count of counts) ways[count % 3](["count", count]);
  await until(() => budi.all("count").length === counts.length);
  await ani.drained();

  expect(budi.all("count")).toEqual(counts);
  expect(ani.all("count")).toEqual(counts.filter((count) => count % 3 === 0));
  expect(writtenBySocketIo).toEqual(counts.filter((count) => count % 3 === 1));
});

test("Socket.IO's own calls on a room still work", async () => {
  const { group, ...people } = await connectedCrew(server);
  for (const { socket, displayName } of Object.values(people)) socket.on("name?", (answer) => answer(displayName));
  const names = await server.running.io.to(rooms.channel(group.id)).timeout(20_000).emitWithAck("name?");
  expect(names.sort((a, b) => a.localeCompare(b))).toEqual(["Ani", "Budi", "Citra"]);
});

test("a rename reaches a member who is looking on while off duty", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  const offDuty = await ani.connect();
  await budi.must("PATCH", "/me", { displayName: "Budi S." });
  await offDuty.drained();
  expect(offDuty.all("members.changed")).toEqual([{ groupId: group.id }]);
});

test("when a group is deleted in mid-talk, its listeners learn that the talk has ended", async () => {
  const { group, ani, budi, citra } = await connectedCrew(server);
  await budi.ask("ptt.start", { sessionId: crypto.randomUUID() });
  await ani.must("DELETE", `/groups/${group.id}`);
  for (const device of [budi, citra]) {
    await device.drained();
    expect(device.all("talk.state").at(-1)).toMatchObject({ session: null, ended: { reason: "removed" } });
  }
});
