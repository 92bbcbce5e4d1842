/** Carries JSON messages to the other nodes, in the order of sending. While Redis is away they are lost. */
export interface NodeChannels {
  /** Gives how many nodes subscribe to the channel, this one included. It never rejects. */
  send(channel: string, message: unknown): Promise<number>;
  /** A node does not get its own messages. */
  subscribe(channel: string, listener: (message: never) => void): Promise<void>;
  unsubscribe(channel: string): Promise<void>;
}
