import { expect, test } from "bun:test";
import { connectedCrew } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";
import { until } from "@pushtalk/testing/wait";
import { localSockets, rooms } from "./rooms";

const server = serverForFile();

test("a room's events skip Socket.IO's own writing, honour exceptions, and keep their order with other events", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  const { io } = server.context;
  const writtenBySocketIo = [];
  localSockets(io, rooms.user(budi.id))[0].onAnyOutgoing(
    (event, count) => event === "count" && writtenBySocketIo.push(count),
  );

  const audiences = [
    io.to(rooms.channel(group.id)),
    io.to(rooms.user(budi.id)),
    io.to(rooms.channel(group.id)).except(rooms.user(ani.id)),
  ];
  const counts = Array.from({ length: 300 }, (_, count) => count);
  for (const count of counts) audiences[count % 3].emit("count", count);
  await until(() => budi.all("count").length === counts.length);
  await ani.drained();

  expect(budi.all("count")).toEqual(counts);
  expect(ani.all("count")).toEqual(counts.filter((count) => count % 3 === 0));
  expect(writtenBySocketIo).toEqual(counts.filter((count) => count % 3 === 1));
});
