/** A talk that is waiting to be played, or is playing. */
export interface QueuedTalk {
  id: string;
  kind: "emergency" | "direct" | "announcement" | "group";
  groupId: string;
  spokenAt: number;
  /** The user asked for it. Otherwise it plays by itself. */
  requested: boolean;
  /** Some of it has been played, before it was interrupted or ran out of audio. */
  begun: boolean;
  /** Its next packet is on the device. Otherwise that packet is on its way. */
  ready: boolean;
  /** An earlier talk of the same speaker is still arriving, and should be heard first. */
  awaitsEarlier: boolean;
}

export interface PlayQueueState {
  talks: QueuedTalk[];
  /** The talk that was chosen last time, if it is still among them. */
  currentId: string | undefined;
  activeGroupId: string | undefined;
  /** The user is listening to a broadcast that is live. */
  broadcast: boolean;
  /** The user is speaking, or the device cannot play sound. */
  silenced: boolean;
  /** A replay that is left paused must not silence the calls that come in. */
  paused: "nothing" | "replays" | "everything";
  /** `catchingUp` lasts from a new connection until the device knows what it has missed. */
  link: "online" | "catchingUp" | "offline";
}

export type PlayChoice = QueuedTalk | "broadcast" | "nothing";

/** Lower plays first. */
function rankOf(talk: QueuedTalk, { currentId, activeGroupId }: PlayQueueState) {
  const isCurrent = talk.id === currentId;
  if (talk.kind === "emergency" && !talk.requested) return isCurrent ? 0 : 1;
  if (isCurrent) return 2;
  if (talk.begun) return 3;
  // A call that has just come in must not wait behind a long list of replays.
  if (talk.requested) return 8;
  if (talk.kind === "direct") return 4;
  if (talk.kind === "announcement") return 5;
  return talk.groupId === activeGroupId ? 6 : 7;
}

function mayPlay(talk: QueuedTalk, state: PlayQueueState) {
  if (talk.kind === "emergency" && !talk.requested) return talk.ready || state.link !== "offline";
  if (talk.requested) return state.paused === "nothing" && (talk.ready || state.link !== "offline");
  if (state.paused === "everything") return false;
  if (talk.begun) return true;
  return !talk.awaitsEarlier && state.link !== "catchingUp";
}

/**
 * Picks the one voice that has the speaker. A talk whose audio is still on its way keeps its turn, so that nothing is
 * heard out of order. Only offline, where that wait may be long, does it let a replay go first.
 */
export function chooseNext(state: PlayQueueState): PlayChoice {
  if (state.silenced) return "nothing";
  const inOrder = state.talks
    .filter((talk) => mayPlay(talk, state))
    .sort((a, b) => rankOf(a, state) - rankOf(b, state) || a.spokenAt - b.spokenAt);
  const [first] = inOrder;
  if (!first) return state.broadcast && state.paused !== "everything" ? "broadcast" : "nothing";
  return (state.link === "offline" && !first.ready && inOrder.find(({ requested }) => requested)) || first;
}
