import type { Figure } from "@pushtalk/bench/figures";
import { startTwoNodes } from "@pushtalk/testing/nodes";
import { startServices } from "@pushtalk/testing/services";
import { assertWholeChat, keepWriting } from "../chat";
import { openCrew } from "../crew";
import { assertOneSpeakerAtATime, assertTalksDelivered, hearing, insistOnTalking } from "../talk";
import { stopwatch } from "../units";

/** One of two nodes dies mid-talk: its clients move over, the floor is usable, and neither talk nor chat has a gap. */
export async function killOneNode({ rounds }: { rounds: number }): Promise<Figure[]> {
  await using cleanup = new AsyncDisposableStack();
  const { first, second } = cleanup.use(await startTwoNodes(cleanup.use(await startServices())));

  async function secondsWithoutTalk(speakerMovesOver: boolean) {
    await using round = new AsyncDisposableStack();
    const crew = await openCrew(round, [first, first, second, second]);
    const [speaker, moved, stayed, waiting] = crew;
    const stopWriting = keepWriting(round, crew);
    const letGo = insistOnTalking(round, speaker);
    await hearing(moved, stayed);
    const letRivalGo = speakerMovesOver ? undefined : insistOnTalking(round, waiting);

    for (const { link } of speakerMovesOver ? crew : [moved]) link.retarget(second.url);
    const seconds = stopwatch();
    await first.kill();
    await hearing(moved, stayed);
    const silentSeconds = seconds();

    await Promise.all([letGo(), letRivalGo?.()]);
    speaker.link.retarget(second.url);
    speaker.client.networkChanged();
    stopWriting();
    await first.restart();
    await assertWholeChat(crew);
    await assertTalksDelivered(crew);
    assertOneSpeakerAtATime(crew);
    return silentSeconds;
  }

  const [resumed, takenOver]: [number[], number[]] = [[], []];
  while (resumed.length < rounds) {
    resumed.push(await secondsWithoutTalk(true));
    takenOver.push(await secondsWithoutTalk(false));
  }
  return [
    { measure: "node dies: the speaker is heard again, slowest", value: Math.max(...resumed), unit: "s", target: 5 },
    { measure: "speaker gone too: the next is heard, slowest", value: Math.max(...takenOver), unit: "s", target: 5 },
  ];
}

export const run = () => killOneNode({ rounds: 5 });
