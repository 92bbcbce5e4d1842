import { CHAT_LIMITS, createAlarm, type GroupId, type UserId } from "@pushtalk/protocol";
import { createStore } from "zustand/vanilla";
import type { AccountContext } from "../context";
import type { History } from "./history";

interface Typist {
  groupId: GroupId;
  userId: UserId;
  displayName: string;
  until: number;
}

/** Tracks who is writing in the active group. */
export function followTyping({ connection, clock }: AccountContext, history: History) {
  const store = createStore<{ typists: Typist[] }>(() => ({ typists: [] }));
  const expiry = createAlarm(clock);
  let lastSentAt = -Infinity;

  function show(all: Typist[]) {
    const typists = all.filter(({ until }) => until > clock.elapsed());
    store.setState({ typists });
    if (typists.length === 0) return;
    expiry.set(Math.min(...typists.map(({ until }) => until)) - clock.elapsed() + 1, () =>
      show(store.getState().typists),
    );
  }

  connection.on("msg.typing", (who) => {
    const { typists } = store.getState();
    const typist = { ...who, until: clock.elapsed() + CHAT_LIMITS.typingShownMs };
    const known = typists.some(({ userId }) => userId === who.userId);
    show(known ? typists.map((other) => (other.userId === who.userId ? typist : other)) : [...typists, typist]);
  });
  history.onChanged((_groupId, messages) => {
    const { typists } = store.getState();
    if (typists.length > 0) show(typists.filter(({ userId }) => !messages.some(({ senderId }) => senderId === userId)));
  });

  return {
    store,
    /** Call this on each keystroke. It limits how often the server is told. */
    noteTyping() {
      if (clock.elapsed() - lastSentAt < CHAT_LIMITS.typingShownMs * 0.6) return;
      lastSentAt = clock.elapsed();
      connection.send("msg.typing", {});
    },
  };
}
