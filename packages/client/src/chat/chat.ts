import type { Core } from "../core";
import type { Groups } from "../groups/groups";
import { openHistory } from "./history";
import { openOutbox } from "./outbox";
import { followReading } from "./reading";

export async function openChat(core: Core, groups: Groups) {
  const history = await openHistory(core, groups);
  const outbox = await openOutbox(core, groups, history);
  return { history, outbox, markRead: followReading(core, groups, history), close: history.save };
}
