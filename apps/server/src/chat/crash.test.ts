import { expect, onTestFinished, test } from "bun:test";
import { formCrew } from "@pushtalk/testing/people";
import { newPostgresDatabase } from "@pushtalk/testing/server";
import { startServerProcess } from "@pushtalk/testing/server-process";

const IN_FLIGHT = 15;

test("every acknowledged message is there once and in order after the server is killed", async () => {
  const server = await startServerProcess({ env: { DATABASE_URL: await newPostgresDatabase() } });
  onTestFinished(server.stop);
  const { group, people } = await formCrew(server, ["Ayu"]);
  const [ayu] = people;
  const history = async () => (await ayu.must("GET", `/groups/${group.id}/messages?limit=200`)).messages;
  const written = [];

  for (const killAfter of [1, 4, 9]) {
    const { socket } = await ayu.connect(group.id);
    const drafts = Array.from({ length: IN_FLIGHT }, (_, index) => ({
      clientId: crypto.randomUUID(),
      body: `Pallet ${written.length + index}`,
    }));
    written.push(...drafts.map(({ body }) => body));
    const replies = drafts.map((draft) => socket.emitWithAck("msg.send", draft).catch(() => undefined));
    await replies[killAfter - 1];
    await server.kill();
    const acknowledged = (await Promise.all(replies)).filter(Boolean).map(({ message }) => message);
    expect(acknowledged.length).toBeGreaterThanOrEqual(killAfter);

    await server.restart();
    const kept = await history();
    const first = written.length - IN_FLIGHT;
    expect(kept.slice(first, first + acknowledged.length)).toEqual(acknowledged);

    // A device sends again whatever it is unsure of.
    const again = await ayu.connect(group.id);
    for (const draft of drafts) expect(await again.ask("msg.send", draft)).toMatchObject({ ok: true });
    again.socket.close();
    expect((await history()).map(({ body }) => body)).toEqual(written);
  }
});
