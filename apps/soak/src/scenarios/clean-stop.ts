import type { Figure } from "@pushtalk/bench/figures";
import { startTwoNodes } from "@pushtalk/testing/nodes";
import { startServices } from "@pushtalk/testing/services";
import { assertWholeChat, keepWriting } from "../chat";
import { openCrew } from "../crew";
import { assertHeardLive, assertTalksDelivered, hearing, talkDuring } from "../talk";
import { stopwatch } from "../units";

/** A node is replaced mid-talk: those on the other get every packet live, and those who moved catch up. */
export async function stopOneNode({ rounds }: { rounds: number }): Promise<Figure[]> {
  await using cleanup = new AsyncDisposableStack();
  const { first, second } = cleanup.use(await startTwoNodes(cleanup.use(await startServices())));
  const pauses: number[] = [];

  while (pauses.length < rounds) {
    await using round = new AsyncDisposableStack();
    const crew = await openCrew(round, [first, first, second]);
    const [speaker, moved, stayed] = crew;
    const stopWriting = keepWriting(round, crew);
    const talk = await talkDuring(speaker, async () => {
      await hearing(moved, stayed);
      for (const { link } of crew) link.retarget(second.url);
      const seconds = stopwatch();
      await first.restart(() => hearing(moved, stayed).then(() => pauses.push(seconds())));
    });
    stopWriting();

    await assertHeardLive(stayed, talk);
    await assertTalksDelivered(crew);
    await assertWholeChat(crew);
  }
  return [{ measure: "clean stop: everyone hears again, slowest", value: Math.max(...pauses), unit: "s", target: 5 }];
}

export const run = () => stopOneNode({ rounds: 10 });
