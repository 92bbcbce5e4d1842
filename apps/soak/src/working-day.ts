import type { Seat } from "@pushtalk/bench/crowd";
import { type LightSocket, openLightSocket } from "@pushtalk/bench/light-socket";
import { PACKET_MS } from "@pushtalk/protocol";
import { call } from "@pushtalk/testing/people";
import { sleep } from "@pushtalk/testing/wait";

export const newTally = () => ({ talks: 0, messages: 0, fixes: 0, reconnects: 0, packetsOwed: 0, packetsHeard: 0 });

interface Day {
  url: string;
  /** The packets of one talk. */
  payloads: string[];
  isOver: () => boolean;
  tally: ReturnType<typeof newTally>;
}

/** One group at work. In each round someone talks, five write, all report a position, and one reconnects. */
export async function workAllDay({ url, payloads, isOver, tally }: Day, seats: Seat[]) {
  function hear(event: string) {
    if (event.startsWith('42["ptt.frame"')) tally.packetsHeard++;
  }
  const members = await Promise.all(
    seats.map(async (seat) => ({ seat, socket: await openLightSocket(url, seat, hear) })),
  );

  async function talk(speaker: LightSocket) {
    const sessionId = crypto.randomUUID();
    await speaker.ask("ptt.start", { sessionId });
    for (const [seq, payload] of payloads.entries()) {
      speaker.send("ptt.frame", { sessionId, seq, payload });
      await sleep(PACKET_MS);
    }
    await speaker.ask("ptt.stop", { sessionId });
    await Promise.all(members.map(({ socket }) => socket.ask("talk.heard", { sessionId })));
    tally.talks++;
    tally.packetsOwed += payloads.length * (members.length - 1);
  }

  async function chat() {
    for (const { socket } of members.slice(0, 5)) {
      const body = `Pallet ${tally.messages++} is loaded and waits at the north gate for the next driver`;
      await socket.ask("msg.send", { clientId: crypto.randomUUID(), body });
      await sleep((payloads.length * PACKET_MS) / 3);
    }
  }

  async function report(socket: LightSocket) {
    await socket.ask("fix", { lat: Math.random(), lng: Math.random(), recordedAt: new Date().toISOString() });
    tally.fixes++;
  }

  for (let member = members.shift(); member; member = members.shift()) {
    members.push(member);
    if (isOver()) break;
    await Promise.all([talk(member.socket), chat(), ...members.map(({ socket }) => report(socket))]);
    member.socket.close();
    member.socket = await openLightSocket(url, member.seat, hear);
    for (const path of ["/groups", `/groups/${member.seat.groupId}/messages`])
      await call(url, "GET", path, undefined, member.seat.token);
    tally.reconnects++;
  }
  for (const { socket } of members) socket.close();
}
