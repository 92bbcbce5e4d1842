import type { Clock, UserId } from "@pushtalk/protocol";
import type { StoreApi } from "zustand/vanilla";
import type { ActionQueue } from "./actions/queue";
import type { Api } from "./connection/api";
import type { Connection } from "./connection/connection";
import type { Duty } from "./duty";
import type { Ports } from "./ports";
import type { JsonStorage } from "./storage/json-storage";

export type AppStore = StoreApi<{ visible: boolean }>;

/** Every feature of a signed-in account is given these. */
export interface AccountContext {
  ports: Ports;
  userId: UserId;
  /** This clock's timers are cancelled when the account closes. */
  clock: Clock;
  api: Api;
  connection: Connection;
  cache: JsonStorage;
  userData: JsonStorage;
  actions: ActionQueue;
  app: AppStore;
  duty: Duty;
}

/** This is enough to call the server as the user, even after the account has closed. */
export type Caller = Pick<AccountContext, "api" | "userId">;
