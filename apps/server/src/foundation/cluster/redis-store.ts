import { createKeyedMutex } from "@pushtalk/protocol";
import { unavailable } from "../errors";
import type { SteadyClock } from "../time/steady-clock";
import { withTimeout } from "../timers";
import type { LiveStore } from "./live-store";
import type { Redis } from "./redis";

const PREFIX = "pushtalk:";
const TIMEOUT_MS = 1_000;
const REMEMBERED_KEYS = 50_000;

/**
 * This compare-and-swap writes only if the value is the expected one, and returns what it found. Empty means no value.
 */
const SWAP = `
  local found = redis.call("GET", KEYS[1]) or ""
  if found == ARGV[1] then
    if ARGV[2] == "" then redis.call("DEL", KEYS[1]) else redis.call("SET", KEYS[1], ARGV[2], "PX", ARGV[3]) end
  end
  return found`;

/** A change is computed in this process from the last value seen, and computed again if that value was stale. */
export function createRedisStore(redis: Redis, steady: SteadyClock, onLateAnswer: () => void): LiveStore {
  const withLock = createKeyedMutex<string>();
  const lastSeen = new Map<string, string>();

  // Each value carries its writer's steady time, so that a reader can catch up and never finds a time in the future.
  const serialize = (state: unknown) => (state === undefined ? "" : JSON.stringify({ writtenAt: steady.now(), state }));

  function parse<State>(text: string | null) {
    if (!text) return undefined;
    const { writtenAt, state } = JSON.parse(text) as { writtenAt: number; state: State };
    steady.catchUp(writtenAt);
    return state;
  }

  const ask = <Reply>(command: Promise<Reply>) =>
    withTimeout(TIMEOUT_MS, command).catch(() => {
      // Redis may still make the change, although its caller will not carry out the effects.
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
