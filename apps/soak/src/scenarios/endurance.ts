import assert from "node:assert/strict";
import { statSync } from "node:fs";
import { join } from "node:path";
import { speechPackets } from "@pushtalk/bench/audio/packets";
import { type CrowdSize, startCrowdedServer } from "@pushtalk/bench/crowd";
import { type Figure, median } from "@pushtalk/bench/figures";
import { packFrames } from "@pushtalk/protocol";
import { sleep } from "@pushtalk/testing/wait";
import { MB, stopwatch } from "../units";
import { newTally, workAllDay } from "../working-day";

const SPANS = 6;
const SAMPLES_PER_SPAN = 20;

function bytesIn(folder: string) {
  const paths = [...new Bun.Glob("**").scanSync({ cwd: folder, absolute: true })];
  return paths.reduce((total, path) => total + (statSync(path, { throwIfNoEntry: false })?.size ?? 0), 0);
}

/** Talk, chat and fixes without a break, on the embedded database. */
export async function endure(size: CrowdSize & { seconds: number; packetsPerTalk: number }): Promise<Figure[]> {
  const { server, crowd } = await startCrowdedServer(size);
  await using cleanup = new AsyncDisposableStack();
  cleanup.defer(server.stop);
  const payloads = (await speechPackets(size.packetsPerTalk)).map((frames) => packFrames(frames));
  const tally = newTally();
  const seconds = stopwatch();
  const spans: { memoryMb: number; logBytes: number; dataBytes: number; rows: number }[] = [];

  async function watch() {
    while (spans.length < SPANS) {
      const memory: number[] = [];
      while (memory.length < SAMPLES_PER_SPAN) {
        await sleep((size.seconds * 1000) / SPANS / SAMPLES_PER_SPAN);
        memory.push((await server.usage()).memoryBytes / MB);
      }
      const logBytes = bytesIn(join(server.dataDir, "db/pg_wal"));
      const dataBytes = bytesIn(server.dataDir) - logBytes;
      spans.push({ memoryMb: median(memory), logBytes, dataBytes, rows: tally.messages + tally.talks });
    }
  }
  const day = { url: server.url, payloads, tally, isOver: () => spans.length === SPANS };
  await Promise.all([watch(), ...crowd.map((seats) => workAllDay(day, seats))]);
  assert.ok(tally.talks > 0);
  assert.equal(tally.packetsHeard, tally.packetsOwed);

  // The spool fills up during the first two spans of the long form.
  const [settled, last] = [spans[2], spans.at(-1)];
  assert.ok(settled && last);
  const bytesPerRow = (last.dataBytes - settled.dataBytes) / (last.rows - settled.rows);
  return [
    { measure: "length", value: seconds() / 60, unit: "min" },
    ...(["talks", "messages", "fixes", "reconnects"] as const).map((measure) => ({
      measure,
      value: tally[measure],
      unit: "",
    })),
    ...spans.map(({ memoryMb }, index) => ({ measure: `memory, sixth ${index + 1}`, value: memoryMb, unit: "MB" })),
    {
      measure: "memory growth, third sixth to last",
      value: (last.memoryMb / settled.memoryMb - 1) * 100,
      unit: "%",
      target: 5,
    },
    { measure: "disk growth per kept message or talk", value: bytesPerRow, unit: "B", target: 2_000 },
    {
      measure: "write-ahead log, at most",
      value: Math.max(...spans.map(({ logBytes }) => logBytes)) / MB,
      unit: "MB",
      target: 80,
    },
  ];
}

export const run = () => endure({ groupCount: 4, membersPerGroup: 25, seconds: 30 * 60, packetsPerTalk: 50 });
