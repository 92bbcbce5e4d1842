import type { Figure } from "@pushtalk/bench/figures";
import { startServerProcess } from "@pushtalk/testing/server-process";
import { sleep, until } from "@pushtalk/testing/wait";
import { acknowledgedCount, assertWholeChat, keepWriting } from "../chat";
import { openCrew } from "../crew";
import { assertTalksDelivered, insistOnTalking } from "../talk";
import { PATIENCE_MS, stopwatch } from "../units";

const MESSAGES_BETWEEN_KILLS = 40;

/** SIGKILL under load, on the embedded database: no acknowledged message is lost or doubled, and no word. */
export async function killUnderLoad({ kills }: { kills: number }): Promise<Figure[]> {
  await using cleanup = new AsyncDisposableStack();
  const server = cleanup.adopt(await startServerProcess(), ({ stop }) => stop());
  const crew = await openCrew(cleanup, [server, server, server, server]);
  const stopWriting = keepWriting(cleanup, crew, 5);
  const letGo = insistOnTalking(cleanup, crew[0]);
  const startSeconds: number[] = [];

  while (startSeconds.length < kills) {
    const goal = acknowledgedCount(crew) + MESSAGES_BETWEEN_KILLS;
    await until(() => acknowledgedCount(crew) >= goal, PATIENCE_MS);
    await sleep(Math.random() * 50);
    await server.kill();
    const seconds = stopwatch();
    await server.restart();
    startSeconds.push(seconds());
    for (const { client } of crew) client.networkChanged();
  }
  stopWriting();
  await letGo();

  return [
    { measure: "kills", value: startSeconds.length, unit: "" },
    { measure: "messages, each kept once", value: await assertWholeChat(crew), unit: "" },
    { measure: "talks, each heard whole by all", value: await assertTalksDelivered(crew), unit: "" },
    { measure: "slowest start after a kill", value: Math.max(...startSeconds), unit: "s" },
  ];
}

export const run = () => killUnderLoad({ kills: 50 });
