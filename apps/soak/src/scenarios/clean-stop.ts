import assert from "node:assert/strict";
import type { Figure } from "@pushtalk/bench/figures";
import type { AudioPacket } from "@pushtalk/protocol";
import { startTwoNodes } from "@pushtalk/testing/nodes";
import { startServices } from "@pushtalk/testing/services";
import { assertWholeChat, keepWriting } from "../chat";
import { openCrew } from "../crew";
import { assertHeardWhole, hearing, talkDuring } from "../talk";
import { stopwatch } from "../units";

/** A node is replaced mid-talk: those on the other hear every packet, and those who moved can replay all of it. */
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

    await assertHeardWhole(stayed, talk);
    const path = `/groups/${moved.groupId}/talks/${talk.sessionId}/audio`;
    const { packets } = await moved.person.must<{ packets: AudioPacket[] }>("GET", path);
    assert.deepEqual(
      packets.map(({ seq }) => seq),
      talk.seqs,
    );
    await assertWholeChat(crew);
  }
  return [{ measure: "clean stop: everyone hears again, slowest", value: Math.max(...pauses), unit: "s", target: 5 }];
}

export const run = () => stopOneNode({ rounds: 10 });
