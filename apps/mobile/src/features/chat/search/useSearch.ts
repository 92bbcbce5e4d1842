import { type GroupId, type Message, searchWordsOf } from "@pushtalk/protocol";
import { useEffect, useState } from "react";
import { useAccount } from "@/client";
import { failureOf, useErrorText } from "@/i18n/useErrorText";

const typingPauseMs = 250;

interface SearchRequest {
  query: string;
  /** These are the results of the earlier pages. */
  earlier: Message[];
}

interface Answer {
  request: SearchRequest;
  messages: Message[];
  hasMore: boolean;
  failure?: ReturnType<typeof failureOf>;
}

/** Searches as the user types. The last results stay until the next ones come, and a late answer is dropped. */
export function useSearch(groupId: GroupId) {
  const { chat } = useAccount();
  const errorText = useErrorText();
  const [request, setRequest] = useState<SearchRequest>({ query: "", earlier: [] });
  const [answer, setAnswer] = useState<Answer>();
  const hasWords = searchWordsOf(request.query).length > 0;

  useEffect(() => {
    if (!hasWords) return;
    const { query, earlier } = request;
    let wanted = true;
    const fetchPage = () =>
      void chat.search(groupId, query, earlier.at(-1)?.seq).then(
        ({ messages, hasMore }) => wanted && setAnswer({ request, messages: [...earlier, ...messages], hasMore }),
        (error: unknown) =>
          wanted && setAnswer({ request, messages: earlier, hasMore: true, failure: failureOf(error) }),
      );
    const timer = setTimeout(fetchPage, earlier.length > 0 ? 0 : typingPauseMs);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [chat, groupId, request, hasWords]);

  const busy = answer?.request !== request;
  return {
    query: request.query,
    setQuery: (query: string) => setRequest({ query, earlier: [] }),
    hasWords,
    found: answer && { query: answer.request.query, messages: answer.messages, hasMore: answer.hasMore },
    next: {
      busy,
      error: !busy && answer.failure ? errorText(answer.failure) : undefined,
      run() {
        if (!busy) setRequest({ query: request.query, earlier: answer.messages });
      },
    },
  };
}
