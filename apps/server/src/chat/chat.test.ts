import { expect, test } from "bun:test";
import { formCrew } from "@pushtalk/testing/people";
import { connectedCrew, say } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";
import { eq } from "drizzle-orm";
import { groups } from "../memberships/tables";

const server = serverForFile();
const bodiesOf = ({ messages }) => messages.map(({ body }) => body);

test("a message reaches every device of every member once, whichever group is active", async () => {
  const { ani, budi } = await connectedCrew(server);
  const budiElsewhere = await budi.connect();
  const draft = { clientId: crypto.randomUUID(), body: " Gate 3 is open ", kind: "text" };
  const [first, repeat] = await Promise.all([ani.ask("msg.send", draft), ani.ask("msg.send", draft)]);
  expect(first.message).toMatchObject({ body: "Gate 3 is open", senderName: "Ani", seq: 3, rev: 3 });
  expect(repeat).toEqual(first);
  for (const device of [ani, budi, budiElsewhere]) {
    await device.drained();
    expect(device.all("msg")).toEqual([first.message]);
  }
});

test("messages sent without waiting keep their order, and page back in fifties", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  const written = Array.from({ length: 120 }, (_, n) => `m${n}`);
  await Promise.all(written.map((body) => say(ani, body)));
  const page = (query) => budi.must("GET", `/groups/${group.id}/messages?${query}`);

  const newest = await page("");
  expect([bodiesOf(newest), newest.hasMore, newest.rev]).toEqual([written.slice(70), true, 122]);
  expect(bodiesOf(await page(`before=${newest.messages[0].seq}`))).toEqual(written.slice(20, 70));
  expect(await page("before=3")).toMatchObject({ hasMore: false, messages: [{ kind: "system" }, { kind: "system" }] });
  expect(bodiesOf(await page("since=119&limit=2"))).toEqual(["m117", "m118"]);
  expect(bodiesOf(await page("after=120"))).toEqual(["m118", "m119"]);
});

test.each(["😀".repeat(1000), "x".repeat(1000), "مرحبا ‮ שלום", "a\nb\r\n\tc", "<b>'; drop table messages; -- \\ %s"])(
  "text comes back unchanged (%#)",
  async (body) => {
    const { group, ani } = await connectedCrew(server);
    await say(ani, body);
    expect(bodiesOf(await ani.must("GET", `/groups/${group.id}/messages?limit=1`))).toEqual([body]);
  },
);

test("bad messages and bad cursors are refused, and take no number", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  for (const body of ["", " \n\t", "x".repeat(1001), "nul\0", "\udc00", 7, null]) {
    expect((await ani.ask("msg.send", { clientId: crypto.randomUUID(), body })).error.code).toBe("invalid");
  }
  expect(
    (await ani.ask("msg.send", { clientId: crypto.randomUUID(), body: "joined", kind: "system" })).error.code,
  ).toBe("invalid");
  expect(
    (await budi.ask("msg.send", { clientId: crypto.randomUUID(), body: "hi", kind: "announcement" })).error.code,
  ).toBe("forbidden");
  const groupId = (await formCrew(server, ["Dewi"])).group.id;
  expect((await ani.ask("msg.send", { clientId: crypto.randomUUID(), body: "hi", groupId })).error.code).toBe(
    "not_found",
  );
  for (const query of [
    "before=x",
    "before=-1",
    "before=",
    "since=1.5",
    "before=99999999999",
    "limit=0",
    "limit=201",
    "before=1&since=1",
  ]) {
    expect((await ani.call("GET", `/groups/${group.id}/messages?${query}`)).code).toBe("invalid");
  }
  expect((await say(ani, "fine")).seq).toBe(3);
});

test("unread counts others' messages up to 100, and reading on one device tells the rest", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  const budisTablet = await budi.connect();
  const summary = async () => (await budi.must("GET", "/groups")).groups[0];
  await Promise.all(Array.from({ length: 105 }, () => say(ani, "ping")));
  const { seq } = await say(budi, "pong");
  expect(await summary()).toMatchObject({ unreadCount: 100, lastMessage: { body: "pong" } });

  await budi.ask("msg.read", { seq: seq - 3 });
  await budi.ask("msg.read", { seq: 1 });
  expect(await budisTablet.got("msg.read")).toEqual({ groupId: group.id, readSeq: seq - 3 });
  expect((await summary()).unreadCount).toBe(2);
  await budi.ask("msg.read", { seq: 1_000_000 });
  await say(ani, "later");
  expect((await summary()).unreadCount).toBe(1);
});

test("a message that crosses with its group's deletion is refused as not found", async () => {
  const { group, budi } = await connectedCrew(server);
  // The moment after the commit, when the sockets have yet to lose their rights.
  await server.context.db.delete(groups).where(eq(groups.id, group.id));
  expect((await budi.ask("msg.send", { clientId: crypto.randomUUID(), body: "late" })).error.code).toBe("not_found");
});

test("typing needs no payload", async () => {
  const { ani, budi } = await connectedCrew(server);
  expect(await ani.ask("msg.typing")).toEqual({ ok: true });
  expect(await budi.got("msg.typing")).toMatchObject({ displayName: "Ani" });
});
