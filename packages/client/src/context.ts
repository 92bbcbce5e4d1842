import type { Clock, UserId } from "@pushtalk/protocol";
import type { StoreApi } from "zustand/vanilla";
import type { ActionQueue } from "./actions/queue";
import type { Api } from "./connection/api";
import type { Connection } from "./connection/connection";
import type { Duty } from "./duty";
import type { Ports } from "./ports";
import type { JsonStorage } from "./storage/json-storage";

export type AppStore = StoreApi<{ visible: boolean }>;

/** What each feature of a signed-in account stands on. */
export interface AccountContext {
  ports: Ports;
  userId: UserId;
  /** Its timers die with the account. */
  clock: Clock;
  api: Api;
  connection: Connection;
  cache: JsonStorage;
  userData: JsonStorage;
  actions: ActionQueue;
  app: AppStore;
  duty: Duty;
}

/** Enough to call the server as the user. */
export type Caller = Pick<AccountContext, "api" | "userId">;
