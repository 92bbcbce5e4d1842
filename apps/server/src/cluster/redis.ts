import { setTimeout as sleep } from "node:timers/promises";
import { createTurns } from "@pushtalk/protocol";
import { createShardedAdapter } from "@socket.io/redis-adapter";
import { createClient } from "redis";
import type { Namespace } from "socket.io";
import type { Log } from "../log";
import { answeredWithin } from "../timers";
import { localFirst } from "./local-first";

const RECONNECT_PAUSE_MS = 200;
const PING_PAUSE_MS = 1_000;
const PING_PATIENCE_MS = 1_000;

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
    // A refusal is an answer too.
    const answer = client.ping().catch(() => {});
    const wait = () => answeredWithin(PING_PATIENCE_MS, answer);
    // Twice, since a busy moment in this process can use up one wait.
    await wait()
      .catch(wait)
      .catch(() => {
        log.warn("redis is silent");
        client.destroy();
        client.connect().catch(() => {});
      });
  }
}

/** The adapter fires off its subscriptions and forgets them. Here each channel's keep their order, and outlast an outage. */
function persistently(subscriber: Redis) {
  const inTurn = createTurns<string>();
  const untilDone = (channel: string, command: () => Promise<void>) =>
    inTurn(channel, async () => {
      while (
        subscriber.isOpen &&
        !(
          subscriber.isReady &&
          (await command().then(
            () => true,
            () => false,
          ))
        )
      )
        await Bun.sleep(RECONNECT_PAUSE_MS);
    });
  return {
    sSubscribe: (channel: string, listener: (message: Buffer, channel: Buffer) => void) =>
      untilDone(channel, () => subscriber.sSubscribe(channel, listener, true)),
    sUnsubscribe: (channel: string) => untilDone(channel, () => subscriber.sUnsubscribe(channel)),
  };
}

/** The store and the adapter share one connection, so other nodes see a change and its event in order. */
export async function connectRedis(url: string, log: Log) {
  const [commands, subscriber] = [newClient(url, log), newClient(url, log)];
  await commands.connect();
  await subscriber.connect();
  for (const client of [commands, subscriber]) void replaceWhenSilent(client, log);
  // Channels, unlike keys, are shared by all of a Redis server's databases.
  const channelPrefix = `pushtalk${new URL(url).pathname}`;
  // In dynamic mode a node subscribes only to the rooms that it has sockets in.
  const sharded = createShardedAdapter(commands, persistently(subscriber), {
    channelPrefix,
    subscriptionMode: "dynamic",
  });
  return {
    commands,
    // Socket.IO calls it with `new`, so it can be neither an arrow nor a method.
    adapter: function (namespace: Namespace) {
      return localFirst(sharded(namespace));
    },

    onReturn(listener: () => void) {
      for (const client of [commands, subscriber])
        client.on("ready", () => commands.isReady && subscriber.isReady && listener());
    },

    close() {
      for (const client of [commands, subscriber]) client.destroy();
    },
  };
}
