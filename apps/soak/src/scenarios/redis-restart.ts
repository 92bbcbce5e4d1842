import type { Figure } from "@pushtalk/bench/figures";
import { startTwoNodes } from "@pushtalk/testing/nodes";
import { startServices } from "@pushtalk/testing/services";
import { sleep } from "@pushtalk/testing/wait";
import { assertWholeChat, keepWriting } from "../chat";
import { openCrew } from "../crew";
import { assertOneSpeakerAtATime, assertTalksDelivered, hearing, insistOnTalking } from "../talk";
import { stopwatch } from "../units";

/** Redis restarts empty while two people on different nodes want the floor. One restart for each span away. */
export async function restartRedis({ awayMs }: { awayMs: number[] }): Promise<Figure[]> {
  await using cleanup = new AsyncDisposableStack();
  const services = cleanup.use(await startServices());
  const { first, second } = cleanup.use(await startTwoNodes(services));
  const crew = await openCrew(cleanup, [first, second, first, second]);
  const [ani, budi, ...listeners] = crew;
  const letGos = [ani, budi].map((rival) => insistOnTalking(cleanup, rival));
  await hearing(...listeners);
  const pauses: number[] = [];

  for (const spanMs of awayMs) {
    const stopWriting = keepWriting(cleanup, crew);
    await sleep(500);
    await services.redis.restart(() => sleep(spanMs));
    const seconds = stopwatch();
    await hearing(...listeners);
    pauses.push(seconds());
    stopWriting();
    await assertWholeChat(crew);
  }
  await Promise.all(letGos.map((letGo) => letGo()));
  await assertTalksDelivered(crew);
  return [
    { measure: "Redis restarts", value: pauses.length, unit: "" },
    { measure: "talks, never two at once", value: assertOneSpeakerAtATime(crew), unit: "" },
    { measure: "Redis is back: talk is heard, slowest", value: Math.max(...pauses), unit: "s", target: 5 },
  ];
}

export const run = () => restartRedis({ awayMs: [0, 0, 0, 0, 100, 300, 1_000, 2_000, 4_000, 10_000] });
