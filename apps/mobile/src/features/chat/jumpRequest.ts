import type { GroupId } from "@pushtalk/protocol";
import { create } from "zustand";

/** The message that the chat should go to, the next time it shows that group. */
export const useJumpRequest = create<{ request?: { groupId: GroupId; seq: number } }>(() => ({}));

export function requestJump(groupId: GroupId, seq: number) {
  useJumpRequest.setState({ request: { groupId, seq } });
}
