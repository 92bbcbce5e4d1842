import type { Clock, MessageId } from "@pushtalk/protocol";
import type { Exports } from "./chat/export";
import { type Peers } from "./cluster/peers";
import type { Database } from "./db/database";
import { type FixWriter } from "./location/fix-writer";
import type { Log } from "./log";
import type { MailQueue } from "./mail/queue";
import type { AccessKeeper } from "./realtime/access";
import type { LiveStore } from "./realtime/live-store";
import type { Presence } from "./realtime/presence";
import type { Io } from "./realtime/types";
import type { Settings } from "./settings";
import type { Floors } from "./talk/floors";
import type { Hearings } from "./talk/hearings";
import type { HeldAudio } from "./talk/held-audio";
import type { SteadyClock } from "./time/steady-clock";

/** What everything stands on. */
export interface Core {
  settings: Settings;
  db: Database;
  /** Its `now` is only for times that people see. Its timers die when the server stops. */
  clock: Clock;
  /** For any span or order that another node, or a later run, must agree with. */
  steady: SteadyClock;
  log: Log;
  io: Io;
  store: LiveStore;
  peers: Peers;
}

/** The core, and the parts that keep state while the server runs. */
export interface Context extends Core {
  access: AccessKeeper;
  presence: Presence;
  floors: Floors;
  heldAudio: HeldAudio;
  hearings: Hearings;
  fixWriter: FixWriter;
  exports: Exports;
  mail: MailQueue;
  /** The last messages that this node has sent out. */
  publishedHere: Set<MessageId>;
}
