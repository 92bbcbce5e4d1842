import type { Fix, GroupId, UserId } from "@pushtalk/protocol";
import { defineEvent } from "../foundation/events";

export const fixStored = defineEvent<Fix>("fixStored");
export const markerHidden = defineEvent<{ groupId: GroupId; userId: UserId; hiddenAt: string }>("markerHidden");
/** Another of the user's devices, or none, may now be the one that reports their position. */
export const reporterChanged = defineEvent<{ userId: UserId; hasReporter: boolean }>("reporterChanged");
