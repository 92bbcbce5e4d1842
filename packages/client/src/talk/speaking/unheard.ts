import { createAlarm, type SessionId } from "@pushtalk/protocol";
import { createStore } from "zustand/vanilla";
import type { AccountContext } from "../../context";
import type { Output } from "../sound/output";
import type { TalkLog } from "../log/talk-log";
import type { Transmitter } from "./transmitter";

/** Time for listeners to play the tail and say so. */
const REPORT_TIMEOUT_MS = 2_500;

/** Holds the id of the user's last talk while nobody has heard it, and sounds a warning when that becomes clear. */
export function watchForUnheard({ clock }: AccountContext, transmitter: Transmitter, log: TalkLog, output: Output) {
  const store = createStore<{ sessionId: SessionId | null }>(() => ({ sessionId: null }));
  const alarm = createAlarm(clock);

  const isUnheard = (id: SessionId | null) =>
    log.store.getState().entries.some(({ talk }) => talk.id === id && talk.heardBy.length === 0);

  async function judge(sessionId: SessionId) {
    const state = transmitter.store.getState();
    const heard = log.store.getState().entries.some(({ talk }) => talk.id === sessionId && talk.heardBy.length > 0);
    // Only the server's word counts: a report may have been missed.
    if (heard || !(await log.refresh()) || !isUnheard(sessionId) || transmitter.store.getState() !== state) return;
    store.setState({ sessionId });
    output.cue("unheard");
  }

  transmitter.store.subscribe((state) => {
    alarm.clear();
    if (store.getState().sessionId) store.setState({ sessionId: null });
    const notice = state.phase === "idle" ? state.notice : null;
    if (notice?.type === "sent" && notice.kind !== "broadcast")
      alarm.set(REPORT_TIMEOUT_MS, () => void judge(notice.sessionId));
    // Listeners may have all of a late talk still to play.
    if (notice?.type === "delivered")
      alarm.set(notice.spokenMs + REPORT_TIMEOUT_MS, () => void judge(notice.sessionId));
  });
  log.store.subscribe(() => {
    const { sessionId } = store.getState();
    if (sessionId && !isUnheard(sessionId)) store.setState({ sessionId: null });
  });

  return store;
}
