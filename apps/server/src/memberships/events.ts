import type { GroupId, MemberChange, UserId } from "@pushtalk/protocol";
import { defineEvent } from "../foundation/events";

interface Membership {
  groupId: GroupId;
  userId: UserId;
}

/** They joined or founded the group, or else `change` says what was set. */
export const membershipChanged = defineEvent<Membership & { change?: MemberChange }>("membershipChanged");
/** They left, were removed, or deleted their account. */
export const membershipEnded = defineEvent<Membership & { codeReplaced: boolean }>("membershipEnded");
/** Its settings or its code changed. */
export const groupChanged = defineEvent<{ groupId: GroupId }>("groupChanged");
export const groupDeleted = defineEvent<{ groupId: GroupId; memberIds: UserId[] }>("groupDeleted");
