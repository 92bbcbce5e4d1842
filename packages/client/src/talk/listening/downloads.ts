import { createAlarm, TALK_LIMITS } from "@pushtalk/protocol";
import { isUnreachable, isWorthRetrying } from "../../connection/api";
import type { AccountContext } from "../../context";
import { firstMissing, isGivenUp, knownCountOf, type Reception, spokenAtOf } from "./reception";
import type { Receptions } from "./receptions";

/** An answer plays only once all of it has come, so the first is short. */
const FIRST_PACKETS = 5;
/** Live talk shares the link, and waits behind an answer that is on its way. */
const BACKGROUND_PACKETS = 20;
const ASK_AGAIN_MS = 300;

interface DownloadHooks {
  isChannelQuiet(): boolean;
  onAnswer(): void;
  /** The server could not read a talk for so long that the queue has gone on without it. */
  onServerAway(): void;
}

const isAwaited = (reception: Reception) => reception.automatic || !!reception.onReplayEnd;

/**
 * Fetches the packets that the device lacks, one request at a time. What is about to be played goes first. The rest is
 * downloaded while the channel is quiet, so that a missed talk also plays offline.
 */
export function createDownloads(
  { connection, clock }: AccountContext,
  receptions: Receptions,
  { isChannelQuiet, onAnswer, onServerAway }: DownloadHooks,
) {
  const pause = createAlarm(clock);
  let inFlight = false;
  let isAwaitedInFlight = false;

  function nextRequest(chosen: Reception | undefined) {
    const open = receptions
      .all()
      .filter((reception) => !reception.loading)
      .sort((a, b) => spokenAtOf(a) - spokenAtOf(b));
    // The talk whose turn it is goes first, and calls go before replays, as they do in the queue.
    const rankOf = (reception: Reception) => (reception === chosen ? 0 : reception.automatic ? 1 : 2);
    for (const reception of open.filter(isAwaited).sort((a, b) => rankOf(a) - rankOf(b))) {
      const fromSeq = firstMissing(reception, reception.nextSeq);
      if (fromSeq === undefined || (reception.lacking?.seq === fromSeq && isGivenUp(reception))) continue;
      // Each answer may be twice what is waiting to be played, so that playing does not run out meanwhile.
      const limit = Math.min(Math.max(FIRST_PACKETS, 2 * (fromSeq - reception.nextSeq)), TALK_LIMITS.packetsPerRequest);
      return { reception, fromSeq, limit };
    }
    const reception = isChannelQuiet()
      ? open.reverse().find((one) => one.talk.endedAt && receptions.needsDownload(one))
      : undefined;
    return reception && { reception, fromSeq: firstMissing(reception, 0) ?? 0, limit: BACKGROUND_PACKETS };
  }

  async function fetchPackets(reception: Reception, fromSeq: number, most: number) {
    const { id: sessionId, groupId } = reception.talk;
    let limit = 1;
    const end = Math.min(fromSeq + most, knownCountOf(reception));
    while (fromSeq + limit < end && reception.payloads[fromSeq + limit] === undefined) limit++;
    let isGone = false;
    let isAway = false;
    try {
      const { packets } = await connection.request("talk.fetch", { sessionId, groupId, fromSeq, limit });
      receptions.addPackets(reception, packets);
    } catch (error) {
      if (isUnreachable(error)) return;
      isAway = isWorthRetrying(error);
      isGone = !isAway;
    }
    if (reception.payloads[fromSeq] !== undefined) return;
    const lastAskedAt = clock.elapsed();
    const since = reception.lacking?.seq === fromSeq ? reception.lacking.since : lastAskedAt;
    reception.lacking = { seq: fromSeq, since: isGone ? -Infinity : since, lastAskedAt };
    if (isAway && isGivenUp(reception)) onServerAway();
    // The packet may be on another node, which has yet to store it.
    if (!isGone) pause.set(ASK_AGAIN_MS, onAnswer);
  }

  function downloadNext(chosen: Reception | undefined) {
    const request = inFlight || pause.pending || !connection.isOnline() ? undefined : nextRequest(chosen);
    if (!request) return;
    inFlight = true;
    isAwaitedInFlight = isAwaited(request.reception);
    void fetchPackets(request.reception, request.fromSeq, request.limit).then(() => {
      inFlight = isAwaitedInFlight = false;
      onAnswer();
    });
  }

  return { downloadNext, isFetchingToPlay: () => isAwaitedInFlight };
}
