import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { JsonStorage } from "./storage/json-storage";

export type Duty = Awaited<ReturnType<typeof openDuty>>;

/** Duty is the one switch for voice, presence, location and work in the background. */
export async function openDuty(userData: JsonStorage) {
  let chosen = await userData.read("duty", z.boolean());
  const store = createStore(() => ({ onDuty: chosen ?? false }));

  function set(onDuty: boolean) {
    chosen = onDuty;
    userData.writeInBackground("duty", onDuty);
    store.setState({ onDuty });
  }

  return {
    store,
    set,
    isOn: () => store.getState().onDuty,
    /** Goes on duty only if it has never been set, so that the user's own choice always holds. */
    startWithFirstGroup: () => chosen === undefined && set(true),
  };
}
