import { type GroupId, type Message, searchWordsOf } from "@pushtalk/protocol";
import { useEffect, useState } from "react";
import { useAccount } from "@/client";
import { failureOf, useErrorText } from "@/i18n/useErrorText";

const typingPauseMs = 250;

interface Ask {
  query: string;
  /** These are the results of the earlier pages. */
  earlier: Message[];
}

interface Answer {
  ask: Ask;
  messages: Message[];
  hasMore: boolean;
  failure?: ReturnType<typeof failureOf>;
}

/** Searches as the user types. The last results stay until the next ones come, and a late answer is dropped. */
export function useSearch(groupId: GroupId) {
  const { chat } = useAccount();
  const errorText = useErrorText();
  const [ask, setAsk] = useState<Ask>({ query: "", earlier: [] });
  const [answer, setAnswer] = useState<Answer>();
  const hasWords = searchWordsOf(ask.query).length > 0;

  useEffect(() => {
    if (!hasWords) return;
    const { query, earlier } = ask;
    let wanted = true;
    const fetchPage = () =>
      void chat.search(groupId, query, earlier.at(-1)?.seq).then(
        ({ messages, hasMore }) => wanted && setAnswer({ ask, messages: [...earlier, ...messages], hasMore }),
        (error: unknown) => wanted && setAnswer({ ask, messages: earlier, hasMore: true, failure: failureOf(error) }),
      );
    const timer = setTimeout(fetchPage, earlier.length > 0 ? 0 : typingPauseMs);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [chat, groupId, ask, hasWords]);

  const busy = answer?.ask !== ask;
  return {
    query: ask.query,
    setQuery: (query: string) => setAsk({ query, earlier: [] }),
    hasWords,
    found: answer && { query: answer.ask.query, messages: answer.messages, hasMore: answer.hasMore },
    next: {
      busy,
      error: !busy && answer.failure ? errorText(answer.failure) : undefined,
      run() {
        if (!busy) setAsk({ query: ask.query, earlier: answer.messages });
      },
    },
  };
}
