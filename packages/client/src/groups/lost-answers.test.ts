import { expect, test } from "bun:test";
import { formCrew, registerPerson } from "@pushtalk/testing/people";
import { devicesForTests, serverForFile } from "@pushtalk/testing/suite";
import { until } from "@pushtalk/testing/wait";

const server = serverForFile();
const open = devicesForTests(server);
const form = { name: "Day Shift", gpsIntervalSec: 30, audioQuality: "low" };
const groupsOf = async (person) => (await person.must("GET", "/groups")).groups;
const namesOf = async (person) => (await groupsOf(person)).map(({ name }) => name);

/** The server does the action, and the link breaks before its answer arrives. */
async function loseAnswer({ link }, action, isDone) {
  link.stall("down");
  const outcome = action().then(
    () => "answered",
    ({ code }) => code,
  );
  await until(isDone);
  link.cut();
  expect(await outcome).toBe("unavailable");
  link.restore();
}

async function afterLostCreation() {
  const ani = await registerPerson(server, "Ani");
  const device = await open(ani);
  const { groups } = device.account;
  await loseAnswer(
    device,
    () => groups.create(form),
    async () => (await groupsOf(ani)).length === 1,
  );
  return { ani, groups, made: (await groupsOf(ani))[0] };
}

test("the same form after a lost answer gets the group that it made, and only once", async () => {
  const { ani, groups, made } = await afterLostCreation();
  expect((await groups.create({ ...form, name: " Day  Shift " })).id).toBe(made.id);
  expect([groups.active().id, await namesOf(ani)]).toEqual([made.id, ["Day Shift"]]);
  expect((await groups.create(form)).id).not.toBe(made.id);
});

test("a changed form after a lost answer gets the group that it describes", async () => {
  const { ani, groups } = await afterLostCreation();
  expect(await groups.create({ ...form, name: "Late Shift" })).toMatchObject({ ...form, name: "Late Shift" });
  expect(await namesOf(ani)).toEqual(["Day Shift", "Late Shift"]);
});

test("the same form gets a new group if the one that it made has been renamed since", async () => {
  const { ani, groups, made } = await afterLostCreation();
  await ani.must("PATCH", `/groups/${made.id}`, { name: "Depot" });
  expect(await groups.create(form)).toMatchObject(form);
  expect(await namesOf(ani)).toEqual(["Depot", "Day Shift"]);
});

test("the same form gets a new group if the one that it made has been left since", async () => {
  const { ani, groups, made } = await afterLostCreation();
  const budi = await registerPerson(server, "Budi");
  await budi.must("POST", "/groups/join", { code: made.code });
  await ani.must("PATCH", `/groups/${made.id}/members/${budi.id}`, { role: "admin" });
  await ani.must("DELETE", `/groups/${made.id}/members/${ani.id}`);
  expect((await groups.create(form)).id).not.toBe(made.id);
});

test("removing or stepping down again after a lost answer is no failure, and a real refusal still is", async () => {
  const { group, people } = await formCrew(server, ["Ani", "Budi", "Citra"]);
  const [ani, budi, citra] = people;
  const device = await open(ani);
  const { groups, members } = device.account;
  await members.setRole(group.id, citra.id, "admin");

  const remove = () => members.remove(group.id, budi.id);
  await loseAnswer(device, remove, async () => (await groupsOf(budi)).length === 0);
  const [{ code }] = await groupsOf(ani);
  await remove();
  expect(groups.find(group.id).code).toBe(code);
  expect(code).not.toBe(group.code);

  const stepDown = () => members.setRole(group.id, ani.id, "member");
  await loseAnswer(device, stepDown, async () => (await groupsOf(ani))[0].role === "member");
  await stepDown();
  expect(await members.remove(group.id, citra.id).catch((error) => error.code)).toBe("forbidden");
});
