import { setDefaultTimeout, test } from "bun:test";
import { neverRead } from "./scenarios/deaf-readers";
import { endure } from "./scenarios/endurance";
import { fillDisk } from "./scenarios/full-disk";
import { killUnderLoad } from "./scenarios/kills";
import { startSecondServer } from "./scenarios/second-server";
import { reconnectTogether } from "./scenarios/stampede";

setDefaultTimeout(180_000);

// Each scenario asserts its own outcome.

test("after SIGKILLs under load, no acknowledged message is lost or doubled, and all talk is heard", () =>
  killUnderLoad({ kills: 3 }));

test.skipIf(process.platform !== "linux")("failing writes get a clear error and no false acknowledgement", () =>
  fillDisk({ mounted: false, fullMs: 1_000 }),
);

test("a second server on the same data folder refuses, and says why", () => startSecondServer({ tries: 1 }));

test("a crowd comes back by itself after a restart", () => reconnectTogether({ groupCount: 2, membersPerGroup: 50 }));

test("sockets and exports that never read cost bounded memory", () => neverRead({ readers: 60, writers: 6 }));

test("under steady talk, chat and fixes, every listener gets every packet", () =>
  endure({ groupCount: 2, membersPerGroup: 6, seconds: 2, packetsPerTalk: 5 }));
