import { expect, test } from "bun:test";
import { createTestClock } from "@pushtalk/testing/clock";
import { createServerTime } from "./server-time";

const HOUR_MS = 3_600_000;

async function measured() {
  const server = createTestClock({ frozen: true });
  const device = createTestClock({ frozen: true, dateErrorMs: -5 * HOUR_MS });
  const time = createServerTime(device);
  const pass = (spanMs) => [server, device].forEach((clock) => clock.advance(spanMs));
  const measure = (upMs, downMs) =>
    time.measure(async () => {
      pass(upMs);
      const serverNow = server.now();
      pass(downMs);
      return { serverNow };
    });
  expect(time.latest()).toBeUndefined();
  await measure(30, 20);
  return { server, device, measure, errors: () => [time.now() - server.now(), time.latest() - server.now()] };
}

test.each([
  [17_000, 20],
  [30, 17_000],
])("a measurement that took %d ms up and %d ms down does not spoil a good one", async (upMs, downMs) => {
  const { measure, errors } = await measured();
  await measure(upMs, downMs);
  expect(errors()).toEqual([-20, 30]);
});

test("even a slow measurement shows that the server's clock has been set", async () => {
  const { server, measure, errors } = await measured();
  server.stepDate(-HOUR_MS);
  await measure(800, 700);
  expect(errors()).toEqual([-700, 800]);
});

test("the latest time holds through a sleep, and through a date that is set back", async () => {
  const sleeper = await measured();
  for (const clock of [sleeper.server, sleeper.device]) clock.stepDate(HOUR_MS);
  const setBack = await measured();
  setBack.device.stepDate(-HOUR_MS);
  expect([sleeper.errors()[1], setBack.errors()[1]]).toEqual([30, 30]);
});
