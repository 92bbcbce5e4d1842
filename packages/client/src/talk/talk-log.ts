import { type AudioPacket, type GroupId, type SessionId, type Talk, TALK_LIMITS } from "@pushtalk/protocol";
import { bodyOf, isRefusal } from "../connection/api";
import { syncJob } from "../connection/sync-job";
import type { AccountContext } from "../context";
import type { Groups } from "../groups/groups";
import type { Archive } from "./archive";
import { hadJoinedBy, isHeldByServer, steadyStartOf, type TalkEntry, wasPlayed } from "./log-entry";
import type { Receiver } from "./receiver";
import type { Transmitter } from "./transmitter";

/** Most reconnects have missed little, so the first page is small. */
const PAGE_SIZES = [5, 50, 200, 200];

interface TalkUpdate {
  talk: Talk;
  playedMs?: number;
  packets?: readonly AudioPacket[];
}

const isEmpty = ({ talk }: TalkUpdate) => talk.endedAt !== null && talk.durationMs === 0;

type ReplayResult = "played" | "interrupted" | "gone" | "offline";

export type TalkLog = ReturnType<typeof createTalkLog>;

/** Fills the archive from what the device received and from the server's list, and reports what was heard. */
export function createTalkLog(
  context: AccountContext,
  groups: Groups,
  archive: Archive,
  receiver: Receiver,
  transmitter: Transmitter,
) {
  const { api, connection, userId } = context;
  /** Per group, the steady time when the newest talk began that the list is known to be whole up to. */
  const listedUpTo = new Map<GroupId, number>();

  function reportIfHeard(entry: TalkEntry) {
    const { id: sessionId, groupId, speakerId, heardBy } = entry.talk;
    if (speakerId === userId || heardBy.includes(userId) || !wasPlayed(entry)) return;
    connection.request("talk.heard", { sessionId, groupId }).then(
      () => noteHeardBy(sessionId, [userId]),
      () => {},
    );
  }

  function noteHeardBy(sessionId: SessionId, heardBy: Talk["heardBy"]) {
    const talk = archive.find(sessionId)?.talk;
    if (talk) note({ ...talk, heardBy });
  }

  function note(talk: Talk, playedMs = 0, packets?: readonly AudioPacket[]) {
    noteAll([{ talk, playedMs, packets }]);
  }

  function noteAll(updates: TalkUpdate[]) {
    const emptyIds = new Set(updates.filter(isEmpty).map(({ talk }) => talk.id));
    if ([...emptyIds].some(archive.find)) archive.dropWhere(({ talk }) => emptyIds.has(talk.id));
    archive
      .put(updates.filter((one) => !isEmpty(one) && concernsUser(one)).map(withWhatIsKnown))
      .forEach(reportIfHeard);
  }

  function concernsUser({ talk, packets }: TalkUpdate) {
    const group = groups.find(talk.groupId);
    return !!group && (hadJoinedBy(talk, group) || !!packets?.length);
  }

  function withWhatIsKnown({ talk, playedMs = 0, packets }: TalkUpdate) {
    const known = archive.find(talk.id) ?? { talk, playedMs: 0, storedMs: 0, storedBytes: 0 };
    // Only the speaker needs everyone's names.
    const heardBy = [...new Set([...known.talk.heardBy, ...talk.heardBy])].filter(
      (id) => talk.speakerId === userId || id === userId,
    );
    const merged = { ...(talk.endedAt ? talk : known.talk), heardBy };
    const entry = { ...known, talk: merged, playedMs: Math.max(known.playedMs, playedMs) };
    return { entry, packets: transmitter.spokenPackets(talk.id) ?? packets };
  }

  const refresh = syncJob(context, async () => {
    const groupId = groups.active()?.id;
    if (!groupId) return;
    const dayAgo = connection.serverTime.now() - TALK_LIMITS.keptOnDeviceMs;
    const isRecent = (talk: Talk) => Date.parse(talk.startedAt) > dayAgo;
    const floor = listedUpTo.get(groupId) ?? -Infinity;
    const listed: Talk[] = [];
    for (const limit of PAGE_SIZES) {
      const query = { limit: String(limit), before: listed.at(-1)?.startedAt };
      const { talks, hasMore } = await bodyOf(api.groups[":id"].talks.$get({ param: { id: groupId }, query }));
      listed.push(...talks);
      if (!hasMore || talks.some((talk) => !isRecent(talk) || steadyStartOf(talk) <= floor)) break;
    }
    const ended = listed.filter((talk) => talk.endedAt !== null && isRecent(talk));
    noteAll(ended.map((talk) => ({ talk })));
    if (ended[0]) listedUpTo.set(groupId, steadyStartOf(ended[0]));
  });

  /** The whole talk if the server still holds it, and otherwise as much as the device keeps. */
  async function audioOf(entry: TalkEntry): Promise<readonly AudioPacket[] | "offline"> {
    const { id, groupId, durationMs, endedAt } = entry.talk;
    const kept = entry.storedMs > 0 ? await archive.readAudio(id) : [];
    const isWhole = kept.length > 0 && endedAt !== null && entry.storedMs >= durationMs;
    if (isWhole || !isHeldByServer(entry, connection.steadyTime.now())) return kept;
    try {
      const { packets } = await bodyOf(
        api.groups[":id"].talks[":sessionId"].audio.$get({ param: { id: groupId, sessionId: id } }),
      );
      note(entry.talk, 0, packets);
      return packets.length >= kept.length ? packets : kept;
    } catch (error) {
      return kept.length > 0 || isRefusal(error, "not_found") ? kept : "offline";
    }
  }

  receiver.onReceived(({ talk, playedMs, packets }) => {
    note(talk, playedMs, packets);
    // Its end went by unseen, so only the server knows how long it was.
    if (!talk.endedAt && connection.isOnline()) void refresh();
  });
  connection.on("talk.heard", ({ sessionId, heardBy }) => noteHeardBy(sessionId, heardBy));
  groups.onActiveStale(() => {
    archive.store.getState().entries.forEach(reportIfHeard);
    void refresh();
  });
  groups.epoch.onReplaced(({ isCertain }) => {
    // Audio cannot be fetched again, so a doubt is not enough to drop it.
    if (isCertain) archive.dropWhere(() => true);
    listedUpTo.clear();
    void refresh();
  });
  groups.onGone((groupId) => archive.dropWhere(({ talk }) => talk.groupId === groupId));

  return {
    store: archive.store,
    refresh,

    listAgain(groupId: GroupId) {
      listedUpTo.delete(groupId);
      void refresh();
    },

    async replay(sessionId: SessionId): Promise<ReplayResult> {
      const entry = archive.find(sessionId);
      const packets = entry ? await audioOf(entry) : [];
      if (packets === "offline") return packets;
      if (!entry || packets.length === 0) return "gone";
      if (transmitter.isOn() || !(await receiver.replay(sessionId, packets))) return "interrupted";
      const played = archive.find(sessionId);
      if (played) note(played.talk, played.storedMs);
      return "played";
    },
  };
}
