import { messageIdSchema } from "@pushtalk/protocol";
import { groupParams } from "../memberships/guard";

export const messageParams = groupParams.extend({ messageId: messageIdSchema });
