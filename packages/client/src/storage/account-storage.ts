import type { UserId } from "@pushtalk/protocol";
import type { Ports } from "../ports";
import { createJsonStorage } from "./json-storage";

export type AccountStorage = ReturnType<typeof storageOfAccount>;

/** One account's part of the device. No other account, and no other server, can read it. */
export function storageOfAccount({ storage, audio, reportFailure }: Ports, serverUrl: string, userId: UserId) {
  const account = `${serverUrl}|${userId}|`;
  return {
    /** What the user did or chose. It cannot be fetched again, so it is migrated and never dropped. */
    userData: createJsonStorage(storage, `user|${account}`, reportFailure),
    /** Copies of what the server has. An item that cannot be read is fetched again. */
    cache: createJsonStorage(storage, `v1|${account}`, reportFailure),
    recordings: createJsonStorage(audio.recordings, `v1|${account}`, reportFailure),
  };
}
