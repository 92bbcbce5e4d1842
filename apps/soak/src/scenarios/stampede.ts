import { type CrowdSize, type Seat, startCrowdedServer } from "@pushtalk/bench/crowd";
import type { Figure } from "@pushtalk/bench/figures";
import { createClient } from "@pushtalk/client";
import type { User } from "@pushtalk/protocol";
import { call } from "@pushtalk/testing/people";
import { createTestPorts } from "@pushtalk/testing/ports";
import { sleep, until } from "@pushtalk/testing/wait";
import { stopwatch } from "../units";

const PATIENCE_MS = 120_000;
const BODY = "Is everyone back?";

/** The real client, opened from a saved login. It never gets a codec, since thousands would fill the memory. */
async function openSeat(cleanup: AsyncDisposableStack, serverUrl: string, { token, groupId }: Seat) {
  const ports = createTestPorts();
  ports.audio.codec = { openEncoder: () => new Promise(() => {}), openDecoder: () => new Promise(() => {}) };
  const { body: user } = await call<User>(serverUrl, "GET", "/me", undefined, token);
  await ports.secrets.set("login", JSON.stringify({ serverUrl, token, user }));
  const client = cleanup.adopt(createClient(ports), ({ close }) => close());
  await client.start();
  const auth = client.auth.getState();
  if (auth.phase !== "signedIn") throw new Error("The saved login was not taken");
  const { connection, chat } = auth.account;
  return {
    connection,
    say: () => chat.outbox.send(groupId, { body: BODY }),
    timeline: () => chat.history.timelineOf(groupId),
  };
}

type Seated = Awaited<ReturnType<typeof openSeat>>;

const untilAll = (devices: Seated[], holds: (device: Seated) => boolean) =>
  until(() => sleep(50).then(() => devices.every(holds)), PATIENCE_MS);

/** The server restarts under a crowd, which comes back by its own backoff and then gets a message. */
export async function reconnectTogether(size: CrowdSize): Promise<Figure[]> {
  await using cleanup = new AsyncDisposableStack();
  const { server, crowd } = await startCrowdedServer(size);
  cleanup.defer(server.stop);
  const groups: Seated[][] = [];
  for (const seats of crowd) {
    const group = await Promise.all(seats.map((seat) => openSeat(cleanup, server.url, seat)));
    await untilAll(group, ({ connection, timeline }) => connection.isOnline() && timeline().cursor !== null);
    groups.push(group);
  }
  const everyone = groups.flat();

  await server.restart(() => untilAll(everyone, ({ connection }) => !connection.isOnline()));
  const seconds = stopwatch();
  const { cpuMs } = await server.usage();
  await untilAll(everyone, ({ connection }) => connection.isOnline());
  const backSeconds = seconds();
  for (const [admin] of groups) await admin?.say();
  await untilAll(everyone, ({ timeline }) => timeline().messages.at(-1)?.body === BODY);

  return [
    { measure: `${everyone.length} clients are back`, value: backSeconds, unit: "s", target: 10 },
    { measure: "and each has a new message", value: seconds(), unit: "s" },
    { measure: "server CPU until then", value: ((await server.usage()).cpuMs - cpuMs) / 1000, unit: "s" },
  ];
}

export const run = () => reconnectTogether({ groupCount: 40, membersPerGroup: 50 });
