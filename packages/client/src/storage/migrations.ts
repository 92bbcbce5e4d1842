import { z } from "zod";
import type { JsonStorage } from "./json-storage";

interface AccountStorage {
  cache: JsonStorage;
  userData: JsonStorage;
}

export const VERSION_NAME = "version";

const fields = z.record(z.string(), z.unknown());

/**
 * Format 1 had five queues, and kept them among the caches. An action's id comes from what it holds, so that a second
 * run, after a crash or in another tab, adds nothing twice.
 */
async function gatherUserData({ cache, userData }: AccountStorage) {
  let position = 0;
  const queue = (id: string, kind: string, payload: unknown, envelope?: object) =>
    userData.write(`actions/${id}`, {
      position: position++,
      queuedAt: 0,
      status: "sending",
      refusal: null,
      ...envelope,
      id,
      kind,
      payload,
    });

  for (const name of await cache.names("outbox/")) {
    const { draft, ...envelope } = (await cache.read(name, fields)) ?? {};
    if (draft) await queue(name.replace("outbox/", "message-"), "message", draft, envelope);
    await cache.remove(name);
  }

  for (const [groupId, switches] of Object.entries((await cache.read("switches", z.record(z.string(), fields))) ?? {}))
    for (const [name, on] of Object.entries(switches))
      await queue(`switch-${groupId}-${name}`, "switch", { groupId, name, on });
  await cache.remove("switches");

  for (const [index, fix] of ((await cache.read("fixes", z.array(fields))) ?? []).entries())
    await queue(`fix-${index}`, "fix", fix);
  await cache.remove("fixes");

  const { unsent: taps = [], ...inbox } =
    (await cache.read("inbox", z.looseObject({ unsent: z.array(z.looseObject({ id: z.string() })).optional() }))) ?? {};
  for (const tap of taps) await queue(`acknowledgement-${tap.id}`, "acknowledgement", tap);
  if (taps.length > 0) await cache.write("inbox", inbox);

  const { unsent: changes, ...profile } =
    (await cache.read("profile", z.looseObject({ unsent: fields.optional() }))) ?? {};
  for (const [name, value] of Object.entries(changes ?? {}))
    await queue(`profile-${name}`, "profile", { [name]: value });
  if (changes) await cache.write("profile", profile);

  for (const name of [...(await cache.names("draft/")), "duty", "talk"]) {
    const value = await cache.read(name, z.unknown());
    if (value !== undefined) await userData.write(name, value);
    await cache.remove(name);
  }
}

/** Each takes an account's storage to the format that it is numbered with. Never change one that has been released. */
const MIGRATIONS = [{ to: 2, run: gatherUserData }];

/** Format 1 stored no version. Nor has an account that is new to the device, on which migrations find nothing to do. */
export async function migrateStorage(storage: AccountStorage) {
  const version = (await storage.userData.read(VERSION_NAME, z.int())) ?? 1;
  for (const { to, run } of MIGRATIONS) {
    if (to <= version) continue;
    await run(storage);
    await storage.userData.write(VERSION_NAME, to);
  }
}
