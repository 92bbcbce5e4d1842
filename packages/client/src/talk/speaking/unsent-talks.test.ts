import { afterEach, describe, expect, mock, onTestFinished, spyOn, test } from "bun:test";
import { Refusal } from "@pushtalk/protocol";
import { openDevice } from "@pushtalk/testing/device";
import { formCrew } from "@pushtalk/testing/people";
import { createTestPorts } from "@pushtalk/testing/ports";
import { startServerProcess } from "@pushtalk/testing/server-process";
import { devicesForTests } from "@pushtalk/testing/suite";
import { sleep, until } from "@pushtalk/testing/wait";
import {
  begin,
  cuesOf,
  entriesOf,
  noticeOf,
  receiving,
  speak,
  stateOf,
  statusesOf,
  talkTestsForFile,
  wordsHeardBy,
  wordsUpTo,
} from "../talk.fixture";

const { server, crew } = talkTestsForFile();
const otherServer = { url: "" };
const openOnOtherServer = devicesForTests(otherServer);
afterEach(() => mock.restore());

const wordsFor = (seconds) => wordsUpTo(seconds * 5).map((index) => index % 20);
const unsentOf = (device) => device.account.talk.unsent.store.getState().talks;
const queuedOf = (device) => device.account.actions.store.getState().actions;
const audioKeysOf = ({ ports }) => [...ports.audio.recordings.items.keys()].filter((key) => key.startsWith("user|"));
const allSent = (device) => until(() => queuedOf(device).length === 0 && audioKeysOf(device).length === 0);
const told = (device, type) => until(() => stateOf(device).notice?.type === type && stateOf(device).notice);
const comeBack = ({ link, client }) => (link.restore(), client.networkChanged());

async function heardBy(device, count = 1) {
  const isWhole = ({ talk, playedMs }) => talk.complete && playedMs >= talk.durationMs;
  await until(() => entriesOf(device).filter(isWhole).length >= count, 40_000);
  return wordsHeardBy(device);
}

/** Speaks with the link cut after the first words, and waits until the server has freed the floor. */
async function speakIntoOutage(speaker, listener, words = wordsUpTo(12)) {
  const finish = await begin(speaker, words);
  await receiving(listener);
  await sleep(600);
  speaker.link.cut();
  await finish();
  await told(speaker, "waiting");
  await until(() => entriesOf(listener).length > 0);
}

describe("a talk is delivered", () => {
  test("after an outage: until then its row says how much has arrived, and the user can hear it", async () => {
    const { people, ani, budi } = await crew();
    await speakIntoOutage(ani, budi);
    const [waiting] = unsentOf(ani);
    expect(waiting.status).toBe("waiting");
    expect(waiting.spokenMs).toBeWithin(2_600, 3_500);
    expect(waiting.sentMs).toBeWithin(100, entriesOf(budi)[0].talk.durationMs + 1);
    expect(await ani.account.talk.unsent.replay(waiting.sessionId, "You")).toBe("played");
    expect(wordsHeardBy(ani)).toEqual(wordsUpTo(12));

    comeBack(ani);
    expect(await heardBy(budi)).toEqual(wordsUpTo(12));
    await allSent(ani);
    await until(() => entriesOf(ani)[0].talk.heardBy.includes(people[1].id));
    expect(entriesOf(ani)).toMatchObject([{ storedMs: waiting.spokenMs, talk: { durationMs: waiting.spokenMs } }]);
    expect([unsentOf(ani), cuesOf(ani)]).toEqual([[], ["go_ahead", "waiting", "waiting", "delivered"]]);
  });

  test("through two outages, and listeners have more of it while the user is still speaking", async () => {
    const { ani, budi } = await crew();
    const finish = await begin(ani, wordsFor(11));
    await receiving(budi);
    ani.link.stall();
    await until(() => stateOf(ani).linkLost);
    await until(() => entriesOf(budi).length > 0);
    comeBack(ani);
    await until(() => entriesOf(budi)[0].talk.durationMs > 4_000);
    expect(stateOf(ani)).toMatchObject({ phase: "talking", linkLost: false });
    ani.link.dropSilently();
    await finish();
    expect(await heardBy(budi)).toEqual(wordsFor(11));
    await allSent(ani);
  });

  test("with the others of one tunnel, in the order spoken, and without taking the floor", async () => {
    const { ani, budi } = await crew();
    const floors = [];
    budi.account.connection.on("talk.state", ({ session }) => session && floors.push(session));
    ani.link.stall();
    for (const from of [0, 1, 2]) await speak(ani, [from]);
    await told(ani, "waiting");
    await until(() => unsentOf(ani).length === 3);
    await sleep(1_000);
    comeBack(ani);
    expect(await heardBy(budi, 3)).toEqual([0, 1, 2]);
    await allSent(ani);
    expect([floors, stateOf(ani).notice.type]).toEqual([[], "delivered"]);
  });

  test.each([
    ["grow on a quick link", () => {}, 40],
    ["stay small beside a new live talk", (device) => device.account.talk.button.press("touch"), 10],
  ])("in requests that start small, and %s", async (_name, onReturn, largest) => {
    const { ani } = await crew(["Ani"]);
    const finish = await begin(ani, [0]);
    ani.link.cut();
    for (const clock of [server.clock, ani.ports.clock]) clock.advance(8_000);
    await finish();
    await told(ani, "waiting");
    const request = spyOn(ani.account.connection, "request");
    ani.account.connection.onOpen(() => onReturn(ani));
    comeBack(ani);
    await until(() => unsentOf(ani).length === 0);
    const sizes = request.mock.calls.flatMap(([, sent]) => sent?.payloads?.length ?? []);
    expect([sizes[0], Math.max(...sizes)]).toEqual([5, largest]);
  });

  test("though the speaker's own earlier talk, whose stop was lost, still holds the floor", async () => {
    const { ani, budi } = await crew();
    const { connection } = ani.account;
    const { send } = connection;
    const lossy = spyOn(connection, "send").mockImplementation((event, payload) =>
      event === "ptt.stop" || payload.seq > 1 ? undefined : send(event, payload),
    );
    await speak(ani, [0, 1]);
    await speak(ani, [2, 3]);
    lossy.mockRestore();
    expect(await heardBy(budi, 2)).toEqual(wordsUpTo(4));
    expect(cuesOf(ani)).not.toContain("busy");
  });

  test("after a restart in the middle of it, and the channel is free at once", async () => {
    const { group, ani, budi } = await crew();
    await begin(ani, wordsUpTo(8));
    await receiving(budi);
    ani.link.cut();
    await sleep(2_100);
    // A killed app writes nothing more.
    ani.ports.audio.recordings.isFull = true;
    ani.close();
    await until(() => !ani.ports.audio.microphone.isOpen);
    ani.ports.audio.recordings.isFull = false;
    await ani.restart();
    expect(unsentOf(ani)).toMatchObject([{ status: "waiting" }]);
    comeBack(ani);
    await allSent(ani);
    expect(await server.running.features.talk.floors.current(group.id)).toBeNull();
    expect(await heardBy(budi)).toEqual(wordsUpTo(8));
  });

  test("from another group, off duty, with the app hidden", async () => {
    const { ani, budi } = await crew();
    const home = ani.account.groups.active();
    await ani.account.groups.create({ name: "Elsewhere", gpsIntervalSec: 10, audioQuality: "low" });
    const elsewhere = ani.account.groups.active();
    ani.account.groups.activate(home.id);
    await ani.ready();
    await speakIntoOutage(ani, budi);
    ani.account.groups.activate(elsewhere.id);
    ani.account.duty.set(false);
    ani.client.setVisible(false);
    comeBack(ani);
    expect(await heardBy(budi)).toEqual(wordsUpTo(12));
    await until(() => ani.account.connection.store.getState().status === "closed");
  });

  test("from memory, if the device has no room to store it", async () => {
    const { ani, budi } = await crew();
    ani.ports.storage.isFull = ani.ports.audio.recordings.isFull = true;
    await speakIntoOutage(ani, budi);
    comeBack(ani);
    expect(await heardBy(budi)).toEqual(wordsUpTo(12));
  });

  test("whole, though a second tab finds it in the queue while it is being spoken", async () => {
    const { people, ani, budi } = await crew();
    const { storage, secrets, audio } = ani.ports;
    const ports = createTestPorts();
    Object.assign(ports, { storage, secrets });
    Object.assign(ports.audio, { recordings: audio.recordings, claimAmongTabs: audio.claimAmongTabs });
    const tab = await openDevice(ani.link.url, people[0], ports);
    onTestFinished(tab.close);
    const finish = await begin(ani, wordsUpTo(12));
    await sleep(700);
    await tab.restart();
    await finish();
    expect(await heardBy(budi)).toEqual(wordsUpTo(12));
    await Promise.all([allSent(ani), allSent(tab)]);
    expect([stateOf(ani).notice.type, unsentOf(tab), cuesOf(tab)]).toEqual(["sent", [], []]);
  });

  test("whole to a later listener, though the server is killed in the middle of it", async () => {
    const process = await startServerProcess();
    try {
      otherServer.url = process.url;
      const { people } = await formCrew(process, ["Ani", "Budi"]);
      const [ani, budi] = await Promise.all(people.map((person) => openOnOtherServer(person)));
      budi.link.cut();
      const finish = await begin(ani, wordsFor(6));
      await sleep(1_700);
      await process.kill();
      await process.restart();
      await finish();
      await allSent(ani);
      comeBack(budi);
      expect(await heardBy(budi)).toEqual(wordsFor(6));
    } finally {
      await process.stop();
    }
  });

  test("mended on a new socket, before the release, if the server has lost a part", async () => {
    const { ani, budi } = await crew();
    const { connection } = ani.account;
    const { send } = connection;
    spyOn(connection, "send").mockImplementation((event, payload) =>
      event === "ptt.frame" && [4, 5].includes(payload.seq) ? undefined : send(event, payload),
    );
    await begin(ani, wordsUpTo(8));
    await sleep(1_300);
    ani.link.drop();
    await until(() => wordsHeardBy(budi).includes(7));
    expect([wordsHeardBy(budi), stateOf(ani).phase]).toEqual([wordsUpTo(8), "talking"]);
  });

  test("whole, though the floor dropped some packets long before its end", async () => {
    const { ani, budi } = await crew();
    const { floors } = server.running.features.talk;
    const { apply } = floors;
    spyOn(floors, "apply").mockImplementation((groupId, event, packet) =>
      packet?.seq >= 3 && packet.seq < 8
        ? Promise.reject(new Refusal("unavailable", ""))
        : apply(groupId, event, packet),
    );
    await speak(ani, wordsFor(8));
    expect(await heardBy(budi)).toEqual(wordsFor(8));
  });

  test("on a good link without ever showing as waiting, and leaves nothing behind", async () => {
    const { ani, budi } = await crew();
    const shown = [];
    ani.account.talk.unsent.store.subscribe(({ talks }) => shown.push(...talks));
    const request = spyOn(ani.account.connection, "request");
    await speak(ani, wordsUpTo(5));
    expect([queuedOf(ani).length, audioKeysOf(ani).length > 0]).toEqual([1, true]);
    await heardBy(budi);
    await allSent(ani);
    const uploads = request.mock.calls.filter(([event]) => event === "talk.upload").map(([, { payloads }]) => payloads);
    expect([shown, uploads, ani.ports.failures]).toEqual([[], [[]], []]);
  });
});

describe("a talk that is not delivered", () => {
  test("because it was cancelled, ends for listeners with what they have, also after a restart", async () => {
    const { ani, budi } = await crew();
    await speakIntoOutage(ani, budi);
    const { durationMs } = entriesOf(budi)[0].talk;
    await ani.account.talk.unsent.cancel(unsentOf(ani)[0].sessionId);
    expect([unsentOf(ani), stateOf(ani).notice]).toEqual([[], null]);
    await until(() => audioKeysOf(ani).length === 0);
    await ani.restart();
    comeBack(ani);
    await until(() => entriesOf(budi)[0].talk.complete);
    await allSent(ani);
    expect(entriesOf(budi)[0].talk.durationMs).toBe(durationMs);
    await until(() => entriesOf(ani)[0]);
    expect(entriesOf(ani)[0].storedMs).toBeLessThanOrEqual(durationMs);
  });

  test("because the channel was busy during a stall, is told plainly, and can be heard until it is discarded", async () => {
    const { ani, budi, citra } = await crew(["Ani", "Budi", "Citra"]);
    budi.link.stall("down");
    const finish = await begin(ani, wordsUpTo(8));
    await speak(budi, wordsUpTo(12, 8));
    await finish();
    await told(budi, "waiting");
    comeBack(budi);
    expect(await told(budi, "not_sent")).toMatchObject({ error: { code: "busy" }, deliveredMs: 0 });
    expect(await heardBy(citra)).toEqual(wordsUpTo(8));
    await heardBy(budi);

    await budi.restart();
    budi.ports.audio.speaker.forget();
    expect(unsentOf(budi)).toMatchObject([{ status: "failed" }]);
    await budi.account.talk.unsent.replay(unsentOf(budi)[0].sessionId, "You");
    expect(wordsHeardBy(budi)).toEqual(wordsUpTo(12, 8));
    budi.account.actions.discard(queuedOf(budi)[0].id);
    await allSent(budi);
    expect(entriesOf(citra)).toHaveLength(1);
  });

  test("because an admin cut it off during an outage, fails, and no more of it is heard", async () => {
    const { ani, budi } = await crew();
    const finish = await begin(budi, wordsUpTo(19));
    const { id } = await receiving(ani);
    budi.link.cut();
    await ani.account.talk.cutOff(id);
    await finish();
    await told(budi, "waiting");
    await budi.restart();
    comeBack(budi);
    expect(await told(budi, "not_sent")).toMatchObject({ error: { reason: "cut_off" } });
    expect(unsentOf(budi)).toMatchObject([{ status: "failed" }]);
    expect(entriesOf(ani)[0].talk.durationMs).toBeLessThan(1_500);
  });

  test("within 24 hours fails, and goes with a logout", async () => {
    const { ani } = await crew(["Ani"]);
    ani.link.stall();
    await speak(ani, [0, 1, 2]);
    await told(ani, "waiting");
    ani.ports.clock.stepDate(24 * 3_600_000);
    await ani.restart();
    await until(() => unsentOf(ani)[0]?.status === "failed");
    expect(audioKeysOf(ani)).not.toEqual([]);
    await ani.logOut();
    expect(audioKeysOf(ani)).toEqual([]);
  });

  test("leaves no audio behind if the app dies between removing its action and its audio", async () => {
    const { ani } = await crew(["Ani"]);
    ani.link.stall();
    await speak(ani, [0, 1, 2]);
    await told(ani, "waiting");
    const { items } = ani.ports.storage;
    for (const key of items.keys()) if (key.includes("|actions/")) items.delete(key);
    expect(audioKeysOf(ani)).not.toEqual([]);
    await ani.restart();
    await allSent(ani);
  });
});

test("with the first release's server, a talk goes out live and nothing waits", async () => {
  const { ani, budi } = await crew();
  const { connection, compatibility, talk } = ani.account;
  const { request } = connection;
  spyOn(connection, "request").mockImplementation((event, payload) =>
    event === "talk.upload" ? Promise.reject(new Refusal("invalid", "No such event.")) : request(event, payload),
  );
  const shown = [];
  talk.unsent.store.subscribe(({ talks }) => shown.push(...talks));
  await compatibility.isMismatched();
  // The first talk comes before the app has learned which release it is talking to.
  for (const [word, outdated] of [null, "server"].entries()) {
    compatibility.store.setState({ outdated });
    await speak(ani, [word]);
    expect((await noticeOf(ani)).type).toBe("sent");
    await allSent(ani);
  }
  await until(() => statusesOf(budi).join() === "heard,heard");
  expect([wordsHeardBy(budi), shown]).toEqual([[0, 1], []]);
});
