import { exitWithReason } from "@pushtalk/server";
import { formCrew, PASSWORD, registerPerson } from "@pushtalk/testing/people";
import { startTestServer } from "@pushtalk/testing/server";
import { sleep } from "@pushtalk/testing/wait";
import { simulateMember } from "./simulated-member";

const EMAIL = "dispatcher@example.com";
const CALL_SIGNS = ["Truck 7", "Van 2", "Motor 4", "Pickup 9"];
const LINES = [
  "Loaded at the depot, heading out now.",
  "Macet di Jalan Thamrin, kira-kira telat 10 menit.",
  "@Dispatcher which gate should I use?",
  "Paket sudah diterima pelanggan 👍",
  "Refuelling, back on the road in five.",
  "Siap, menuju titik jemput berikutnya.",
];
const TURN_PAUSE_MS = 9_000;

const server = await startTestServer({ durable: true, env: { PORT: process.env.PORT ?? "3000" } }).catch(
  exitWithReason,
);
const dispatcher = await registerPerson(server, "Dispatcher", { email: EMAIL });
const { group, people } = await formCrew(server, CALL_SIGNS, { name: "Jakarta Fleet", gpsIntervalSec: 5 }, dispatcher);
await dispatcher.must("PATCH", `/groups/${group.id}`, { allowEmergency: true });
const members = await Promise.all(people.map((person, route) => simulateMember(server.url, person, group.id, route)));

for (const signal of ["SIGINT", "SIGTERM"]) {
  process.once(signal, () => {
    for (const member of members) member.close();
    void server.stop().then(() => process.exit(0));
  });
}

console.log(`The demo is running at http://localhost:${new URL(server.url).port}

  Email:     ${EMAIL}
  Password:  ${PASSWORD}

Its ${members.length} other members are simulated. Ctrl-C stops it and deletes its data.`);

for (let turn = 0; ; turn++) {
  const member = members[turn % members.length];
  await (turn % 3 === 2 ? member?.speak() : member?.write(LINES[(turn - Math.floor(turn / 3)) % LINES.length] ?? ""));
  await sleep(turn < 2 ? 0 : TURN_PAUSE_MS);
}
