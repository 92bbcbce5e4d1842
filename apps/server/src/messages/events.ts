import type { GroupId, Message } from "@pushtalk/protocol";
import { defineEvent } from "../foundation/events";

/** A message is new, or has changed. */
export const messageWritten = defineEvent<Message>("messageWritten");
/** The group's history has changes for which `messageWritten` was not published. */
export const historyChanged = defineEvent<{ groupId: GroupId }>("historyChanged");
