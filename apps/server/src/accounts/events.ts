import type { UserId } from "@pushtalk/protocol";
import { defineEvent } from "../foundation/events";

/** The account was verified, or a setting of it was changed. */
export const profileChanged = defineEvent<{ userId: UserId }>("profileChanged");
export const userRenamed = defineEvent<{ userId: UserId }>("userRenamed");
/** One login ended, or all of the user's if none is named. */
export const loginsEnded = defineEvent<{ userId: UserId; loginId?: string }>("loginsEnded");
export const accountDeleted = defineEvent<{ userId: UserId }>("accountDeleted");
