import { type Clock, createAlarm, userIdSchema, userSchema } from "@pushtalk/protocol";
import pLimit from "p-limit";
import { z } from "zod";
import { createApi, isWorthRetrying } from "../connection/api";
import { backoffMs } from "../connection/backoff";
import type { Caller } from "../context";
import type { KeyValueStore } from "../ports";

const loginSchema = z.object({ serverUrl: z.string(), token: z.string(), user: userSchema });
const pendingLogoutsSchema = z.array(loginSchema.omit({ user: true }).extend({ userId: userIdSchema.optional() }));

export type SavedLogin = z.infer<typeof loginSchema>;

const PENDING_LOGOUTS_KEY = "unended";
const LONGEST_PAUSE_MS = 5 * 60_000;

/** Stores the device's login, and the tokens of logouts that the server has yet to be told about. */
export function createLoginStore(
  secrets: KeyValueStore,
  clock: Clock,
  sendLeftovers: (serverUrl: string, caller: Caller) => Promise<void>,
) {
  const oneAtATime = pLimit(1);
  const retry = createAlarm(clock);
  let failures = 0;

  const read = async <Schema extends z.ZodType>(key: string, schema: Schema) =>
    schema.safeParse(JSON.parse((await secrets.get(key)) ?? "null")).data;

  const changePendingLogouts = (
    change: (logins: z.infer<typeof pendingLogoutsSchema>) => z.infer<typeof pendingLogoutsSchema>,
  ) =>
    oneAtATime(async () => {
      const logins = change((await read(PENDING_LOGOUTS_KEY, pendingLogoutsSchema)) ?? []);
      await (logins.length > 0
        ? secrets.set(PENDING_LOGOUTS_KEY, JSON.stringify(logins))
        : secrets.remove(PENDING_LOGOUTS_KEY));
    });

  async function logOut({ serverUrl, token, userId }: z.infer<typeof pendingLogoutsSchema>[number]) {
    const api = createApi(serverUrl, clock, { token, onRevoked() {} });
    // If the same user has logged in again, their open account sends the queued actions instead.
    if (userId && (await read("login", loginSchema))?.user.id !== userId)
      await sendLeftovers(serverUrl, { api, userId });
    await api.auth.logout.$post();
  }

  async function sendPendingLogouts() {
    for (const ended of (await read(PENDING_LOGOUTS_KEY, pendingLogoutsSchema)) ?? []) {
      const { token } = ended;
      const failed = await logOut(ended).then(() => false, isWorthRetrying);
      if (failed) retry.set(backoffMs(failures++, LONGEST_PAUSE_MS), () => void sendPendingLogouts());
      else await changePendingLogouts((logins) => logins.filter((login) => login.token !== token));
    }
  }

  return {
    read: () => read("login", loginSchema),
    save: (login: SavedLogin) => secrets.set("login", JSON.stringify(login)),
    sendPendingLogouts,

    /** This works offline, because the server is told once it can be reached. */
    async end({ serverUrl, token, user }: SavedLogin) {
      await changePendingLogouts((logins) => [...logins, { serverUrl, token, userId: user.id }]);
      if ((await read("login", loginSchema))?.token === token) await secrets.remove("login");
    },
  };
}
