import { expect, test } from "bun:test";
import { connectedCrew, say } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";

const server = serverForFile();

test("a message sent over HTTP reaches the group once, however it is repeated", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  const draft = { clientId: crypto.randomUUID(), body: " Gate 3 @budi " };
  const send = (more) => ani.call("POST", `/groups/${group.id}/messages`, { ...draft, ...more });
  const { message } = (await send()).body;
  expect(message).toMatchObject({ body: "Gate 3 @budi", senderName: "Ani", mentions: [budi.id], kind: "text" });

  expect([(await send()).body.message, await say(ani, draft.body, draft)]).toEqual([message, message]);
  expect((await send({ groupId: crypto.randomUUID() })).code).toBe("invalid");
  await budi.drained();
  expect(budi.all("msg")).toEqual([message]);
});
