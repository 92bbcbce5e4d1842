import { expect, test } from "bun:test";
import { formCrew } from "@pushtalk/testing/people";
import { connectedCrew, say } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";
import { appendMessage } from "../messages/counter";

const server = serverForFile();

test("a clientId that was used in another group is refused, and not answered with that group's message", async () => {
  const { ani } = await connectedCrew(server);
  const { group: other } = await formCrew(server, [], {}, ani);
  const { clientId } = await say(ani, "For the night shift");
  const reply = await ani.ask("msg.send", { clientId, body: "For the day shift", groupId: other.id });
  expect(reply).toMatchObject({ ok: false, error: { code: "invalid" } });
});

test("the repeat of a message that was stored but never sent out makes the group catch up, once", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  const resyncsAfterRepeating = async ({ id, clientId, body }) => {
    expect((await say(ani, body, { clientId })).id).toBe(id);
    await budi.drained();
    return budi.all("resync").length;
  };
  expect(await resyncsAfterRepeating(await say(ani, "Sent out"))).toBe(0);

  // As if a node had died just after the commit.
  const unannounced = await appendMessage(server.context.db, {
    groupId: group.id,
    senderId: ani.id,
    clientId: crypto.randomUUID(),
    kind: "text",
    body: "Only stored",
    createdAt: new Date(),
  });
  expect(await resyncsAfterRepeating(unannounced)).toBe(1);
  expect(await resyncsAfterRepeating(unannounced)).toBe(1);
});
