import type { EventInput, GroupId } from "@pushtalk/protocol";
import { type Device, openDevice } from "@pushtalk/testing/device";
import type { ServerUnderTest } from "@pushtalk/testing/mailbox";
import { formCrew, type Person } from "@pushtalk/testing/people";
import { startProxy } from "@pushtalk/testing/proxy";

export type Member = Awaited<ReturnType<typeof openMember>>;

/** Gives how many packets the device has tried to send of each of its talks, live or late. */
function countSpoken({ account: { connection } }: Device) {
  const spoken = new Map<string, number>();
  const note = (sessionId: string, count: number) => spoken.set(sessionId, Math.max(spoken.get(sessionId) ?? 0, count));
  const { send, request } = connection;
  connection.send = (event, payload) => {
    const frame = event === "ptt.frame" ? (payload as EventInput<"ptt.frame">) : undefined;
    if (frame) note(frame.sessionId, frame.seq + 1);
    return send(event, payload);
  };
  connection.request = (event, payload) => {
    const upload = event === "talk.upload" ? (payload as EventInput<"talk.upload">) : undefined;
    if (upload?.packetCount) note(upload.sessionId, upload.packetCount);
    return request(event, payload);
  };
  return spoken;
}

async function openMember(cleanup: AsyncDisposableStack, url: string, person: Person, groupId: GroupId) {
  const link = cleanup.adopt(await startProxy(url), ({ close }) => close());
  const device = cleanup.adopt(await openDevice(link.url, person), ({ close }) => close());
  /** Each packet that reached the device. `at` is when the server relayed it. */
  const heard: { sessionId: string; seq: number; at: number }[] = [];
  device.account.connection.on("ptt.frame", ({ sessionId, seq, at }) => void heard.push({ sessionId, seq, at }));
  const lateAudio = { lastAt: 0 };
  device.account.connection.on("talk.changed", ({ packets }) => packets && (lateAudio.lastAt = Date.now()));
  return Object.assign(device, {
    link,
    person,
    groupId,
    heard,
    lateAudio,
    spoken: countSpoken(device),
    written: [] as string[],
  });
}

/** A new group with a real client for each of these servers, on a link that stands for the load balancer. */
export async function openCrew<const Servers extends readonly [ServerUnderTest, ...ServerUnderTest[]]>(
  cleanup: AsyncDisposableStack,
  servers: Servers,
) {
  const names = servers.map((_, index) => `Driver ${index}`);
  const { group, people } = await formCrew(servers[0], names);
  const members = await Promise.all(
    people.map((person, index) => openMember(cleanup, (servers[index] ?? servers[0]).url, person, group.id)),
  );
  return members as { [Index in keyof Servers]: Member };
}

/** Repeats `step` in the background, until the returned function is called or the scenario ends. */
export function keepDoing(cleanup: AsyncDisposableStack, pauseMs: number, step: () => unknown) {
  const timer = setInterval(step, pauseMs);
  const stop = () => clearInterval(timer);
  cleanup.defer(stop);
  return stop;
}
