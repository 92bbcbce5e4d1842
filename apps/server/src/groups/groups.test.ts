import { expect, test } from "bun:test";
import { formCrew, registerPerson } from "@pushtalk/testing/people";
import { serverForFile } from "@pushtalk/testing/suite";
import { users } from "../accounts/tables";
import { memberships } from "./tables";

const server = serverForFile({ durable: true });
const settings = { name: "Night Shift", gpsIntervalSec: 10, audioQuality: "low" };
const join = (person, code) => person.call("POST", "/groups/join", { code });
const codesOf = (replies) => replies.map(({ code }) => code ?? "ok").sort();

test("the creator is admin and sees the code; a member joins with it however it is typed, and does not", async () => {
  const [ani, budi] = await Promise.all(["Ani", "Budi"].map((name) => registerPerson(server, name)));
  const group = await ani.must("POST", "/groups", { ...settings, name: "  Night   Shift " });
  expect(group).toMatchObject({
    name: "Night Shift",
    role: "admin",
    code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
  });

  const typed = ` ${group.code.slice(0, 3)} ${group.code.slice(3)}`.toLowerCase();
  for (const code of [typed, group.code])
    expect((await join(budi, code)).body).toMatchObject({ id: group.id, role: "member", code: null });
  expect((await budi.must("GET", "/groups")).groups).toMatchObject([{ code: null, sharingLocation: true, rev: 1 }]);
  const { members } = await budi.must("GET", `/groups/${group.id}/members`);
  expect(members.map(({ displayName, role }) => `${displayName} ${role}`)).toEqual(["Ani admin", "Budi member"]);
});

test("changes reach every device, and leave lines in the chat", async () => {
  const { group, people } = await formCrew(server, ["Ani", "Budi", "Citra"]);
  const [ani, budi, citra] = people;
  const device = await budi.connect(group.id);
  await ani.must("PATCH", `/groups/${group.id}`, { name: "Day Shift", gpsIntervalSec: 10, audioQuality: "high" });
  await ani.must("PATCH", `/groups/${group.id}/members/${budi.id}`, { role: "admin" });
  await budi.must("DELETE", `/groups/${group.id}/members/${citra.id}`);
  await ani.must("DELETE", `/groups/${group.id}/members/${ani.id}`);

  await device.drained();
  expect(device.all("group.changed")).toHaveLength(2);
  expect(
    device.all("msg").map(({ senderName, system }) => [senderName, system.key, system.subjectName ?? system.value]),
  ).toEqual([
    ["Ani", "renamed", "Day Shift"],
    ["Ani", "audio_quality", "high"],
    ["Ani", "promoted", "Budi"],
    ["Budi", "removed", "Citra"],
    ["Ani", "left", null],
  ]);
});

test("a removed member gets nothing more, and returns only with a new code", async () => {
  const { group, people } = await formCrew(server, ["Ani", "Budi"]);
  const [ani, budi] = people;
  const [anis, budis] = await Promise.all(people.map((person) => person.connect(group.id)));
  await ani.must("DELETE", `/groups/${group.id}/members/${budi.id}`);
  await anis.ask("msg.send", { clientId: crypto.randomUUID(), body: "secret" });
  await budis.drained();
  expect([budis.all("msg"), budis.all("group.changed")]).toEqual([[], [{ groupId: group.id }]]);

  expect((await join(budi, group.code)).code).toBe("forbidden");
  const { code } = await ani.must("POST", `/groups/${group.id}/code`);
  expect([(await join(budi, group.code)).status, (await join(budi, code)).status]).toEqual([404, 200]);
});

test("of two admins who leave, step down or remove each other at once, one remains", async () => {
  for (const [method, crosswise, body] of [
    ["DELETE", false],
    ["DELETE", true],
    ["PATCH", false, { role: "member" }],
  ]) {
    const { group, people } = await formCrew(server, ["Ani", "Budi", "Citra"]);
    const [ani, budi, citra] = people;
    const path = (person) => `/groups/${group.id}/members/${person.id}`;
    await ani.must("PATCH", path(budi), { role: "admin" });
    const replies = await Promise.all([
      ani.call(method, path(crosswise ? budi : ani), body),
      budi.call(method, path(crosswise ? ani : budi), body),
    ]);
    expect(codesOf(replies)).toEqual([crosswise ? "not_found" : "last_admin", "ok"]);
    const { members } = await citra.must("GET", `/groups/${group.id}/members`);
    expect(members.filter(({ role }) => role === "admin")).toHaveLength(1);
  }
});

test("nobody gets into a 21st group, even all at once", async () => {
  const ani = await registerPerson(server, "Ani");
  const replies = await Promise.all(Array.from({ length: 23 }, () => ani.call("POST", "/groups", settings)));
  expect(codesOf(replies)).toEqual([...Array(3).fill("group_limit"), ...Array(20).fill("ok")]);
  expect((await join(ani, (await formCrew(server, ["Budi"])).group.code)).code).toBe("group_limit");
});

test("no group gets a 201st member, even all at once", async () => {
  const { group } = await formCrew(server, ["Ani"]);
  const { db } = server.context;
  const stored = (n) => ({
    email: `${n}@${group.id}.example`,
    displayName: "Crew",
    passwordHash: "",
    language: "en",
    createdAt: new Date(),
  });
  const crowd = await db
    .insert(users)
    .values(Array.from({ length: 197 }, (_, n) => stored(n)))
    .returning();
  await db
    .insert(memberships)
    .values(crowd.map(({ id }) => ({ groupId: group.id, userId: id, role: "member", joinedAt: new Date() })));
  const late = await Promise.all([1, 2, 3, 4].map(() => registerPerson(server, "Late")));
  expect(codesOf(await Promise.all(late.map((person) => join(person, group.code))))).toEqual([
    "group_full",
    "group_full",
    "ok",
    "ok",
  ]);
});

test("five wrong codes block that account for 10 minutes, across a restart", async () => {
  const { group } = await formCrew(server, ["Ani"]);
  const [budi, citra] = await Promise.all(["Budi", "Citra"].map((name) => registerPerson(server, name)));
  const guesses = await Promise.all(Array.from({ length: 7 }, () => join(budi, "O0O0O0")));
  expect(codesOf(guesses)).toEqual([...Array(5).fill("not_found"), "rate_limited", "rate_limited"]);

  await server.restart();
  expect((await join(budi, group.code)).body.error.retryAfterSec).toBeWithin(560, 601);
  expect((await join(citra, group.code)).status).toBe(200);
  server.clock.advance(10 * 60_000);
  expect([(await join(budi, "O0O0O0")).status, (await join(budi, group.code)).status]).toEqual([404, 200]);
});

test("deleting a group tells its members and takes everything with it", async () => {
  const { group, people } = await formCrew(server, ["Ani", "Budi"]);
  const device = await people[1].connect(group.id);
  await people[0].must("DELETE", `/groups/${group.id}`);
  await device.got("group.changed");
  expect((await people[1].must("GET", "/groups")).groups).toEqual([]);
  expect(
    (await device.ask("msg.send", { clientId: crypto.randomUUID(), body: "hello", groupId: group.id })).error.code,
  ).toBe("not_found");
});
