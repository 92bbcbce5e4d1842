import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AccountContext } from "./context";
import type { Groups } from "./groups/groups";
import type { JsonStorage } from "./storage/json-storage";

export type Duty = Awaited<ReturnType<typeof openDuty>>;

/** The one switch for voice, presence, location and work in the background. */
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
    /** After that only the user changes it. */
    startWithFirstGroup: () => chosen === undefined && set(true),
  };
}

/**
 * Keeps the socket that is needed now. Off duty it has no group, so the user is offline to others and gets no voice,
 * and it is open only while the app is on screen, for chat, or while something waits to be sent.
 * Returns the function that stops following.
 */
export function connectAsNeeded({ connection, actions, app, duty }: AccountContext, groups: Groups) {
  function follow() {
    const { activeId } = groups.store.getState();
    if (activeId) duty.startWithFirstGroup();
    if (duty.isOn()) connection.openFor(activeId);
    else if (app.getState().visible || actions.hasWaiting()) connection.openFor(undefined);
    else connection.close();
  }

  connection.onOpen(() => app.getState().visible || connection.send("presence.watch", { on: false }));
  const subscriptions = [
    groups.store.subscribe(follow),
    duty.store.subscribe(follow),
    actions.store.subscribe(follow),
    app.subscribe(({ visible }) => {
      connection.send("presence.watch", { on: visible });
      if (visible) connection.check();
      follow();
    }),
  ];
  follow();
  return () => subscriptions.forEach((stop) => stop());
}
