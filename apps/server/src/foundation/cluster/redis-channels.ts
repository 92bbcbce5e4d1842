import { createKeyedMutex } from "@pushtalk/protocol";
import type { NodeChannels } from "./channels";
import { RECONNECT_PAUSE_MS, type Redis } from "./redis";

/** Messages go out on the live store's connection, so other nodes see a change of state and its event in order. */
export function createRedisChannels(commands: Redis, subscriber: Redis, url: string): NodeChannels {
  // Channels, unlike keys, are shared by all of a Redis server's databases.
  const prefix = `pushtalk${new URL(url).pathname}#`;
  const sender = crypto.randomUUID();
  const withLock = createKeyedMutex<string>();

  /** Changes to one channel's subscription keep their order, and wait out an outage. */
  const untilDone = (channel: string, command: () => Promise<void>) =>
    withLock(channel, async () => {
      while (subscriber.isOpen) {
        try {
          if (subscriber.isReady) return await command();
        } catch {
          // The connection logs its own outage.
        }
        await Bun.sleep(RECONNECT_PAUSE_MS);
      }
    });

  return {
    send: (channel, message) => commands.sPublish(prefix + channel, sender + JSON.stringify(message)).catch(() => 0),
    subscribe: (channel, listener) =>
      untilDone(channel, () =>
        subscriber.sSubscribe(prefix + channel, (text) => {
          if (!text.startsWith(sender)) listener(JSON.parse(text.slice(sender.length)) as never);
        }),
      ),
    unsubscribe: (channel) => untilDone(channel, () => subscriber.sUnsubscribe(prefix + channel)),
  };
}
