import type { ErrorDetail, Group, GroupId, NewGroup, SignedIn } from "@pushtalk/protocol";
import { io } from "socket.io-client";
import { mailedLink, type ServerUnderTest } from "./mailbox";
import { until } from "./wait";

export const PASSWORD = "walkie talkie 42";

export async function call<Body = unknown>(url: string, method: string, path: string, json?: unknown, token?: string) {
  const response = await fetch(url + path, {
    method,
    headers: { "Content-Type": "application/json", ...(token && { Authorization: `Bearer ${token}` }) },
    body: json === undefined ? undefined : JSON.stringify(json),
  });
  const isJson = response.headers.get("Content-Type")?.includes("json");
  const body = (await (isJson ? response.json() : response.text())) as Body & { error?: ErrorDetail };
  return { status: response.status, body, code: body.error?.code };
}

function succeeded<Body>({ status, body }: { status: number; body: Body }) {
  if (status !== 200) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export type RawSocket = Awaited<ReturnType<typeof connectSocket>>;

/** Opens a bare socket that records every event. A refused handshake rejects with its error in `data`. */
export async function connectSocket(url: string, auth: object) {
  const socket = io(url, { transports: ["websocket"], reconnection: false, forceNew: true, auth });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject));
  const all = <Payload>(name: string) =>
    events.filter((event) => event.name === name).map(({ payload }) => payload as Payload);
  return {
    socket,
    events,
    all,
    ask: (event: string, payload?: unknown) => socket.emitWithAck(event, payload),
    /** Waits for such an event, which may have come already. */
    got: <Payload>(name: string, matches: (payload: Payload) => boolean = () => true) =>
      until(() => all<Payload>(name).find(matches)),
    /** Once this settles, all that the server had sent has arrived. */
    drained: () => socket.emitWithAck("time"),
  };
}

export type Person = ReturnType<typeof actAs>;

/** Acts as someone who calls the server directly, as another program would. */
export function actAs({ url }: Pick<ServerUnderTest, "url">, { token, user }: SignedIn) {
  return {
    ...user,
    token,
    call: <Body = unknown>(method: string, path: string, json?: unknown) => call<Body>(url, method, path, json, token),
    /** Works like `call`, but gives only the body, and throws on a refusal. */
    must: async <Body = unknown>(method: string, path: string, json?: unknown) =>
      succeeded(await call<Body>(url, method, path, json, token)),
    connect: (groupId?: GroupId) => connectSocket(url, { token, groupId }),
  };
}

export async function registerPerson(
  server: ServerUnderTest,
  displayName: string,
  { verified = true, email = `${crypto.randomUUID()}@example.com` } = {},
) {
  const signedIn = succeeded(
    await call<SignedIn>(server.url, "POST", "/auth/register", { displayName, email, password: PASSWORD }),
  );
  if (verified) await (await fetch(await mailedLink(server, email))).text();
  return actAs(server, signedIn);
}

/** Creates a group of new people. The first is its admin, unless a `founder` is given. */
export async function formCrew<const Names extends readonly string[]>(
  server: ServerUnderTest,
  names: Names,
  settings?: Partial<NewGroup>,
  founder?: Person,
) {
  const people = await Promise.all(names.map((name) => registerPerson(server, name)));
  const [admin, ...members] = founder ? [founder, ...people] : people;
  if (!admin) throw new Error("A group needs an admin");
  const group = await admin.must<Group>("POST", "/groups", {
    name: "Night Shift",
    gpsIntervalSec: 10,
    audioQuality: "standard",
    ...settings,
  });
  for (const member of members) await member.must("POST", "/groups/join", { code: group.code });
  return { group, people: people as { [Index in keyof Names]: Person } };
}
