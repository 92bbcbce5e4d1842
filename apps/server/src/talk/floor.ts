import {
  type AudioQuality,
  FRAME_MS,
  PACKET_MS,
  type SessionId,
  TALK_LIMITS,
  type TalkEndReason,
  type TalkMode,
  type UserId,
} from "@pushtalk/protocol";

interface FloorRequest {
  sessionId: SessionId;
  loginId: string;
  speakerId: UserId;
  speakerName: string;
  mode: TalkMode;
  emergency: boolean;
  quality: AudioQuality;
  follows?: SessionId;
  /** The floor's times are steady ones. Adding this gives the wall time, by the clock as it was set at the start. */
  wallOffsetMs: number;
}

export interface LiveTalk extends FloorRequest {
  startedAt: number;
  lastAudioAt: number;
  nextSeq: number;
  durationMs: number;
  /** Packets just before this one never reached the floor, as happens while its store is away. */
  repairSeq?: number;
}

export interface EndedTalk extends LiveTalk {
  endedAt: number;
  reason: TalkEndReason;
}

/** One group's floor. */
export interface Floor {
  talk: LiveTalk | null;
  /** The newest first, to answer a speaker who comes back too late. */
  ended: Pick<EndedTalk, "sessionId" | "loginId" | "reason" | "nextSeq" | "durationMs">[];
  emergencies: { sessionId: SessionId; speakerId: UserId; at: number }[];
}

export type TalkFilter = Partial<Pick<LiveTalk, "sessionId" | "speakerId" | "loginId" | "mode">>;

export type FloorEvent =
  | ({ type: "start"; fromSeq: number; isStale?: boolean } & FloorRequest)
  /** Counts an emergency that comes as late audio, which takes no floor. */
  | { type: "lateEmergency"; sessionId: SessionId; speakerId: UserId }
  | { type: "audio"; sessionId: SessionId; loginId: string; seq: number; frameCount: number }
  | { type: "stop"; sessionId: SessionId; loginId: string; byAdmin: boolean }
  /** Ends the talk if it has all of the given marks. */
  | { type: "evict"; reason: TalkEndReason; only: TalkFilter }
  | { type: "tick" };

type FloorAnswer =
  | { type: "done" }
  | { type: "granted"; nextSeq: number; repairSeq?: number }
  | { type: "busy"; holder: LiveTalk }
  | { type: "ended"; reason: TalkEndReason; nextSeq: number }
  | { type: "wait"; waitMs: number }
  | { type: "late" }
  | { type: "not_yours" };

export type FloorEffect =
  | { type: "started"; talk: LiveTalk }
  | { type: "relay"; talk: LiveTalk }
  | { type: "ended"; talk: EndedTalk };

interface FloorStep {
  state: Floor;
  effects: FloorEffect[];
  answer: FloorAnswer;
}

export const FREE_FLOOR: Floor = { talk: null, ended: [], emergencies: [] };

const REMEMBERED_ENDINGS = 20;

/** When the talk ends by itself unless more audio comes, and why. */
export function deadlineOf({ mode, startedAt, lastAudioAt }: LiveTalk): { at: number; reason: TalkEndReason } {
  const silentAt = lastAudioAt + TALK_LIMITS[mode].silenceMs;
  const overAt = startedAt + TALK_LIMITS[mode].durationMs + TALK_LIMITS.overrunMs;
  return silentAt < overAt ? { at: silentAt, reason: "silence" } : { at: overAt, reason: "time_limit" };
}

function end(step: FloorStep, reason: TalkEndReason, now: number): FloorStep {
  const { talk, ended } = step.state;
  if (!talk) return step;
  const { sessionId, loginId, nextSeq, durationMs } = talk;
  const ending = { sessionId, loginId, nextSeq, durationMs, reason };
  return {
    ...step,
    state: { ...step.state, talk: null, ended: [ending, ...ended].slice(0, REMEMBERED_ENDINGS) },
    effects: [...step.effects, { type: "ended", talk: { ...talk, reason, endedAt: now } }],
  };
}

/**
 * Whether the audio that a start is for was spoken too long ago to go out live. A talk that resumes gets as long as it
 * would have kept the floor.
 */
export function isStaleStart(steadyStartedAt: number, fromSeq: number, now: number) {
  const ageMs = now - steadyStartedAt - fromSeq * PACKET_MS;
  return ageMs > (fromSeq === 0 ? TALK_LIMITS.staleStartMs : TALK_LIMITS.ptt.silenceMs);
}

/** Answers `wait` if the speaker has had too many. */
function countEmergency(step: FloorStep, talk: Pick<LiveTalk, "sessionId" | "speakerId">, now: number): FloorStep {
  const { sessionId, speakerId } = talk;
  const recent = step.state.emergencies.filter(({ at }) => at + TALK_LIMITS.emergencyWindowMs > now);
  const own = recent.filter((emergency) => emergency.speakerId === speakerId);
  const blocking = own.at(-TALK_LIMITS.emergencies);
  if (blocking) return { ...step, answer: { type: "wait", waitMs: blocking.at + TALK_LIMITS.emergencyWindowMs - now } };
  return { ...step, state: { ...step.state, emergencies: [...recent, { sessionId, speakerId, at: now }] } };
}

function start(step: FloorStep, event: Extract<FloorEvent, { type: "start" }>, now: number): FloorStep {
  const { type: _, fromSeq, isStale, ...request } = event;
  const { talk: holder, ended } = step.state;
  const known =
    holder?.sessionId === request.sessionId ? holder : ended.find((past) => past.sessionId === request.sessionId);
  if (known) {
    if (known.loginId !== request.loginId) return { ...step, answer: { type: "not_yours" } };
    const { nextSeq } = known;
    if ("reason" in known) return { ...step, answer: { type: "ended", reason: known.reason, nextSeq } };
    return { ...step, answer: { type: "granted", nextSeq, repairSeq: known.repairSeq } };
  }

  // On a slow link a device's earlier talk may still hold the floor. The channel is not busy, so no word may be refused.
  const waitsForOwnTalk = request.follows && holder?.loginId === request.loginId && holder.mode === "ptt";
  if (isStale || (waitsForOwnTalk && !request.emergency)) return { ...step, answer: { type: "late" } };

  const takesOver = request.emergency && !holder?.emergency;
  if (holder && !takesOver) return { ...step, answer: { type: "busy", holder } };

  const counted = request.emergency ? countEmergency(step, request, now) : step;
  if (counted.answer.type === "wait") return counted;

  const freed = end(counted, "preempted", now);
  const durationMs = fromSeq * PACKET_MS;
  const talk = { ...request, startedAt: now - durationMs, lastAudioAt: now, nextSeq: fromSeq, durationMs };
  return {
    state: { ...freed.state, talk },
    effects: [...freed.effects, { type: "started", talk }],
    answer: { type: "granted", nextSeq: fromSeq },
  };
}

function hear(step: FloorStep, audio: Extract<FloorEvent, { type: "audio" }>, now: number): FloorStep {
  const holder = step.state.talk;
  if (holder?.sessionId !== audio.sessionId || holder.loginId !== audio.loginId) return step;
  const positionMs = audio.seq * PACKET_MS;
  const limitMs = TALK_LIMITS[holder.mode].durationMs;
  const tooEarly = positionMs > now - holder.startedAt + TALK_LIMITS.burstMs;
  if (audio.seq < holder.nextSeq || tooEarly) return step;
  if (positionMs >= limitMs) return end(step, "time_limit", now);

  const durationMs = holder.durationMs + audio.frameCount * FRAME_MS;
  const repairSeq = holder.mode === "ptt" && audio.seq > holder.nextSeq ? audio.seq : holder.repairSeq;
  const talk = { ...holder, nextSeq: audio.seq + 1, lastAudioAt: now, durationMs, repairSeq };
  const relayed: FloorStep = {
    ...step,
    state: { ...step.state, talk },
    effects: [...step.effects, { type: "relay", talk }],
  };
  return positionMs + PACKET_MS >= limitMs ? end(relayed, "time_limit", now) : relayed;
}

/** All the rules of who may talk. Every event first ends an overdue talk, so a lost timer leaves nothing stuck. */
export function stepFloor(floor: Floor, event: FloorEvent, now: number): FloorStep {
  let step: FloorStep = { state: floor, effects: [], answer: { type: "done" } };
  const deadline = floor.talk && deadlineOf(floor.talk);
  if (deadline && deadline.at <= now) step = end(step, deadline.reason, deadline.at);
  const { talk } = step.state;

  switch (event.type) {
    case "start":
      return start(step, event, now);
    case "lateEmergency": {
      const isCounted = step.state.emergencies.some(
        ({ sessionId, speakerId }) => sessionId === event.sessionId && speakerId === event.speakerId,
      );
      return isCounted ? step : countEmergency(step, event, now);
    }
    case "audio":
      return hear(step, event, now);
    case "stop":
      if (talk?.sessionId !== event.sessionId) return step;
      if (talk.loginId === event.loginId) return end(step, "released", now);
      return event.byAdmin ? end(step, "cut_off", now) : { ...step, answer: { type: "not_yours" } };
    case "evict": {
      const marks = Object.keys(event.only) as (keyof TalkFilter)[];
      return marks.every((mark) => talk?.[mark] === event.only[mark]) ? end(step, event.reason, now) : step;
    }
    case "tick":
      return step;
  }
}
