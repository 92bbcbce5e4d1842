import { expect, test } from "bun:test";
import { connectedCrew, say } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";

const server = serverForFile();
const pathOf = ({ groupId, id }) => `/groups/${groupId}/messages/${id}`;

test("an edit takes the next number, keeps its place, and shows in quotes and mentions", async () => {
  const { group, ani, budi, citra } = await connectedCrew(server);
  const original = await say(budi, "Gate 3, @ani");
  const reply = await say(ani, "On my way", { replyToId: original.id });
  expect([original.mentions, reply.replyTo.body]).toEqual([[ani.id], "Gate 3, @ani"]);

  const edited = await budi.must("PATCH", pathOf(original), { body: " Gate 4, @Citra " });
  expect(edited).toMatchObject({ seq: original.seq, rev: reply.rev + 1, body: "Gate 4, @Citra", mentions: [citra.id] });
  expect(await citra.got("msg", ({ editedAt }) => editedAt)).toEqual(edited);
  const { messages } = await citra.must("GET", `/groups/${group.id}/messages?since=${original.rev}`);
  expect(messages.map(({ replyTo, body }) => replyTo?.body ?? body)).toEqual(["Gate 4, @Citra", "Gate 4, @Citra"]);
});

test("only the sender edits; the sender or an admin deletes; and nothing of the text is left", async () => {
  const { group, ani, budi, citra } = await connectedCrew(server);
  const message = await say(budi, "hunter2 @Ani");
  await say(citra, "oops", { replyToId: message.id });
  const refusals = [
    ani.call("PATCH", pathOf(message), { body: "x" }),
    citra.call("DELETE", pathOf(message)),
    budi.call("PATCH", pathOf(message), { body: " " }),
  ];
  expect((await Promise.all(refusals)).map(({ code }) => code)).toEqual(["forbidden", "forbidden", "invalid"]);

  const deleted = await ani.must("DELETE", pathOf(message));
  expect(deleted).toMatchObject({ body: "", mentions: [], deletedAt: expect.any(String) });
  expect(await budi.must("DELETE", pathOf(message))).toEqual(deleted);
  expect((await budi.call("PATCH", pathOf(message), { body: "back" })).code).toBe("not_found");
  for (const path of [
    `/groups/${group.id}/messages`,
    `/groups/${group.id}/messages?q=hunter`,
    `/groups/${group.id}/export`,
  ]) {
    expect(JSON.stringify(await ani.must("GET", path))).not.toContain("hunter2");
  }
});

test("another group's message can be neither quoted nor changed", async () => {
  const [{ group, ani }, other] = await Promise.all([connectedCrew(server), connectedCrew(server)]);
  const { id } = await say(other.ani, "secret");
  expect((await ani.ask("msg.send", { clientId: crypto.randomUUID(), body: "x", replyToId: id })).error.code).toBe(
    "not_found",
  );
  expect((await ani.call("DELETE", pathOf({ groupId: group.id, id }))).code).toBe("not_found");
});

test("an outbox of 200 goes through at once, and a flood is told to wait", async () => {
  const { ani } = await connectedCrew(server);
  const replies = await Promise.all(
    Array.from({ length: 800 }, () => ani.ask("msg.send", { clientId: crypto.randomUUID(), body: "x" })),
  );
  expect(replies.findIndex(({ ok }) => !ok)).toBeGreaterThanOrEqual(600);
  expect(replies.find(({ ok }) => !ok).error).toMatchObject({ code: "rate_limited", retryAfterSec: 1 });
});
