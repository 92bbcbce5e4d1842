import { expect, test } from "bun:test";
import { ANSWER_TAG_HEADER, withDelta } from "@pushtalk/protocol";
import { formCrew, registerPerson } from "@pushtalk/testing/people";
import { say } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";

const server = serverForFile();

async function read({ token }, path) {
  const response = await fetch(server.url + path, { headers: { Authorization: `Bearer ${token}` } });
  return { path, tag: response.headers.get(ANSWER_TAG_HEADER), text: await response.text() };
}

const reread = async (socket, ...reads) =>
  (await socket.ask("reread", { reads: reads.map(({ path, tag }) => [path, tag]) })).answers;

test("an unchanged answer is not sent again, and a changed one comes as a short delta", async () => {
  const { group, people } = await formCrew(server, ["Ani", "Budi", "Citra"]);
  const socket = await people[0].connect();
  const [me, members] = [await read(people[0], "/me"), await read(people[0], `/groups/${group.id}/members`)];
  await people[1].must("PATCH", "/me", { displayName: "Büdi 🚚" });

  const [same, changed] = await reread(socket, me, members);
  const fresh = await read(people[0], members.path);
  expect([same, changed.tag, withDelta(members.text, changed.delta)]).toEqual(["same", fresh.tag, fresh.text]);
  expect(changed.delta.length).toBeLessThan(100);
});

test("a refusal, a path that has no tag and a long change are left to HTTP", async () => {
  const { group, people } = await formCrew(server, ["Ani", "Budi"]);
  const members = await read(people[0], `/groups/${group.id}/members`);
  const stranger = await (await registerPerson(server, "Dewi")).connect();
  expect(await reread(stranger, members)).toEqual(["fetch"]);

  const [ani, budi] = await Promise.all(people.map((person) => person.connect(group.id)));
  const untagged = [`/groups/${group.id}/export`, `/groups/${group.id}/messages`, "/me?x=1", "/health"];
  expect(await reread(ani, ...untagged.map((path) => ({ path, tag: "" })))).toEqual(untagged.map(() => "fetch"));

  const inbox = await read(people[1], "/me/announcements");
  for (let count = 0; count < 10; count++) await say(ani, "x".repeat(900), { kind: "announcement" });
  expect(await reread(budi, inbox)).toEqual(["fetch"]);
});
