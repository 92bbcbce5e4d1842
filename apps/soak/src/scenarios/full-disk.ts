import assert from "node:assert/strict";
import type { Figure } from "@pushtalk/bench/figures";
import type { Acknowledgement } from "@pushtalk/protocol";
import { startServerProcess } from "@pushtalk/testing/server-process";
import { sleep, until } from "@pushtalk/testing/wait";
import { assertWholeChat, write } from "../chat";
import { openCrew } from "../crew";
import { openSmallDisk } from "../small-disk";
import { assertHeardLive, assertTalksDelivered, talkDuring } from "../talk";
import { PATIENCE_MS, stopwatch } from "../units";

/** Random, so that the database cannot compress it. */
const padding = () => ` ${crypto.getRandomValues(Buffer.alloc(480)).toString("hex")}`;

/** Writes fail: the answer is a clear error, nothing is falsely acknowledged, and the server recovers by itself. */
export async function fillDisk(size: { mounted: boolean; fullMs: number }): Promise<Figure[]> {
  await using cleanup = new AsyncDisposableStack();
  const disk = await openSmallDisk(cleanup, size);
  const server = cleanup.adopt(await startServerProcess({ dataDir: disk.dataDir }), ({ stop }) => stop());
  const crew = await openCrew(cleanup, [server, server]);
  const [ani, budi] = crew;
  const { ask, socket } = await ani.person.connect(ani.groupId);
  cleanup.defer(() => void socket.close());

  const makeRoom = await disk.fill(server.pid());
  // Some still fit into pages that the database already has.
  const refused = await until(async () => {
    const draft = { clientId: crypto.randomUUID(), body: padding().trim() };
    const reply: Acknowledgement<object> = await ask("msg.send", draft);
    ani.written.push(draft.body);
    return reply.ok ? undefined : { draft, ...reply.error };
  });
  assert.equal(refused.code, "unavailable");
  assert.match(refused.message, /cannot reach or write its storage/);

  for (let count = 0; count < 10; count++) await write(budi, padding());
  await assertHeardLive(budi, await talkDuring(ani, () => sleep(size.fullMs)));

  await makeRoom();
  const seconds = stopwatch();
  await until(() => sleep(200).then(async () => (await ask("msg.send", refused.draft)).ok), PATIENCE_MS);
  const recoverySeconds = seconds();
  await assertWholeChat(crew);
  await assertTalksDelivered(crew);
  // What was acknowledged must be on the disk, not only in the server's memory.
  await server.kill();
  await server.restart();
  await assertWholeChat(crew);
  await assertTalksDelivered(crew);
  return [{ measure: `${disk.kind}: writing again once there is room`, value: recoverySeconds, unit: "s" }];
}

/** Long enough for the database's maintenance to meet the full disk too. */
const fullMs = 40_000;

export const run = async () => [
  ...(await fillDisk({ mounted: true, fullMs })),
  ...(await fillDisk({ mounted: false, fullMs })),
];
