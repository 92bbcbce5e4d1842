import { type AddressInfo, connect, createServer, type Socket } from "node:net";

type Direction = "up" | "down";

/** One TCP segment carries this much on a mobile network. */
const SEGMENT_BYTES = 1_300;

export type FaultyLink = Awaited<ReturnType<typeof startProxy>>;

/** Starts a TCP proxy on loopback that stands for one device's network, so that a test can make it slow or break it. */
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
      /** A null chunk is the end of the stream. As in TCP, chunks always arrive in order. */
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

    /** Connections stay open but nothing passes until `restore`, as in a road tunnel. */
    stall(...directions: Direction[]) {
      for (const direction of directions.length > 0 ? directions : (["up", "down"] as const)) held[direction] = true;
    },

    /** The open connections die and neither end is told, as in a change from Wi-Fi to mobile data. New ones work. */
    dropSilently() {
      for (const connection of connections) connection.dead = true;
    },

    /** Nothing connects until `restore`, as in airplane mode. */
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
