import { expect, test } from "bun:test";
import { formCrew, PASSWORD } from "@pushtalk/testing/people";
import { say } from "@pushtalk/testing/sockets";
import { devicesForTests, serverForFile } from "@pushtalk/testing/suite";
import { sleep, until } from "@pushtalk/testing/wait";

const server = serverForFile();
const open = devicesForTests(server);
const everythingOn = ({ ports }) => [...ports.storage.items, ...ports.audio.recordings.items].join();
const deleting = (device, password) => device.client.auth.getState().deleteAccount(password);

test("a deleted account's name goes from messages, quotes, system lines and talks, on devices that were offline too", async () => {
  const { group, people } = await formCrew(server, ["Ani", "Zulkifli", "Citra"]);
  const [ani, zulkifli, citra] = await Promise.all(people.map((person) => open(person)));
  const sockets = await Promise.all(people.map((person) => person.connect(group.id)));
  await people[0].must("PATCH", `/groups/${group.id}/members/${people[1].id}`, { role: "admin" });
  await say(sockets[0], "reply", { replyToId: (await say(sockets[1], "hello")).id });
  zulkifli.account.talk.button.toggle();
  await sleep(400);
  zulkifli.account.talk.button.stop();
  await until(() =>
    [ani, citra].every(
      (device) => everythingOn(device).includes('"reply"') && everythingOn(device).includes('"speakerName":"Zulkifli"'),
    ),
  );
  citra.link.cut();

  expect((await deleting(zulkifli, "wrong 12345").catch((error) => error)).code).toBe("forbidden");
  await deleting(zulkifli, PASSWORD);
  expect([zulkifli.client.auth.getState(), everythingOn(zulkifli)]).toEqual([
    { phase: "signedOut", revoked: false },
    "",
  ]);
  citra.link.restore();
  await until(() => [ani, citra].every((device) => !everythingOn(device).includes("Zulkifli")));
  const { messages } = citra.account.chat.history.timelineOf(group.id);
  expect(messages.find(({ body }) => body === "hello")).toMatchObject({ senderId: null, senderName: null });
  expect(messages).toEqual((await people[0].must("GET", `/groups/${group.id}/messages`)).messages);
});

test("the last admin cannot delete their account while others remain, and a group with nobody else goes with it", async () => {
  const { group, people } = await formCrew(server, ["Ani", "Budi"]);
  const ani = await open(people[0]);
  expect((await deleting(ani, PASSWORD).catch((error) => error)).code).toBe("last_admin");
  await people[1].must("DELETE", `/groups/${group.id}/members/${people[1].id}`);
  await deleting(ani, PASSWORD);
  expect((await people[1].call("POST", "/groups/join", { code: group.code })).code).toBe("not_found");
});

test("a change of profile made offline survives a restart, and reaches the server and others' cached messages", async () => {
  const { group, people } = await formCrew(server, ["Ani", "Budi"]);
  const [ani, budi] = await Promise.all(people.map((person) => open(person)));
  budi.link.cut();
  await budi.account.profile.change({ language: "id", displayName: " Budi  S. " });
  await budi.restart();
  expect(budi.account.profile.store.getState().user).toMatchObject({ language: "id", displayName: "Budi S." });
  budi.link.restore();
  await until(() => ani.account.chat.history.timelineOf(group.id).messages[0].senderName === "Budi S.");
  expect((await people[1].must("GET", "/me")).language).toBe("id");
});

test("a network error logs nobody out, and an ended login does", async () => {
  const { people } = await formCrew(server, ["Ani"]);
  const ani = await open(people[0]);
  ani.link.cut();
  expect((await ani.account.profile.reload().catch((error) => error)).code).toBe("unavailable");
  expect(ani.client.auth.getState().phase).toBe("signedIn");
  const { token } = JSON.parse(ani.ports.secrets.items.get("login"));
  await fetch(`${server.url}/auth/logout`, { method: "POST", headers: { Authorization: `Bearer ${token}` } });
  ani.link.restore();
  await until(() => ani.client.auth.getState().revoked);
});
