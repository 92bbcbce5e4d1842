import assert from "node:assert/strict";
import type { Figure } from "@pushtalk/bench/figures";
import { startServerProcess } from "@pushtalk/testing/server-process";
import { assertWholeChat, keepWriting } from "../chat";
import { openCrew } from "../crew";
import { stopwatch } from "../units";

/** A second server on the same data folder refuses and says why, and the first is none the worse. */
export async function startSecondServer({ tries }: { tries: number }): Promise<Figure[]> {
  await using cleanup = new AsyncDisposableStack();
  const server = cleanup.adopt(await startServerProcess(), ({ stop }) => stop());
  const crew = await openCrew(cleanup, [server, server]);
  const stopWriting = keepWriting(cleanup, crew);
  const waits: number[] = [];

  while (waits.length < tries) {
    const seconds = stopwatch();
    await assert.rejects(
      startServerProcess({ dataDir: server.dataDir }).then(({ kill }) => kill()),
      /Another Push Talk server is using .* Stop it, or set another DATA_DIR/,
    );
    waits.push(seconds());
  }
  stopWriting();
  await assertWholeChat(crew);
  return [{ measure: "a second server has refused, slowest", value: Math.max(...waits), unit: "s" }];
}

export const run = () => startSecondServer({ tries: 10 });
