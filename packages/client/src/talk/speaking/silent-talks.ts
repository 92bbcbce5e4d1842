import { type SessionId, sessionIdSchema } from "@pushtalk/protocol";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AccountContext } from "../../context";

const REMEMBERED_TALKS = 100;

/** Remembers the user's talks in which the microphone gave no sound, so that none of them is shown as heard. */
export async function openSilentTalks({ cache }: AccountContext) {
  const saved = await cache.read("silentTalks", z.array(sessionIdSchema));
  const store = createStore(() => ({ ids: saved ?? [] }));
  store.subscribe(({ ids }) => cache.writeInBackground("silentTalks", ids));
  return {
    store,
    add: (id: SessionId) => store.setState(({ ids }) => ({ ids: [id, ...ids].slice(0, REMEMBERED_TALKS) })),
  };
}
