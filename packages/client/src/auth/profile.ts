import {
  ACCOUNT_LIMITS,
  parseOrRefuse,
  type ProfileChange,
  profileChangeSchema,
  Refusal,
  type User,
  userSchema,
} from "@pushtalk/protocol";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { bodyOf } from "../connection/api";
import { syncJob } from "../connection/sync-job";
import type { Caller, AccountContext } from "../context";

const savedSchema = z.object({ user: userSchema });

interface ProfileState {
  user: User;
  /** The verification mail may be asked for again at this time, on the clock's `elapsed` scale. */
  canResendAt: number;
}

export const sendProfileChange = ({ api }: Caller, json: ProfileChange) => api.me.$patch({ json });

export type Profile = Awaited<ReturnType<typeof openProfile>>;

/** Holds the user's own profile. A change shows at once, and reaches the server when it can. */
export async function openProfile(context: AccountContext, known: User, justRegistered: boolean) {
  const { api, actions, cache, connection, clock } = context;
  const saved = await cache.read("profile", savedSchema);
  const queue = actions.register("profile", (change) => sendProfileChange(context, change));
  const withUnsent = (user: User) => queue.list().reduce((all, { payload }) => ({ ...all, ...payload }), user);
  const store = createStore<ProfileState>(() => ({
    user: withUnsent(saved?.user ?? known),
    canResendAt: justRegistered ? clock.elapsed() + ACCOUNT_LIMITS.resendCooldownMs : -Infinity,
  }));
  /** Counts this device's own changes, so that an account fetched before one cannot undo it. */
  let ownChanges = 0;

  function show(user: User) {
    store.setState({ user: withUnsent(user) });
    cache.writeInBackground("profile", { user: store.getState().user });
  }

  async function reload(): Promise<User> {
    const changesBefore = ownChanges;
    const user = await bodyOf(api.me.$get());
    if (ownChanges !== changesBefore) return reload();
    show(user);
    return store.getState().user;
  }

  const refresh = syncJob(context, reload);
  connection.onCatchUp(() => void refresh());
  connection.on("me.changed", () => void refresh());
  queue.onChanged((_unsent, before) => {
    ownChanges++;
    show(store.getState().user);
    // Once a refused change is discarded, the server's value must show again.
    if (before.some(({ status }) => status === "failed")) void refresh();
  });

  return {
    store,

    /** Fetches the account again, or throws a `Refusal`. */
    reload,

    /** Settles once it is stored. Throws a `Refusal` with `fields` if a value breaks a rule, or a `StorageFullError`. */
    async change(change: ProfileChange) {
      const fields = Object.entries(parseOrRefuse(profileChangeSchema, change));
      await queue.add(...fields.map(([name, value]) => ({ [name]: value })));
    },

    resendWaitMs: () => store.getState().canResendAt - clock.elapsed(),

    async resendVerification() {
      try {
        await api.auth.verify.resend.$post();
        store.setState({ canResendAt: clock.elapsed() + ACCOUNT_LIMITS.resendCooldownMs });
      } catch (error) {
        const waitSec = error instanceof Refusal && error.detail.retryAfterSec;
        if (waitSec) store.setState({ canResendAt: clock.elapsed() + waitSec * 1000 });
        throw error;
      }
    },
  };
}
