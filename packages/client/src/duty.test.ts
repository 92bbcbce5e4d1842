import { expect, test } from "bun:test";
import { formCrew, registerPerson } from "@pushtalk/testing/people";
import { devicesForTests, serverForFile } from "@pushtalk/testing/suite";
import { until } from "@pushtalk/testing/wait";

const server = serverForFile();
const open = devicesForTests(server);
const newGroup = { name: "Night Shift", gpsIntervalSec: 10, audioQuality: "low" };

test("duty comes on with the first group, and after that only the user changes it", async () => {
  const ani = await open(await registerPerson(server, "Ani"));
  expect(ani.account.duty.isOn()).toBe(false);
  await ani.account.groups.create(newGroup);
  expect(ani.account.duty.isOn()).toBe(true);
  ani.account.duty.set(false);
  await ani.restart();
  await ani.account.groups.create(newGroup);
  expect(ani.account.duty.isOn()).toBe(false);
});

test("off duty there is no microphone, GPS, presence or background socket, and chat still works on screen", async () => {
  const { group, people } = await formCrew(server, ["Ani", "Budi"]);
  const budi = await open(people[1]);
  const { duty, talk, location, chat, connection } = budi.account;
  const seemsOnline = async () => (await people[0].must("GET", `/groups/${group.id}/members`)).members[1].online;
  await location.tracker.requestPermission();
  talk.button.toggle();
  await until(async () => budi.ports.locator.plan && budi.ports.audio.microphone.isOpen && (await seemsOnline()));

  duty.set(false);
  await until(async () => !budi.ports.locator.plan && !budi.ports.audio.microphone.isOpen && !(await seemsOnline()));
  await until(() => talk.transmitter.store.getState().phase === "idle" && !budi.account.actions.hasWaiting());
  talk.button.press("touch");
  expect(talk.transmitter.store.getState().notice).toEqual({ type: "off_duty" });
  await chat.outbox.send(group.id, { body: "see you tomorrow" });
  await until(() => chat.outbox.store.getState().entries.length === 0);
  budi.client.setVisible(false);
  expect(connection.store.getState().status).toBe("closed");

  duty.set(true);
  await until(async () => budi.ports.locator.plan && (await seemsOnline()));
});
