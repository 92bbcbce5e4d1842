import { setDefaultTimeout, test } from "bun:test";
import { stopOneNode } from "./scenarios/clean-stop";
import { killOneNode } from "./scenarios/node-death";
import { takePostgresAway } from "./scenarios/postgres-away";
import { restartRedis } from "./scenarios/redis-restart";

setDefaultTimeout(180_000);

// Each scenario asserts its own outcome.

test("when a node dies mid-talk, clients move over, the floor is usable and neither talk nor chat has a gap", () =>
  killOneNode({ rounds: 1 }));

test("when a node stops cleanly mid-talk, nothing is lost", () => stopOneNode({ rounds: 1 }));

test("when Redis restarts, two are never heard at once, and talk and chat come back", () =>
  restartRedis({ awayMs: [0, 1_000] }));

test("while PostgreSQL is away, talk goes on, and messages wait and then arrive once", () =>
  takePostgresAway({ awaySeconds: 2 }));
