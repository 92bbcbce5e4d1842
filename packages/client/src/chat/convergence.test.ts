import { expect, test } from "bun:test";
import { formCrew } from "@pushtalk/testing/people";
import { devicesForTests, serverForFile } from "@pushtalk/testing/suite";
import { sleep, until } from "@pushtalk/testing/wait";
import * as fc from "fast-check";

const server = serverForFile({ durable: true });
const open = devicesForTests(server);

const ACTIONS = {
  send: 8,
  reply: 3,
  announce: 1,
  edit: 3,
  remove: 2,
  drop: 2,
  loseAnswers: 2,
  goOffline: 1,
  comeBack: 3,
  restartApp: 1,
  pause: 4,
};

const action = fc.oneof(...Object.entries(ACTIONS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })));
const step = fc.record({ action, who: fc.nat(2), pick: fc.nat() });
const story = fc.record({ steps: fc.array(step, { minLength: 40, maxLength: 70 }), serverRestartAt: fc.nat(39) });

async function live({ steps, serverRestartAt }) {
  const { group, people } = await formCrew(server, ["Ani", "Budi", "Citra"]);
  const devices = await Promise.all(people.map((person) => open(person)));
  const written = devices.map(() => []);
  const changes = [];

  for (const [index, { action, who, pick }] of steps.entries()) {
    if (index === serverRestartAt) await server.restart();
    const device = devices[who];
    const { chat, userId } = device.account;
    const said = chat.history.timelineOf(group.id).messages.filter(({ kind }) => kind !== "system");
    const own = said.filter(({ senderId }) => senderId === userId);
    const mine = own[pick % own.length];
    const send = async (more) =>
      written[who].push(await chat.outbox.send(group.id, { body: `step ${index}`, ...more }));
    const attempt = (change) => changes.push(change.catch(() => {}));

    await {
      send: () => send(),
      reply: () => send({ replyToId: said[pick % said.length]?.id }),
      announce: () => send({ kind: who === 0 ? "announcement" : "text" }),
      edit: () => mine && attempt(chat.edit(mine, `edit ${index}`)),
      remove: () => mine && attempt(chat.delete(mine)),
      drop: () => device.link.drop(),
      loseAnswers: () => device.link.stall("down"),
      goOffline: () => device.link.cut(),
      comeBack: () => (device.link.restore(), device.client.networkChanged()),
      restartApp: () => device.restart(),
      pause: () => sleep(30),
    }[action]();
  }

  for (const { link, client } of devices) {
    link.restore();
    client.networkChanged();
  }
  await Promise.all(changes);
  await until(() => devices.every(({ account }) => account.chat.outbox.store.getState().entries.length === 0));
  const timelines = () => devices.map(({ account }) => account.chat.history.timelineOf(group.id));
  const { messages } = await until(async () => {
    const page = await people[0].must("GET", `/groups/${group.id}/messages?limit=200`);
    return timelines().every(({ cursor }) => cursor === page.rev) && page;
  });

  for (const [who, timeline] of timelines().entries()) {
    expect(timeline.messages).toEqual(messages);
    expect(timeline.pins).toEqual(messages.filter(({ pinned }) => pinned).reverse());
    const stored = messages.filter(({ senderId, kind }) => senderId === people[who].id && kind !== "system");
    expect(stored.map(({ clientId }) => clientId)).toEqual(written[who]);
    expect(devices[who].ports.failures).toEqual([]);
    devices[who].close();
  }
}

test("through random sends, edits, deletions, drops and restarts, every client ends with the server's history", async () => {
  await fc.assert(fc.property(story, live), {
    seed: Number(process.env.SEED ?? 2027),
    numRuns: 10,
    endOnFailure: true,
  });
}, 240_000);
