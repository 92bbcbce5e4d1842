import type { Message } from "@pushtalk/protocol";
import type { ServerUnderTest } from "./mailbox";
import { formCrew, type Person, type RawSocket } from "./people";

/** Creates a group with Ani as its admin, and connects each member on a bare socket. */
export async function connectedCrew(server: ServerUnderTest) {
  const { group, people } = await formCrew(server, ["Ani", "Budi", "Citra"]);
  const connected = async (person: Person) => ({ ...person, ...(await person.connect(group.id)) });
  const [ani, budi, citra] = await Promise.all([connected(people[0]), connected(people[1]), connected(people[2])]);
  return { group, ani, budi, citra };
}

/** Sends a message, and throws if it is refused. */
export async function say({ ask }: Pick<RawSocket, "ask">, body: string, more?: object): Promise<Message> {
  const reply = await ask("msg.send", { clientId: crypto.randomUUID(), body, kind: "text", ...more });
  if (!reply.ok) throw new Error(`The message was refused: ${JSON.stringify(reply.error)}`);
  return reply.message;
}
