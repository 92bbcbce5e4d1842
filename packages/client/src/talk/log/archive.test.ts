import { expect, test } from "bun:test";
import { packFrames } from "@pushtalk/protocol";
import { createMemoryStorage } from "@pushtalk/testing/ports";
import { until } from "@pushtalk/testing/wait";
import { createJsonStorage } from "../../storage/json-storage";
import { openArchive } from "./archive";

const now = Date.parse("2026-03-09T08:00:00.000Z");
const context = { connection: { serverTime: { now: () => now } } };
const packets = [{ seq: 0, payload: packFrames([new Uint8Array(60).fill(7)]) }];
const talkBytes = packets[0].payload.length;

function spoken(minutesAgo) {
  const startedAt = new Date(now - minutesAgo * 60_000).toISOString();
  const talk = {
    id: crypto.randomUUID(),
    groupId: crypto.randomUUID(),
    speakerId: null,
    speakerName: null,
    mode: "ptt",
    emergency: false,
    quality: "standard",
    codec: "opus",
    sampleRate: 48_000,
    startedAt,
    endedAt: startedAt,
    durationMs: 20,
    listenerCount: 0,
    heardBy: [],
  };
  return { entry: { talk, playedMs: 0, storedMs: 0, storedBytes: 0 }, packets };
}

test("past the byte cap the oldest talks lose their audio and stay listed, also after a restart", async () => {
  const storage = createMemoryStorage();
  const reopen = (capBytes) => openArchive(context, createJsonStorage(storage, "", console.error), capBytes);
  const storedBytesIn = (archive) => archive.store.getState().entries.map(({ storedBytes }) => storedBytes);
  const [newest, middle, oldest] = [1, 2, 3].map(spoken);

  const archive = await reopen(2 * talkBytes);
  archive.put([oldest, middle]);
  expect(storedBytesIn(archive)).toEqual([talkBytes, talkBytes]);
  archive.put([newest]);
  expect(storedBytesIn(archive)).toEqual([talkBytes, talkBytes, 0]);
  expect(await archive.readAudio(oldest.entry.talk.id)).toEqual([]);
  expect(await archive.readAudio(middle.entry.talk.id)).toEqual(packets);

  await until(() => JSON.parse(storage.items.get(`talk/${oldest.entry.talk.id}`)).storedBytes === 0);
  expect(storedBytesIn(await reopen(10 * talkBytes))).toEqual([talkBytes, talkBytes, 0]);
});
