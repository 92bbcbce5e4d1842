import { type AddressInfo, connect, createServer, type Socket } from "node:net";

type Direction = "up" | "down";

/** What one TCP segment carries on a mobile network. */
const SEGMENT_BYTES = 1_300;

export type FaultyLink = Awaited<ReturnType<typeof startProxy>>;

/** A TCP proxy on loopback that makes a good link bad. It stands for one device's network. */
export async function startProxy(targetUrl: string, random: () => number = Math.random) {
  const connections = new Set<{ sockets: Socket[]; dead: boolean; pumps: (() => void)[] }>();
  const held = { up: false, down: false };
  const bytes = { up: 0, down: 0 };
  const counts = { connections: 0, segments: 0 };
  let target = new URL(targetUrl);
  let oneWay = { delayMs: 0, jitterMs: 0 };
  let refusing = false;

  const server = createServer({ noDelay: true }, (near) => {
    if (refusing) return void near.destroy();
    const far = connect({ host: "127.0.0.1", port: Number(target.port), noDelay: true });
    const connection = { sockets: [near, far], dead: false, pumps: [] as (() => void)[] };
    connections.add(connection);
    counts.connections++;

    function carry(from: Socket, to: Socket, direction: Direction) {
      /** A null chunk is the end of the stream. As in TCP, nothing overtakes. */
      const queue: { dueAt: number; chunk: Buffer | null }[] = [];
      let timer: ReturnType<typeof setTimeout> | undefined;
      function pump() {
        clearTimeout(timer);
        for (let next = queue[0]; next && !held[direction] && !connection.dead; next = queue[0]) {
          if (next.dueAt > performance.now()) return void (timer = setTimeout(pump, next.dueAt - performance.now()));
          queue.shift();
          bytes[direction] += next.chunk?.length ?? 0;
          counts.segments += Math.ceil((next.chunk?.length ?? 0) / SEGMENT_BYTES);
          if (next.chunk) to.write(next.chunk);
          else to.end();
        }
      }
      function enqueue(chunk: Buffer | null) {
        queue.push({ chunk, dueAt: performance.now() + oneWay.delayMs + (2 * random() - 1) * oneWay.jitterMs });
        pump();
      }
      connection.pumps.push(pump);
      from.on("data", enqueue).on("error", () => {});
      from.on("close", () => {
        enqueue(null);
        if (to.destroyed) connections.delete(connection);
      });
    }
    carry(near, far, "up");
    carry(far, near, "down");
  });
  await new Promise<void>((listening) => server.listen(0, "127.0.0.1", listening));

  function drop() {
    for (const { sockets } of connections) for (const socket of sockets) socket.destroy();
    connections.clear();
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    bytes,
    counts,
    /** Closes every connection. New ones work. */
    drop,
    setDelay: (delayMs: number, jitterMs = 0) => void (oneWay = { delayMs, jitterMs }),
    /** New connections go to another server. */
    retarget: (url: string) => void (target = new URL(url)),

    /** A tunnel: connections stay open, and nothing passes until `restore`. */
    stall(...directions: Direction[]) {
      for (const direction of directions.length > 0 ? directions : (["up", "down"] as const)) held[direction] = true;
    },

    /** Wi-Fi to mobile: the open connections die and neither end is told. New ones work. */
    strand() {
      for (const connection of connections) connection.dead = true;
    },

    /** Airplane mode, until `restore`. */
    cut() {
      refusing = true;
      drop();
    },

    restore() {
      refusing = held.up = held.down = false;
      for (const { pumps } of connections) for (const pump of pumps) pump();
    },

    close() {
      drop();
      server.close();
    },
  };
}
