import { setTimeout as sleep } from "node:timers/promises";
import { createClient } from "redis";
import type { Log } from "../log";
import { withTimeout } from "../timers";

export const RECONNECT_PAUSE_MS = 200;
const PING_PAUSE_MS = 1_000;
const PING_TIMEOUT_MS = 1_000;

function newClient(url: string, log: Log) {
  let everReady = false;
  let away = false;
  // Nothing is queued while Redis is away: old audio and old claims on the floor must not go out later.
  const client = createClient({
    url,
    disableOfflineQueue: true,
    socket: {
      reconnectStrategy: (_retries, cause) =>
        everReady ? RECONNECT_PAUSE_MS : new Error(`Redis cannot be reached: ${cause.message}`),
    },
  });
  client.on("ready", () => {
    everReady = true;
    away = false;
  });
  client.on("error", (error: unknown) => {
    if (everReady && !away) log.warn({ error }, "redis unavailable");
    away = true;
  });
  return client;
}

export type Redis = ReturnType<typeof newClient>;

/** A link can die with neither end told, and TCP would take a quarter of an hour to notice. */
async function replaceWhenSilent(client: Redis, log: Log) {
  for (; client.isOpen; await sleep(PING_PAUSE_MS, undefined, { ref: false })) {
    // An error reply also proves that the link works.
    const answer = client.ping().catch(() => {});
    const wait = () => withTimeout(PING_TIMEOUT_MS, answer);
    // It waits twice, since a busy moment in this process can use up one wait.
    await wait()
      .catch(wait)
      .catch(() => {
        log.warn("redis is silent");
        client.destroy();
        client.connect().catch(() => {});
      });
  }
}

export async function connectRedis(url: string, log: Log) {
  const [commands, subscriber] = [newClient(url, log), newClient(url, log)];
  await commands.connect();
  await subscriber.connect();
  for (const client of [commands, subscriber]) void replaceWhenSilent(client, log);
  return {
    commands,
    subscriber,
    url,

    onReturn(listener: () => void) {
      for (const client of [commands, subscriber])
        client.on("ready", () => commands.isReady && subscriber.isReady && listener());
    },

    close() {
      for (const client of [commands, subscriber]) client.destroy();
    },
  };
}
