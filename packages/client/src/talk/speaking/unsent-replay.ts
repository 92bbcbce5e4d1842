import { SAMPLE_RATE, type SessionId, type Talk, toIsoTime } from "@pushtalk/protocol";
import type { AccountContext } from "../../context";
import type { Receiver } from "../listening/receiver";
import type { UnsentTalks } from "./unsent-talks";

const REPLAY_PREFIX = "unsent ";

/** An unsent talk plays under an id of its own, so that it is never mixed up with the part that the server has. */
const replayIdOf = (id: SessionId) => (REPLAY_PREFIX + id) as SessionId;

export const isUnsentReplay = (id: SessionId) => id.startsWith(REPLAY_PREFIX);

/** Lets the user hear a talk of theirs that is still on the device. */
export function createUnsentReplay({ connection, userId }: AccountContext, unsent: UnsentTalks, receiver: Receiver) {
  return {
    /** This is the id by which the receiver knows the replay. */
    replayIdOf,

    async replay(id: SessionId, speakerName: string) {
      const outgoing = unsent.find(id);
      if (!outgoing) return "gone";
      const { groupId, spokenAt, steadyStartedAt = connection.steadyTime.now() } = outgoing.header;
      const { spokenMs, packetCount } = outgoing.store.getState();
      const talk: Talk = {
        id: replayIdOf(id),
        groupId,
        speakerId: userId,
        speakerName,
        mode: "ptt",
        emergency: false,
        quality: "standard",
        codec: "opus",
        sampleRate: SAMPLE_RATE,
        startedAt: toIsoTime(spokenAt),
        steadyStartedAt,
        endedAt: toIsoTime(spokenAt + spokenMs),
        durationMs: spokenMs,
        packetCount,
        complete: true,
        spooled: false,
        listenerCount: 0,
        heardBy: [],
      };
      return receiver.replayUnlisted(talk, outgoing.packets());
    },
  };
}
