import {
  canBroadcast,
  canCutOff,
  canStartEmergency,
  type EventPayload,
  Refusal,
  type TalkMode,
  unpackFrames,
} from "@pushtalk/protocol";
import { groupOf, type SocketHandlers } from "../devices/socket-handlers";
import type { DeviceSocket } from "../devices/state";
import { adminsOnly, notFound } from "../foundation/errors";
import type { TalkContext } from "./start";

const notYours = () => new Refusal("forbidden", "That talk is someone else's.");

async function start(
  { floors, steady }: TalkContext,
  socket: DeviceSocket,
  mode: TalkMode,
  request: EventPayload<"ptt.start">,
) {
  const group = groupOf(socket, request.groupId);
  const { groupId, audioQuality: quality } = group;
  const { sessionId, emergency, fromSeq } = request;
  if (mode === "broadcast" && !canBroadcast(group)) throw adminsOnly();
  // A speaker repeats the start to confirm, and an emergency that is under way may finish.
  if (emergency && !canStartEmergency(group) && (await floors.current(groupId))?.sessionId !== sessionId) {
    throw new Refusal("forbidden", "This group has not switched on emergency talk.");
  }

  const { loginId, userId: speakerId, displayName: speakerName } = socket.data;
  const answer = await floors.apply(groupId, {
    type: "start",
    sessionId,
    fromSeq,
    loginId,
    speakerId,
    speakerName,
    mode,
    emergency,
    quality,
    wallOffsetMs: steady.wallOffsetMs(),
  });
  switch (answer.type) {
    case "granted":
      return { nextSeq: answer.nextSeq };
    case "busy": {
      const { holder } = answer;
      socket.emit("ptt.busy", { speakerId: holder.speakerId, speakerName: holder.speakerName, mode: holder.mode });
      throw new Refusal("busy", "Channel busy.");
    }
    case "ended":
      throw new Refusal("ended", "That talk is over.", { reason: answer.reason, nextSeq: answer.nextSeq });
    case "wait":
      throw Refusal.rateLimited(answer.waitMs);
    default:
      throw notYours();
  }
}

async function stop({ floors }: TalkContext, socket: DeviceSocket, request: EventPayload<"ptt.stop">) {
  const { groupId, role } = groupOf(socket, request.groupId);
  const { sessionId } = request;
  const answer = await floors.apply(groupId, {
    type: "stop",
    sessionId,
    loginId: socket.data.loginId,
    byAdmin: canCutOff({ role }),
  });
  if (answer.type === "not_yours") throw notYours();
}

export const talkSocketHandlers = (context: TalkContext) =>
  ({
    "ptt.start": (socket, request) => start(context, socket, "ptt", request),
    "broadcast.start": (socket, request) => start(context, socket, "broadcast", { ...request, emergency: false }),
    "ptt.stop": (socket, request) => stop(context, socket, request),
    "broadcast.stop": (socket, request) => stop(context, socket, request),

    async "ptt.frame"(socket, { sessionId, seq, payload, groupId }) {
      const frames = unpackFrames(payload);
      if (!frames) throw new Refusal("invalid", "The payload is oversized or badly framed.");
      const audio = { type: "audio", sessionId, loginId: socket.data.loginId, seq, frameCount: frames.length } as const;
      await context.floors.apply(groupOf(socket, groupId).groupId, audio, { seq, payload });
    },

    "broadcast.listen"(socket, { on }) {
      if (!socket.data.activeGroupId) throw notFound("group");
      context.devices.update(socket, { listensToBroadcast: on });
    },

    "talk.heard": (socket, { sessionId, groupId }) =>
      context.heardBy.report(groupOf(socket, groupId).groupId, sessionId, socket.data.userId),
  }) satisfies Partial<SocketHandlers>;
