import type { GroupId, SessionId, UserId } from "@pushtalk/protocol";
import type { Context } from "../foundation/context";

/** This is past the longest broadcast. */
const CLAIM_LIFE_MS = 3 * 60 * 60_000;

/** Who first asked for the floor under a talk's id. It is known on all nodes before the talk is stored. */
export interface Claim {
  groupId: GroupId;
  speakerId: UserId;
  loginId: string;
  /** The speaker was told at once that nobody would hear it. */
  refusal?: "busy" | "forbidden";
}

const keyOf = (sessionId: SessionId) => `talk-claim:${sessionId}`;

export const readClaim = ({ store }: Context<"store">, sessionId: SessionId) => store.read<Claim>(keyOf(sessionId));

/**
 * Ties a talk's id to its first group and login, so that audio cannot be passed off as another's. Says whether the id
 * is the claimant's.
 */
export async function claimTalk({ store }: Context<"store">, sessionId: SessionId, claim: Claim) {
  const { isOwn } = await store.update(keyOf(sessionId), CLAIM_LIFE_MS, (first: Claim = claim) => {
    const matches = first.groupId === claim.groupId && first.loginId === claim.loginId;
    return { state: matches ? { ...first, ...claim } : first, isOwn: matches };
  });
  return isOwn;
}
