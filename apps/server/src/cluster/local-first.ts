import { Adapter, type ClusterAdapter, MessageType } from "socket.io-adapter";

/**
 * As it comes, the adapter serves this node's own sockets only once Redis has answered. An acknowledgement could
 * then overtake its event, and a hung Redis would hold both up. This keeps the order that a single node has.
 */
export function localFirst(adapter: ClusterAdapter) {
  adapter.broadcast = async (packet, options) => {
    Adapter.prototype.broadcast.call(adapter, packet, options);
    const { rooms, except = [], flags = {} } = options;
    if (flags.local) return;
    const opts = { rooms: [...rooms], except: [...except], flags };
    adapter["publish"]({ type: MessageType.BROADCAST, data: { packet, opts } });
  };
  return adapter;
}
