import { createKeyedMutex } from "@pushtalk/protocol";
import { unavailable } from "../errors";
import type { SteadyClock } from "../time/steady-clock";
import { withTimeout } from "../timers";
import type { LiveStore } from "./live-store";
import type { Redis } from "./redis";

const PREFIX = "pushtalk:";
const PATIENCE_MS = 1_000;
const REMEMBERED_KEYS = 50_000;

/** Writes only if the value is still the expected one, and gives the value that it found. Empty means none. */
const SWAP = `
  local found = redis.call("GET", KEYS[1]) or ""
  if found == ARGV[1] then
    if ARGV[2] == "" then redis.call("DEL", KEYS[1]) else redis.call("SET", KEYS[1], ARGV[2], "PX", ARGV[3]) end
  end
  return found`;

/** The rules run here, not in Redis: a change is worked out on the last value seen, and again if that was stale. */
export function createRedisStore(redis: Redis, steady: SteadyClock, onLateAnswer: () => void): LiveStore {
  const withLock = createKeyedMutex<string>();
  const lastSeen = new Map<string, string>();

  // Each value carries its writer's steady time, so no node finds a time in it that is still to come.
  const serialize = (state: unknown) => (state === undefined ? "" : JSON.stringify({ writtenAt: steady.now(), state }));

  function parse<State>(text: string | null) {
    if (!text) return undefined;
    const { writtenAt, state } = JSON.parse(text) as { writtenAt: number; state: State };
    steady.catchUp(writtenAt);
    return state;
  }

  const ask = <Reply>(command: Promise<Reply>) =>
    withTimeout(PATIENCE_MS, command).catch(() => {
      // The change may have been made after all, with none of its effects.
      command.then(onLateAnswer, () => {});
      throw unavailable();
    });

  return {
    read: async (key) => parse(await ask(redis.get(PREFIX + key))),

    update: (key, lifeMs, change) =>
      withLock(key, async () => {
        if (lastSeen.size > REMEMBERED_KEYS) lastSeen.clear();
        for (let expected = lastSeen.get(key) ?? ""; ;) {
          const outcome = change(parse(expected));
          const next = serialize(outcome.state);
          const found = (await ask(
            redis.eval(SWAP, { keys: [PREFIX + key], arguments: [expected, next, String(lifeMs)] }),
          )) as string;
          if (found === expected) {
            lastSeen.set(key, next);
            return outcome;
          }
          expected = found;
        }
      }),
  };
}
