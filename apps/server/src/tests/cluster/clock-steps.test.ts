import { expect, test } from "bun:test";
import { packFrames } from "@pushtalk/protocol";
import { registerPerson } from "@pushtalk/testing/people";
import { say } from "@pushtalk/testing/sockets";
import { until } from "@pushtalk/testing/wait";
import { twoNodesForFile } from "./two-nodes.fixture";

const nodes = twoNodesForFile();
const HOUR_MS = 3_600_000;
const payload = packFrames(Array.from({ length: 5 }, () => new Uint8Array(60).fill(7)));

const gapMs = () => Math.abs(nodes.west.context.steady.now() - nodes.east.context.steady.now());

test.each([HOUR_MS, -2 * HOUR_MS])(
  "a node that starts with its date %d ms off takes the others' time",
  async (errorMs) => {
    const startedAt = nodes.east.context.steady.now();
    await nodes.west.restart(async () => nodes.west.clock.stepDate(errorMs));
    expect(gapMs()).toBeLessThan(500);
    expect(nodes.east.context.steady.now() - startedAt).toBeLessThan(30_000);
  },
);

test("a node whose clock has fallen behind catches up, with no traffic", async () => {
  nodes.east.clock.advance(20_000);
  await until(() => gapMs() < 500);
});

test.each([-HOUR_MS, -30_000, 30_000, 3 * HOUR_MS])(
  "with one node's date stepped by %d ms, all goes on",
  async (stepMs) => {
    const { group, ani, budi, citra } = await nodes.splitCrew();
    const dewi = await registerPerson(nodes.east, "Dewi", { verified: false });
    const resendOn = async (node) => (await nodes.on(node, dewi)).call("POST", "/auth/verify/resend");
    await until(async () => (await resendOn(nodes.east)).status === 429);
    const [first, second] = [crypto.randomUUID(), crypto.randomUUID()];
    await ani.ask("ptt.start", { sessionId: first });
    await ani.ask("ptt.frame", { sessionId: first, seq: 0, payload });

    nodes.west.clock.stepDate(stepMs);
    expect((await budi.ask("ptt.start", { sessionId: second })).error?.code).toBe("busy");
    const moved = await nodes.on(nodes.west, ani, group.id);
    await moved.ask("ptt.frame", { sessionId: first, seq: 1, payload });
    const { at } = await citra.got("ptt.frame", ({ seq }) => seq === 1);
    expect(at - citra.all("ptt.frame")[0].at).toBeWithin(0, 4_000);
    expect((await resendOn(nodes.west)).body.error?.retryAfterSec).toBeWithin(45, 61);
    for (const device of [ani, moved]) await say(device, "Still here");
    expect((await budi.must("GET", "/groups")).groups).toMatchObject([{ onlineCount: 3 }]);

    await nodes.advanceClocks(0);
    await citra.got("talk.state", ({ ended }) => ended?.reason === "silence");
    expect(await budi.ask("ptt.start", { sessionId: second })).toMatchObject({ ok: true });
    await budi.ask("ptt.frame", { sessionId: second, seq: 0, payload });
    const path = `/groups/${group.id}/talks`;
    await ani.must("GET", `${path}/${second}/audio`);
    expect((await ani.must("GET", path)).talks.map(({ id }) => id)).toEqual([second, first]);
  },
);
