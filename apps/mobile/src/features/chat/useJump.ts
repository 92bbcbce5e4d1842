import type { GroupId } from "@pushtalk/protocol";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useAccount } from "@/client";
import { failureOf, useErrorText } from "@/i18n/useErrorText";
import { showToast } from "@/ui";
import { useJumpRequest } from "./jumpRequest";

const highlightMs = 2500;

/** Takes up the group's jump requests. Each landing has a new `count`, and one without a `seq` is at the end. */
export function useJump(groupId: GroupId) {
  const { excerpts } = useAccount().chat;
  const errorText = useErrorText();
  const focused = useIsFocused();
  const request = useJumpRequest(({ request }) => (request?.groupId === groupId ? request : undefined));
  const [landing, setLanding] = useState<{ count: number; seq?: number }>({ count: 0 });
  const [faded, setFaded] = useState<typeof landing>();
  const land = (seq?: number) => setLanding(({ count }) => ({ count: count + 1, seq }));

  useEffect(() => {
    if (!request || !focused) return;
    useJumpRequest.setState({ request: undefined });
    excerpts.reveal(groupId, request.seq).then(
      () => land(request.seq),
      (error: unknown) => showToast(errorText(failureOf(error))),
    );
  });

  useEffect(() => {
    if (landing.seq === undefined) return;
    const timer = setTimeout(() => setFaded(landing), highlightMs);
    return () => clearTimeout(timer);
  }, [landing]);

  useEffect(() => excerpts.close, [excerpts]);

  return {
    landing,
    highlightedSeq: faded === landing ? undefined : landing.seq,
    landOnLatest() {
      excerpts.close();
      land();
    },
  };
}
