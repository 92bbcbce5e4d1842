import { afterEach, beforeEach, describe, expect, mock, spyOn, test } from "bun:test";
import { HEARTBEAT } from "@pushtalk/protocol";
import { seededRandom } from "@pushtalk/testing/seeded-random";
import { HANDSHAKE_MS, simulate } from "./simulated-network.fixture";

const HOUR_MS = 3_600_000;
const triesOf = ({ sockets, pings }) => sockets + pings - 1;

beforeEach(() => spyOn(Math, "random").mockImplementation(seededRandom(1)));
afterEach(() => mock.restore());

describe.each([
  ["a phone", false],
  ["a browser", true],
])("%s on duty", (_name, isBrowser) => {
  const outages = ["stalled", "cut", "blackHole"].flatMap((link) => [3, 8, 20, 45, 80].map((sec) => [link, sec]));
  test.each(outages)("is back soon after the link was %s for %d s", (link, seconds) => {
    for (let offsetMs = 0; offsetMs < 1_000; offsetMs += 130) {
      const { clock, connection, seen, setLink, timeToWorkingMs } = simulate({ isBrowser });
      setLink(link);
      connection.check();
      clock.advance(seconds * 1_000 + offsetMs);
      setLink("up");
      // The simulated server never answers `time`, so the round trip is taken to be twice what it is.
      const renewalMs = link === "blackHole" ? 2 * HANDSHAKE_MS : 0;
      const pingMs = HANDSHAKE_MS;
      expect(timeToWorkingMs()).toBeLessThanOrEqual(300 + renewalMs + pingMs + HANDSHAKE_MS);
      expect(seen.longestThrottleMs).toBeLessThan(200);
    }
  });

  test.each([1, 2, 5, 10])("keeps its socket, and stays online, through a stall of %d s", (seconds) => {
    const { clock, connection, seen, live, setLink } = simulate({ isBrowser });
    setLink("stalled");
    connection.check();
    clock.advance(seconds * 1_000);
    setLink("up");
    clock.advance(60_000);
    expect([seen.statuses, seen.opened, live.size]).toEqual([[], 1, 1]);
  });

  test("says that it is offline once a stall is longer than usual, and at once when connections are refused", () => {
    const stalled = simulate({ isBrowser });
    stalled.setLink("stalled");
    stalled.connection.check();
    stalled.clock.advance(11_500);
    const cut = simulate({ isBrowser });
    cut.setLink("cut");
    expect([stalled.seen.statuses, cut.seen.statuses]).toEqual([["offline"], ["offline"]]);
  });

  test("replaces a dead socket in a quiet channel within a heartbeat, without being offline", () => {
    const { seen, setLink, timeToWorkingMs } = simulate({ isBrowser });
    setLink("blackHole");
    setLink("up");
    expect(timeToWorkingMs()).toBeLessThan(HEARTBEAT.intervalMs + 2_000);
    expect(seen.statuses).toEqual(["connecting", "online"]);
  });

  test.each(["cut", "blackHole"])("tries sparingly through an hour that is %s, until the network changes", (link) => {
    const { clock, connection, seen, setLink, timeToWorkingMs } = simulate({ isBrowser });
    setLink(link);
    clock.advance(HOUR_MS / 12);
    const early = triesOf(seen);
    clock.advance(HOUR_MS);
    expect([early < 650, triesOf(seen) - early < 260]).toEqual([true, true]);
    // Chromium forgets failures after four minutes, and this many fit in them.
    seen.failedSockets = 8;
    setLink("up");
    connection.check();
    expect(timeToWorkingMs()).toBeLessThanOrEqual(2 * HANDSHAKE_MS);
  });

  test.each([
    ["has stopped", "down", "server"],
    ["has crashed behind a proxy", "down", "network"],
    ["answers that it is unavailable", "busy", "network"],
  ])("backs off from a server that %s", (_what, state, cause) => {
    const { clock, seen, setServer, timeToWorkingMs } = simulate({ isBrowser });
    setServer(state, cause);
    clock.advance(60_000);
    expect(triesOf(seen)).toBeLessThan(22);
    setServer("up");
    expect(timeToWorkingMs()).toBeLessThan(9_000);
  });

  test("keeps a stalled socket when the server turns a new one away", () => {
    const { clock, connection, seen, live, setServer } = simulate({ isBrowser });
    setServer("busy");
    const [wire] = live;
    wire.isLost = true;
    connection.check();
    clock.advance(5_000);
    wire.isLost = false;
    void connection.request("time", null);
    clock.advance(10_000);
    expect([triesOf(seen) > 0, seen.statuses, [...live]]).toEqual([true, [], [wire]]);
  });

  test.each(Array.from({ length: 40 }, (_, seed) => seed + 1))("never gives up or leaks on random walk %d", (seed) => {
    const random = seededRandom(seed);
    const pick = (choices) => choices[Math.floor(random() * choices.length)];
    const { clock, connection, live, setLink, setServer, timeToWorkingMs } = simulate({ isBrowser });
    const steps = [
      () => setLink(pick(["up", "up", "stalled", "cut", "blackHole"])),
      () => setServer(pick(["up", "up", "busy", "down"]), pick([undefined, "server", "network"])),
      () => connection.openFor(pick(["group", "other", undefined])),
      () => connection.check(),
      () => connection.retryQuickly()(),
      () => random() < 0.2 && connection.close(),
    ];
    for (let step = 0; step < 150; step++) {
      pick(steps)();
      clock.advance(pick([0, 50, 300, 1_500, 12_000, 40_000]));
      const { status } = connection.store.getState();
      expect([...live].filter(({ isOpen }) => isOpen)).toHaveLength(status === "online" ? 1 : 0);
      expect(live.size).toBeLessThanOrEqual(status === "closed" ? 0 : 3);
    }
    setLink("up");
    setServer("up");
    connection.openFor("group");
    expect(timeToWorkingMs()).toBeLessThan(30_000);
    connection.close();
    clock.advance(60_000);
    expect([live.size, clock.pendingTimers()]).toEqual([0, 0]);
  });
});

test("off duty it backs off, unless the user is speaking", () => {
  const triesInAMinute = (isSpeaking) => {
    const { clock, connection, seen, setLink } = simulate({ groupId: null });
    if (isSpeaking) connection.retryQuickly();
    setLink("cut");
    clock.advance(60_000);
    return triesOf(seen);
  };
  expect([triesInAMinute(false) < 20, triesInAMinute(true) > 200]).toEqual([true, true]);
});
