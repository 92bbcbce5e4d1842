import assert from "node:assert/strict";
import type { Figure } from "@pushtalk/bench/figures";
import { startTwoNodes } from "@pushtalk/testing/nodes";
import { startServices } from "@pushtalk/testing/services";
import { sleep } from "@pushtalk/testing/wait";
import { assertWholeChat, keepWriting, unsentOf } from "../chat";
import { openCrew } from "../crew";
import { assertHeardLive, assertTalksDelivered, talkDuring } from "../talk";
import { stopwatch } from "../units";

const TALK_MS = 1_500;

/** PostgreSQL is away: live talk goes on and is stored afterwards, and messages wait and then arrive once. */
export async function takePostgresAway({ awaySeconds }: { awaySeconds: number }): Promise<Figure[]> {
  await using cleanup = new AsyncDisposableStack();
  const services = cleanup.use(await startServices({ syncs: true }));
  const { first, second } = cleanup.use(await startTwoNodes(services));
  const crew = await openCrew(cleanup, [first, first, second]);
  const [speaker, ...listeners] = crew;
  const stopWriting = keepWriting(cleanup, crew);
  let talkCount = 0;
  await sleep(500);

  await services.postgres.restart(async () => {
    for (const seconds = stopwatch(); seconds() < awaySeconds;) {
      const talk = await talkDuring(speaker, () => sleep(TALK_MS));
      for (const listener of listeners) await assertHeardLive(listener, talk);
      talkCount++;
    }
    stopWriting();
    for (const member of crew)
      assert.deepEqual([...new Set(unsentOf(member).map(({ status }) => status))], ["sending"]);
  });
  const seconds = stopwatch();
  await assertWholeChat(crew);
  const catchUpSeconds = seconds();

  assert.equal(await assertTalksDelivered(crew), talkCount);
  return [
    { measure: `talks heard whole in ${awaySeconds} s without PostgreSQL`, value: talkCount, unit: "" },
    { measure: "PostgreSQL is back: waiting messages have arrived", value: catchUpSeconds, unit: "s" },
  ];
}

export const run = () => takePostgresAway({ awaySeconds: 30 });
