import type { GroupId, RelayedPacket, SessionId, Talk, UserId } from "@pushtalk/protocol";
import { defineEvent } from "../foundation/events";
import type { EndedTalk, LiveTalk } from "./floor";

/** `session` is the talk that now has the floor. It is also published when listeners may have missed a change. */
export const floorChanged = defineEvent<{ groupId: GroupId; session: Talk | null; ended?: EndedTalk }>("floorChanged");
export const packetAccepted = defineEvent<{ groupId: GroupId; talk: LiveTalk; packet: RelayedPacket }>(
  "packetAccepted",
);
export const emergencyRaised = defineEvent<{ speakerId: UserId; talk: Talk }>("emergencyRaised");
export const talkHeard = defineEvent<{ speakerId: UserId; sessionId: SessionId; heardBy: UserId[] }>("talkHeard");
