import { describe, expect, onTestFinished, test } from "bun:test";
import { packFrames, Refusal } from "@pushtalk/protocol";
import { formCrew } from "@pushtalk/testing/people";
import { devicesForTests, serverForFile } from "@pushtalk/testing/suite";
import { sleep, until } from "@pushtalk/testing/wait";
import { audienceOf, listeningStatusOf } from "./log-entry";

const server = serverForFile();
const open = devicesForTests(server);

/** Each "word" is 200 ms at a pitch of its own, so that what was heard can be read back word by word. */
const WORD_SAMPLES = 9_600;
const pitchOf = (word) => 160 + 20 * word;
const wordsUpTo = (count, from = 0) => Array.from({ length: count - from }, (_, index) => from + index);
const voiceOf = (words) =>
  Float32Array.from(
    { length: words.length * WORD_SAMPLES },
    (_, index) => 0.3 * Math.sin((2 * Math.PI * pitchOf(words[Math.floor(index / WORD_SAMPLES)]) * index) / 48_000),
  );

function wordAt(samples) {
  const rises = samples.reduce(
    (found, sample, index) => (sample > 0 && samples[index - 1] <= 0 ? [...found, index] : found),
    [],
  );
  const pitch = (48_000 * (rises.length - 1)) / (rises.at(-1) - rises[0]);
  const word = Math.round((pitch - 160) / 20);
  return word < 20 && Math.max(...samples) > 0.2 && Math.abs(pitchOf(word) - pitch) < 3 ? word : undefined;
}

function wordsHeardBy(device) {
  const sound = device.ports.audio.speaker.recording();
  const windows = Array.from({ length: Math.floor(sound.length / 960) - 1 }, (_, index) =>
    wordAt(sound.subarray(index * 960, (index + 2) * 960)),
  );
  const steady = windows.filter((word, index) => word !== undefined && word === windows[index + 1]);
  return steady.filter((word, index) => word !== steady[index - 1]);
}

const stateOf = (device) => device.account.talk.transmitter.store.getState();
const noticeOf = (device) => until(() => stateOf(device).notice);
const entriesOf = (device) => device.account.talk.log.store.getState().entries;
const standingsOf = (device) => entriesOf(device).map((entry) => listeningStatusOf(entry, device.account.userId));
const cuesOf = (device) => device.ports.audio.speaker.cues;
const logged = (device, count = 1) => until(() => entriesOf(device).filter(({ talk }) => talk.endedAt).length >= count);
const receiving = (device) => until(() => device.account.talk.receiver.store.getState().audible);

async function begin(device, words, press = () => device.account.talk.button.press("touch")) {
  device.ports.audio.microphone.voice = voiceOf(words);
  press();
  await until(() => stateOf(device).phase === "talking");
  const spoken = sleep(words.length * 200);
  return async () => {
    await spoken;
    device.account.talk.button.release("touch");
  };
}
const speak = async (device, words) => (await begin(device, words))();

async function crew(names = ["Ani", "Budi"]) {
  const { group, people } = await formCrew(server, names);
  const devices = await Promise.all(people.map((person) => open(person)));
  return { group, people, ani: devices[0], budi: devices[1], citra: devices[2] };
}

describe("nothing clipped, nothing stuck", () => {
  test("every word from the tone to the release is heard, though the grant takes 500 ms", async () => {
    const { people, ani, budi } = await crew();
    ani.link.setDelay(250);
    await speak(ani, wordsUpTo(6));
    await logged(budi);
    expect(wordsHeardBy(budi)).toEqual(wordsUpTo(6));
    await until(() => entriesOf(ani)[0]?.talk.heardBy.includes(people[1].id));
    expect(cuesOf(ani)).toEqual(["go_ahead", "ended"]);
    expect([standingsOf(ani), standingsOf(budi), ani.ports.audio.microphone.isOpen]).toEqual([
      ["own"],
      ["heard"],
      false,
    ]);
  });

  test("of a refused talk nothing is heard, and a tone says when the channel is free", async () => {
    const { ani, budi, citra } = await crew(["Ani", "Budi", "Citra"]);
    budi.link.setDelay(300);
    const finish = await begin(ani, wordsUpTo(8));
    await begin(budi, wordsUpTo(16, 12));
    expect(await noticeOf(budi)).toEqual({ type: "busy" });
    await until(() => !budi.ports.audio.microphone.isOpen);
    await finish();
    await until(() => cuesOf(budi).includes("channel_free"));
    await logged(citra);
    expect(wordsHeardBy(citra)).toEqual(wordsUpTo(8));
    expect(cuesOf(budi)).toEqual(["go_ahead", "busy", "channel_free"]);
  });

  test("two talks back to back stay apart, and a change of group ends a talk in its own group", async () => {
    const { people, ani, budi } = await crew();
    const other = await formCrew(server, ["Dewi"]);
    await people[0].must("POST", "/groups/join", { code: other.group.code });
    const dewi = await open(other.people[0]);
    await speak(ani, [0, 1]);
    await begin(ani, [2, 3]);
    await sleep(400);
    ani.account.groups.activate(other.group.id);
    await logged(budi, 2);
    expect(wordsHeardBy(budi)).toEqual([0, 1, 2, 3]);
    expect([wordsHeardBy(dewi), ani.ports.audio.microphone.isOpen]).toEqual([[], false]);
  });

  test("the permission prompt never starts a talk, and a denial is explained", async () => {
    const { ani } = await crew(["Ani"]);
    for (const [answerToPrompt, type] of [
      ["denied", "microphone_denied"],
      ["granted", "microphone_ready"],
    ]) {
      Object.assign(ani.ports.audio.microphone, { allowed: "undetermined", answerToPrompt });
      ani.account.talk.button.press("touch");
      expect(await noticeOf(ani)).toEqual({ type });
      ani.account.talk.button.release("touch");
    }
    expect([cuesOf(ani), ani.ports.audio.microphone.openedAt]).toEqual([[], 0]);
  });

  test.each([
    ["a call", (device) => device.ports.audio.microphone.lose()],
    ["hiding the app", (device) => device.client.setVisible(false)],
  ])("%s ends a talk and closes the microphone", async (_name, interrupt) => {
    const { ani } = await crew(["Ani"]);
    await begin(ani, [0]);
    interrupt(ani);
    expect([(await noticeOf(ani)).type, ani.ports.audio.microphone.isOpen]).toEqual(["sent", false]);
  });

  test("a held talk warns at 55 s and stops at 60 s", async () => {
    const { ani } = await crew(["Ani"]);
    await begin(ani, [0]);
    while (stateOf(ani).phase === "talking") {
      for (const clock of [server.clock, ani.ports.clock]) clock.advance(500);
      await ani.account.connection.request("time", null);
    }
    expect(await noticeOf(ani)).toMatchObject({ why: "time_limit", deliveredMs: 60_000 });
    expect(cuesOf(ani)).toEqual(["go_ahead", "time_low", "ended"]);
  });

  test("an undecodable frame is concealed, and the talk goes on", async () => {
    const { group, people, budi } = await crew();
    const raw = await people[0].connect(group.id);
    const sessionId = crypto.randomUUID();
    raw.socket.emit("ptt.start", { sessionId });
    raw.socket.emit("ptt.frame", {
      sessionId,
      seq: 0,
      payload: packFrames(Array(5).fill(Uint8Array.of(255, 255, 255))),
    });
    raw.socket.emit("ptt.stop", { sessionId });
    await logged(budi);
    expect([standingsOf(budi), budi.ports.failures]).toEqual([["heard"], []]);
  });

  test("a packet that reaches a listener twice is played and kept once", async () => {
    const { group, people, budi } = await crew();
    const [raw, witness] = await Promise.all(people.map((person) => person.connect(group.id)));
    const sessionId = crypto.randomUUID();
    await raw.ask("ptt.start", { sessionId });
    await raw.ask("ptt.frame", { sessionId, seq: 0, payload: packFrames(Array(5).fill(Uint8Array.of(248))) });
    // The floor drops a speaker's own repeats, so this one is made behind it.
    server.running.io.emit("ptt.frame", await witness.got("ptt.frame"));
    await raw.ask("ptt.stop", { sessionId });
    await logged(budi);
    expect(entriesOf(budi)).toMatchObject([{ playedMs: 100, storedMs: 100 }]);
  });

  test("a talk that the speaker took but never played is missed, and is not reported as heard", async () => {
    const { group, people, ani, budi } = await crew();
    const { speaker } = budi.ports.audio;
    speaker.positionMs = () => 0;
    const finish = await begin(ani, wordsUpTo(3));
    await finish();
    await noticeOf(ani);
    speaker.setBlocked(true);
    await until(() => ani.account.talk.unheard.getState().sessionId);
    expect(standingsOf(budi)).toEqual(["missed"]);
    expect((await people[0].must("GET", `/groups/${group.id}/talks`)).talks).toMatchObject([{ heardBy: [] }]);
  });
});

describe("bad networks", () => {
  test.each([
    ["a closed socket", (link) => link.cut()],
    ["a tunnel", (link) => link.stall()],
    ["a half-dead socket", (link) => link.dropSilently()],
  ])("a speaker back from %s resumes, and every word is heard in order", async (_name, breakLink) => {
    const { ani, budi } = await crew();
    const finish = await begin(ani, wordsUpTo(10));
    await receiving(budi);
    breakLink(ani.link);
    await sleep(1_200);
    ani.link.restore();
    await finish();
    await logged(budi);
    expect(wordsHeardBy(budi)).toEqual(wordsUpTo(10));
    expect([(await noticeOf(ani)).type, standingsOf(budi)]).toEqual(["sent", ["heard"]]);
  });

  test("the next talk waits for a resumed talk's tail", async () => {
    const { ani, budi, citra } = await crew(["Ani", "Budi", "Citra"]);
    const finish = await begin(ani, wordsUpTo(8));
    await receiving(citra);
    ani.link.cut();
    await finish();
    ani.link.restore();
    await until(() => stateOf(ani).notice && !budi.account.talk.receiver.store.getState().live);
    await speak(budi, [8, 9]);
    await logged(citra, 2);
    expect(wordsHeardBy(citra)).toEqual(wordsUpTo(10));
  });

  test("a speaker who is not back in time is told how much got through, and listeners clear", async () => {
    const { ani, budi } = await crew();
    await begin(ani, wordsUpTo(10));
    await sleep(1_200);
    ani.link.cut();
    const notice = await noticeOf(ani);
    expect(notice).toMatchObject({ type: "cut_short", why: "link_lost" });
    expect(notice.deliveredMs).toBeWithin(100, entriesOf(budi)[0].talk.durationMs + 1);
    expect(budi.account.talk.receiver.store.getState()).toMatchObject({ live: null, audible: null });
    expect(cuesOf(ani)).toContain("link_lost");
    await until(() => !ani.ports.audio.microphone.isOpen);
  });

  test("a stalled listener skips to live, costs the others nothing, and can fetch what was missed", async () => {
    const { ani, budi, citra } = await crew(["Ani", "Budi", "Citra"]);
    const finish = await begin(ani, wordsUpTo(18));
    await receiving(budi);
    budi.link.stall("down");
    await sleep(2_400);
    budi.link.restore();
    await finish();
    await Promise.all([logged(budi), logged(citra)]);
    expect(wordsHeardBy(citra)).toEqual(wordsUpTo(18));
    expect(wordsHeardBy(budi)).not.toContain(5);
    expect([wordsHeardBy(budi).at(-1), standingsOf(budi)]).toEqual([17, ["partly_missed"]]);

    budi.ports.audio.speaker.forget();
    expect(await budi.account.talk.log.replay(entriesOf(budi)[0].talk.id)).toBe("played");
    expect([wordsHeardBy(budi), standingsOf(budi)]).toEqual([wordsUpTo(18), ["heard"]]);
  });

  test("someone who connects mid-talk hears the rest", async () => {
    const { ani, budi } = await crew();
    budi.link.cut();
    const finish = await begin(ani, wordsUpTo(12));
    await sleep(600);
    budi.link.restore();
    budi.client.networkChanged();
    await finish();
    await logged(budi);
    expect(wordsHeardBy(budi)).toEqual(wordsUpTo(12, wordsHeardBy(budi)[0]));
    expect(wordsHeardBy(budi)[0]).toBeWithin(2, 11);
  });

  test("a change of network replaces a half-dead socket, and reconnecting never gives up", async () => {
    const { ani } = await crew(["Ani"]);
    const { connection } = ani.account;
    const statuses = [];
    connection.store.subscribe(({ status }) => status !== statuses.at(-1) && statuses.push(status));
    ani.link.dropSilently();
    ani.client.networkChanged();
    await until(() => statuses.length === 2);
    ani.link.cut();
    for (let attempt = 0; attempt < 40; attempt++) await sleep(5).then(() => ani.ports.clock.advance(10_000));
    ani.account.talk.button.press("touch");
    expect(await noticeOf(ani)).toEqual({ type: "offline" });
    ani.link.restore();
    await until(connection.isOnline);
    expect(statuses).toEqual(["offline", "online", "offline", "online"]);
  });
});

describe("say again, and who heard", () => {
  test("a talk missed in a tunnel never plays by itself; nobody heard it until it is fetched", async () => {
    const { people, ani, budi } = await crew();
    budi.link.cut();
    await speak(ani, wordsUpTo(3));
    await until(() => ani.account.talk.unheard.getState().sessionId);
    expect(cuesOf(ani)).toContain("unheard");
    budi.link.restore();
    budi.client.networkChanged();
    await logged(budi);
    expect([standingsOf(budi), wordsHeardBy(budi)]).toEqual([["missed"], []]);

    await budi.account.talk.log.replay(entriesOf(budi)[0].talk.id);
    expect(wordsHeardBy(budi)).toEqual(wordsUpTo(3));
    await until(() => ani.account.talk.unheard.getState().sessionId === null);
    expect(entriesOf(ani)[0].talk.heardBy).toEqual([people[1].id]);
  });

  test("a muted talk is missed, plays offline after a restart, is reported later, and goes after a day", async () => {
    const { people, ani, budi } = await crew();
    budi.account.talk.receiver.setMuted(true);
    await speak(ani, wordsUpTo(3));
    await logged(budi);
    expect([standingsOf(budi), wordsHeardBy(budi)]).toEqual([["missed"], []]);
    expect([...budi.ports.storage.items.keys()].join()).not.toContain("audio");

    budi.link.cut();
    budi.ports.clock.advance(server.clock.now() - budi.ports.clock.now());
    await budi.restart();
    await budi.account.talk.log.replay(entriesOf(budi)[0].talk.id);
    expect(wordsHeardBy(budi)).toEqual(wordsUpTo(3));
    budi.link.restore();
    await until(() => entriesOf(ani)[0].talk.heardBy.includes(people[1].id));

    budi.link.cut();
    budi.close();
    budi.ports.clock.advance(24 * 3_600_000);
    await budi.restart();
    expect(entriesOf(budi)).toEqual([]);
    await until(() => budi.ports.audio.recordings.items.size === 0);
  });
});

test("an emergency sounds through mute and in other groups, and the broadcast goes on with its listeners", async () => {
  const { group, people, ani, budi, citra } = await crew(["Ani", "Budi", "Citra"]);
  await people[0].must("PATCH", `/groups/${group.id}`, { allowEmergency: true });
  const elsewhere = await open(people[2]);
  await elsewhere.account.groups.create({ name: "Elsewhere", gpsIntervalSec: 10, audioQuality: "low" });
  await elsewhere.ready();
  const goLive = (words) => begin(ani, words, () => ani.account.talk.button.toggle("broadcast"));
  await goLive([]);
  await until(() => citra.account.talk.receiver.store.getState().live);
  citra.account.talk.broadcast.listen();
  await receiving(citra);
  citra.account.talk.receiver.setMuted(true);

  await (
    await begin(budi, [0, 1, 2], budi.account.talk.button.raiseEmergency)
  )();
  budi.account.talk.button.stop();
  expect(await noticeOf(ani)).toMatchObject({ why: "preempted", kind: "broadcast" });
  await logged(citra, 2);
  expect([cuesOf(citra), cuesOf(elsewhere)]).toEqual([["emergency"], ["emergency"]]);
  expect(elsewhere.account.talk.emergencyElsewhere.getState().talk.speakerName).toBe("Budi");

  citra.account.talk.receiver.setMuted(false);
  await (
    await goLive([3, 4, 5])
  )();
  ani.account.talk.button.stop();
  await logged(citra, 3);
  expect(wordsHeardBy(citra)).toEqual(wordsUpTo(6));
  expect(citra.account.talk.broadcast.store.getState().listening).toBe(false);
});

describe("after a talk is broken off", () => {
  test("a listener who loses the link mid-talk can replay an earlier one offline", async () => {
    const { ani, budi } = await crew();
    const { receiver, log } = budi.account.talk;
    await speak(ani, wordsUpTo(2));
    await logged(budi);
    const earlierId = entriesOf(budi)[0].talk.id;
    const finish = await begin(ani, wordsUpTo(8, 4));
    await receiving(budi);
    budi.link.cut();
    await finish();
    await until(() => !receiver.store.getState().audible);
    budi.ports.audio.speaker.forget();
    expect(await log.replay(earlierId)).toBe("played");
    expect(wordsHeardBy(budi)).toEqual(wordsUpTo(2));
  });

  test("a removed speaker is still told why once the group has gone", async () => {
    const { group, people, ani, budi } = await crew();
    await begin(budi, wordsUpTo(10));
    await receiving(ani);
    await ani.account.members.remove(group.id, people[1].id);
    await until(() => !budi.account.groups.active());
    expect(stateOf(budi).notice).toMatchObject({ type: "cut_short", why: "removed" });
  });

  test("an emergency under way is heard to its end though an admin switches emergency talk off", async () => {
    const { group, ani, budi } = await crew();
    const allow = (allowEmergency) => ani.account.groups.changeSettings(group.id, { allowEmergency });
    await allow(true);
    const finish = await begin(budi, wordsUpTo(8), budi.account.talk.button.raiseEmergency);
    await receiving(ani);
    await allow(false);
    await finish();
    budi.account.talk.button.stop();
    expect(await noticeOf(budi)).toMatchObject({ type: "sent", kind: "emergency" });
    budi.account.talk.button.raiseEmergency();
    expect(await noticeOf(budi)).toMatchObject({ type: "refused", error: { code: "forbidden" } });
  });

  test("catching up on many talks updates the log once", async () => {
    const { group, people } = await formCrew(server, ["Ani", "Budi"]);
    const budi = await open(people[1]);
    budi.link.cut();
    const ani = await open(people[0]);
    for (const count of [1, 2, 3]) {
      await speak(ani, [count]);
      await logged(ani, count);
    }
    await until(async () => (await people[0].must("GET", `/groups/${group.id}/talks`)).talks[0].endedAt);
    const lengths = new Set();
    budi.account.talk.log.store.subscribe(({ entries }) => lengths.add(entries.length));
    budi.link.restore();
    await logged(budi, 3);
    expect([...lengths]).toEqual([3]);
  });
});

test("someone who stops listening to a broadcast hears no more of it, and still sees that it is live", async () => {
  const { ani, budi } = await crew();
  const { broadcast, receiver } = budi.account.talk;
  await begin(ani, wordsUpTo(10), () => ani.account.talk.button.toggle("broadcast"));
  await until(() => receiver.store.getState().live);
  broadcast.listen();
  await receiving(budi);
  budi.link.setDelay(200);
  broadcast.stopListening();
  const { decodedFrames } = receiver.counts;
  await budi.account.connection.request("time", null);
  budi.ports.clock.advance(31_000);
  expect(receiver.store.getState()).toMatchObject({ live: { mode: "broadcast" }, audible: null });
  expect(receiver.counts.decodedFrames).toBe(decodedFrames);
});

test("a speaker that fails at the go-ahead tone leaves neither the microphone nor the floor taken", async () => {
  const { group, ani } = await crew(["Ani"]);
  const { speaker, microphone } = ani.ports.audio;
  const { play } = speaker;
  speaker.play = () => {
    speaker.play = play;
    throw new Error("no output");
  };
  ani.account.talk.button.press("touch");
  await until(() => ani.ports.failures.length > 0);
  ani.ports.failures.length = 0;
  expect(microphone.isOpen).toBe(false);
  await ani.account.connection.request("time", null);
  await until(async () => (await server.running.features.talk.floors.current(group.id)) === null);
});

describe("a refusal that arrives after the next press", () => {
  async function refusedLate(pressAgain) {
    const { group, people, budi } = await crew();
    await people[0].must("PATCH", `/groups/${group.id}`, { allowEmergency: true });
    const holder = await people[0].connect(group.id);
    const sessionId = crypto.randomUUID();
    budi.link.stall("down");
    await holder.ask("ptt.start", { sessionId });
    await speak(budi, [0]);
    await holder.ask("ptt.stop", { sessionId });
    await begin(budi, [1], () => pressAgain(budi.account.talk.button));
    budi.link.restore();
    await budi.account.connection.request("time", null);
    return budi;
  }

  test("is still told", async () => {
    const budi = await refusedLate((button) => button.press("touch"));
    expect(cuesOf(budi)).toContain("busy");
  });

  test("does not end an emergency", async () => {
    const budi = await refusedLate((button) => button.raiseEmergency());
    expect(stateOf(budi)).toMatchObject({ phase: "talking", kind: "emergency" });
  });
});

test("a talk of which the server dropped a part is not reported as sent", async () => {
  const { ani, budi } = await crew();
  const finish = await begin(ani, wordsUpTo(6));
  const { floors } = server.running.features.talk;
  const { apply } = floors;
  floors.apply = (groupId, event, packet) =>
    event.seq === 8 ? Promise.reject(new Refusal("unavailable", "away")) : apply(groupId, event, packet);
  await finish();
  await logged(budi).finally(() => (floors.apply = apply));
  expect(await noticeOf(ani)).toMatchObject({ type: "cut_short", why: "link_lost" });
});

test.each([-3_600_000, 3_600_000])(
  "talk is heard, listed in order and fetched after the server's date steps %d ms",
  async (stepMs) => {
    const { people, ani, budi, citra } = await crew(["Ani", "Budi", "Citra"]);
    onTestFinished(() => server.clock.stepDate(-stepMs));
    citra.link.cut();
    const finish = await begin(ani, wordsUpTo(4));
    await receiving(budi);
    server.clock.stepDate(stepMs);
    await finish();
    await noticeOf(ani);
    await speak(ani, [4, 5]);
    await logged(budi, 2);
    expect([wordsHeardBy(budi), standingsOf(budi)]).toEqual([wordsUpTo(6), ["heard", "heard"]]);
    const { members } = await people[0].must("GET", `/groups/${ani.account.groups.active().id}/members`);
    expect(audienceOf(entriesOf(ani)[0], members).notHeard).toContainEqual(
      expect.objectContaining({ displayName: "Citra" }),
    );

    citra.link.restore();
    citra.client.networkChanged();
    await logged(citra, 2);
    for (const { talk } of entriesOf(citra).toReversed()) await citra.account.talk.log.replay(talk.id);
    expect(wordsHeardBy(citra)).toEqual(wordsUpTo(6));
  },
);
