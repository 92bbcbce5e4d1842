import { Refusal } from "@pushtalk/protocol";
import pLimit from "p-limit";

/** OWASP's recommendation for Argon2id. */
const COST = { algorithm: "argon2id", memoryCost: 19_456, timeCost: 2 } as const;
const LONGEST_QUEUE = 500;

// One hash at a time bounds the memory, and leaves the other cores to voice.
const inTurn = pLimit(1);

async function queued<Result>(work: () => Promise<Result>) {
  if (inTurn.pendingCount >= LONGEST_QUEUE)
    throw new Refusal("unavailable", "Many people are logging in. Try again shortly.");
  return inTurn(work);
}

export const hashPassword = (password: string) => queued(() => Bun.password.hash(password, COST));

/** It hashes even when there is no account, so that its timing does not reveal who has one. */
export async function passwordMatches(password: string, passwordHash: string | undefined) {
  if (passwordHash) return queued(() => Bun.password.verify(password, passwordHash));
  await hashPassword(password);
  return false;
}
