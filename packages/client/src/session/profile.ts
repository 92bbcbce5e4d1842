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
import { bodyOf, isWorthRetrying } from "../connection/api";
import { syncJob } from "../connection/sync-job";
import type { Core } from "../core";

const savedSchema = z.object({ user: userSchema, unsent: profileChangeSchema });

interface ProfileState {
  user: User;
  /** When, by the device's clock, the verification mail may be asked for again. */
  canResendAt: number;
}

export type Profile = Awaited<ReturnType<typeof openProfile>>;

/** The user's own account. A change shows at once, and reaches the server when it can. */
export async function openProfile(core: Core, known: User, justMailed: boolean) {
  const { api, shelf, connection, clock } = core;
  const saved = await shelf.read("profile", savedSchema);
  let unsent: ProfileChange = saved?.unsent ?? {};
  const store = createStore<ProfileState>(() => ({
    user: saved?.user ?? known,
    canResendAt: justMailed ? clock.now() + ACCOUNT_LIMITS.resendCooldownMs : 0,
  }));

  function show(user: User) {
    store.setState({ user: { ...user, ...unsent } });
    shelf.cache("profile", { user: store.getState().user, unsent });
  }

  async function exchange() {
    const sending = unsent;
    if (Object.keys(sending).length === 0) return show(await bodyOf(api.me.$get()));
    const forgetSent = () => {
      if (unsent === sending) unsent = {};
    };
    try {
      const user = await bodyOf(api.me.$patch({ json: sending }));
      forgetSent();
      show(user);
    } catch (error) {
      if (!isWorthRetrying(error)) forgetSent();
      throw error;
    }
  }

  const sync = syncJob(core, exchange);
  connection.onCatchUp(() => void sync());
  connection.on("me.changed", () => void sync());

  return {
    store,

    /** Fetches the account again, or throws a `Refusal`. */
    async reload() {
      show(await bodyOf(api.me.$get()));
      return store.getState().user;
    },

    /** Throws a `Refusal` with `fields` if a value breaks a rule. */
    change(change: ProfileChange) {
      unsent = { ...unsent, ...parseOrRefuse(profileChangeSchema, change) };
      show(store.getState().user);
      void sync();
    },

    async resendVerification() {
      try {
        await api.auth.verify.resend.$post();
        store.setState({ canResendAt: clock.now() + ACCOUNT_LIMITS.resendCooldownMs });
      } catch (error) {
        const waitSec = error instanceof Refusal && error.detail.retryAfterSec;
        if (waitSec) store.setState({ canResendAt: clock.now() + waitSec * 1000 });
        throw error;
      }
    },
  };
}
