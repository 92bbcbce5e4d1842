import { expect, test } from "bun:test";
import { connectPeers, definePeerCall } from "./peers";

/** Gives a function that joins one more node to the same channels. */
function sharedChannels() {
  const subscriptions = [];
  return (node) => ({
    async send(channel, message) {
      const reached = subscriptions.filter((subscription) => subscription.channel === channel);
      for (const other of reached) if (other.node !== node) other.listener(JSON.parse(JSON.stringify(message)));
      return reached.length;
    },
    subscribe: async (channel, listener) => void subscriptions.push({ node, channel, listener }),
    unsubscribe: async () => {},
  });
}

test("a node that is still starting adds nothing to the answers", async () => {
  const channelsOf = sharedChannels();
  const [asker, running] = await Promise.all(
    ["asker", "running", "starting"].map((node) => connectPeers(channelsOf(node))),
  );
  const double = definePeerCall<number, number>("double");
  running.answer(double, (value) => value * 2);
  expect(await asker.ask(double, 21)).toStrictEqual([42]);
});
