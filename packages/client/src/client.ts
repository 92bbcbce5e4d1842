import {
  type Credentials,
  credentialsSchema,
  parseOrRefuse,
  type Registration,
  registrationSchema,
  type SignedIn,
  stoppableClock,
} from "@pushtalk/protocol";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { type Account, openAccount } from "./account";
import { isUsersOwn } from "./actions/kinds";
import { bodyOf, createApi } from "./connection/api";
import type { Ports } from "./ports";
import { type LoginEnd, sendAfterLogout } from "./auth/after-logout";
import { createLoginStore, type SavedLogin } from "./auth/saved-login";
import { storageOfAccount } from "./storage/account-storage";

export type AuthState =
  | { phase: "starting" }
  | { phase: "signedOut"; revoked: false }
  /** The server ended the login, so what the user had not sent is kept for their next one. */
  | { phase: "signedOut"; revoked: true; hasUnsent: boolean }
  | {
      phase: "signedIn";
      account: Account;
      serverUrl: string;
      logOut(): Promise<void>;
      deleteAccount(password: string): Promise<void>;
    };

export type Client = ReturnType<typeof createClient>;

/** Creates the whole app except its screens. Actions that need the server throw a `Refusal` when they fail. */
export function createClient(ports: Ports) {
  const auth = createStore<AuthState>(() => ({ phase: "starting" }));
  const app = createStore(() => ({ visible: true }));
  const clock = stoppableClock(ports.clock);
  const loginStore = createLoginStore(ports.secrets, clock, (serverUrl, caller) =>
    sendAfterLogout(ports, storageOfAccount(ports, serverUrl, caller.userId), caller),
  );
  const oneAtATime = pLimit(1);

  function currentAccount() {
    const current = auth.getState();
    return current.phase === "signedIn" ? current.account : undefined;
  }

  const retryLogouts = () =>
    void loginStore.sendPendingLogouts().catch((error: unknown) => ports.reportFailure("storage", error));

  async function enter(login: SavedLogin, justRegistered = false) {
    let deleting = false;
    const leave = (end: LoginEnd) =>
      oneAtATime(async () => {
        if (currentAccount() !== account) return;
        const hasUnsent = account.actions.store.getState().actions.some(isUsersOwn);
        auth.setState(
          end === "revoked" ? { phase: "signedOut", revoked: true, hasUnsent } : { phase: "signedOut", revoked: false },
          true,
        );
        await Promise.all([account.erase(end), loginStore.end(login)]);
        retryLogouts();
      });
    const account: Account = await openAccount({
      ports,
      app,
      login,
      justRegistered,
      onRevoked: () => void leave(deleting ? "deleted" : "revoked"),
    });

    async function deleteAccount(password: string) {
      const json = parseOrRefuse(credentialsSchema.pick({ password: true }), { password });
      // The server closes the socket before it answers, and that must not be taken for a revoked login.
      deleting = true;
      const api = createApi(login.serverUrl, clock, { token: login.token, onRevoked: () => void leave("revoked") });
      await api.me.$delete({ json }).finally(() => (deleting = false));
      await leave("deleted");
    }

    auth.setState(
      { phase: "signedIn", account, serverUrl: login.serverUrl, logOut: () => leave("logout"), deleteAccount },
      true,
    );
  }

  const signIn = (serverUrl: string, signedIn: SignedIn, justRegistered = false) =>
    oneAtATime(async () => {
      const login = { serverUrl, ...signedIn };
      await loginStore.save(login);
      currentAccount()?.close();
      await enter(login, justRegistered);
    });

  return {
    auth,

    /** Opens the saved login, if there is one. */
    start: () =>
      oneAtATime(async () => {
        retryLogouts();
        const login = await loginStore.read().catch((error: unknown) => ports.reportFailure("storage", error));
        if (login) await enter(login);
        else auth.setState({ phase: "signedOut", revoked: false }, true);
      }),

    async register(serverUrl: string, form: Registration) {
      const json = parseOrRefuse(registrationSchema, form);
      await signIn(serverUrl, await bodyOf(createApi(serverUrl, clock).auth.register.$post({ json })), true);
    },

    async logIn(serverUrl: string, form: Credentials) {
      const json = parseOrRefuse(credentialsSchema, form);
      await signIn(serverUrl, await bodyOf(createApi(serverUrl, clock).auth.login.$post({ json })));
    },

    async requestPasswordReset(serverUrl: string, email: string) {
      const json = parseOrRefuse(credentialsSchema.pick({ email: true }), { email });
      await createApi(serverUrl, clock).auth.password.forgot.$post({ json });
    },

    /** Tells the client whether the app is on screen. */
    setVisible(visible: boolean) {
      if (visible !== app.getState().visible) app.setState({ visible });
    },

    networkChanged() {
      currentAccount()?.connection.check();
      retryLogouts();
    },

    /** Stops all work, and keeps what is stored. */
    close() {
      currentAccount()?.close();
      clock.stop();
    },
  };
}
