import type { GroupId } from "@pushtalk/protocol";
import { create } from "zustand";

/** Holds the message that the chat should scroll to the next time that it shows that group. */
export const useJumpRequest = create<{ request?: { groupId: GroupId; seq: number } }>(() => ({}));

export function requestJump(groupId: GroupId, seq: number) {
  useJumpRequest.setState({ request: { groupId, seq } });
}
