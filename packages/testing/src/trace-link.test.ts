import { expect, test } from "bun:test";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { createTraceQueue, startTraceLink } from "./trace-link";
import { sleep, until } from "./wait";

test("small packets share an opportunity, and a large one spans two", () => {
  const crossedAt = createTraceQueue([10, 20, 30, 40]);
  expect([700, 800, 1, 1_500, 1_499].map((bytes) => crossedAt(0, bytes))).toEqual([10, 10, 20, 30, 30]);
});

test("an opportunity that passed unused is not saved up", () => {
  const crossedAt = createTraceQueue([10, 20, 30, 40]);
  expect([crossedAt(0, 100), crossedAt(25, 1_500), crossedAt(25, 100)]).toEqual([10, 30, 40]);
});

test("the trace repeats after its last time", () => {
  const crossedAt = createTraceQueue([10, 100]);
  expect([crossedAt(50, 1_500), crossedAt(50, 1_500), crossedAt(1_020, 1)]).toEqual([100, 110, 1_100]);
});

async function startEcho(delayMs) {
  const received = [];
  const server = createServer((socket) => socket.on("data", (chunk) => received.push(chunk)).pipe(socket));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const link = await startTraceLink(`http://127.0.0.1:${server.address().port}`, delayMs);
  const open = () => connect(Number(new URL(link.url).port), "127.0.0.1");

  async function echoed(sent) {
    const chunks = [];
    open()
      .on("data", (chunk) => chunks.push(chunk))
      .write(sent);
    await until(() => Buffer.concat(chunks).length >= sent.length);
    return Buffer.concat(chunks);
  }
  return { link, open, echoed, received, [Symbol.dispose]: () => [link, server].forEach((one) => one.close()) };
}

// Only the least time is checked, since a busy machine can make anything slower.
test("a new connection pays its own round trip before its data's", async () => {
  using echo = await startEcho(100);
  const startedAt = performance.now();
  await echo.echoed(Buffer.from("hello"));
  expect(performance.now() - startedAt).toBeGreaterThan(390);
});

test.each(["up", "down"])("connections share the %s trace, and their bytes stay whole", async (direction) => {
  using echo = await startEcho(0);
  const startedAt = performance.now();
  echo.link.follow({ name: "narrow", up: [1], down: [1], [direction]: [30] });
  const sent = [0, 1].map(() => Buffer.from(crypto.getRandomValues(new Uint8Array(15_000))));
  expect(await Promise.all(sent.map(echo.echoed))).toEqual(sent);
  expect(performance.now() - startedAt).toBeGreaterThan(20 * 30);
});

test("a connection that is given up before it opens delivers nothing", async () => {
  using echo = await startEcho(300);
  echo.open().end("stale");
  await sleep(20);
  await echo.echoed(Buffer.from("fresh"));
  expect(Buffer.concat(echo.received).toString()).toBe("fresh");
});
