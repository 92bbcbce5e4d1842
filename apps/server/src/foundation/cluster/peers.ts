import { withTimeout } from "../timers";
import type { NodeChannels } from "./channels";

/** Something that one node asks of all the others. Its fields are never set, and only carry the types. */
export interface PeerCall<Question, Answer> {
  name: string;
  question?: Question;
  answer?: Answer;
}

export const definePeerCall = <Question, Answer = void>(name: string): PeerCall<Question, Answer> => ({ name });

interface Request {
  id: string;
  name: string;
  question: unknown;
  replyTo: string;
}

/** A node that is still starting has no function for the call yet. It replies anyway, so that the asker need not wait. */
interface Reply {
  id: string;
  answered: boolean;
  answer: unknown;
}

const REQUESTS = "peer requests";
const TIMEOUT_MS = 1_500;

export type Peers = Awaited<ReturnType<typeof connectPeers>>;

/** Calls to the other nodes. A single node has no channels, and so gets no answers. */
export async function connectPeers(channels: NodeChannels | undefined) {
  const replyTo = `peer replies ${crypto.randomUUID()}`;
  const answerers = new Map<string, (question: never) => unknown>();
  const waiting = new Map<string, (reply: Reply) => void>();

  async function reply({ id, name, question, replyTo: asker }: Request) {
    const answerer = answerers.get(name);
    const answer = await answerer?.(question as never);
    await channels?.send(asker, { id, answered: answerer !== undefined, answer } satisfies Reply);
  }

  await channels?.subscribe(replyTo, (received: Reply) => waiting.get(received.id)?.(received));
  await channels?.subscribe(REQUESTS, (request: Request) => void reply(request));

  return {
    /** Gives the answers that come in time. A node that hangs, or is cut off from Redis, gives none. */
    async ask<Question, Answer>({ name }: PeerCall<Question, Answer>, question: NoInfer<Question>) {
      const answers: Answer[] = [];
      if (!channels) return answers;
      const id = crypto.randomUUID();
      const { promise: allAnswered, resolve } = Promise.withResolvers<void>();
      let peerCount = Infinity;
      let replyCount = 0;
      const settleIfComplete = () => replyCount >= peerCount && resolve();

      waiting.set(id, ({ answered, answer }) => {
        replyCount++;
        if (answered) answers.push(answer as Answer);
        settleIfComplete();
      });
      void channels.send(REQUESTS, { id, name, question, replyTo } satisfies Request).then((nodeCount) => {
        peerCount = nodeCount - 1;
        settleIfComplete();
      });
      await withTimeout(TIMEOUT_MS, allAnswered).catch(() => {});
      waiting.delete(id);
      return answers;
    },

    /** The function must not throw. */
    answer<Question, Answer>(
      { name }: PeerCall<Question, Answer>,
      answer: (question: Question) => NoInfer<Answer> | Promise<NoInfer<Answer>>,
    ) {
      answerers.set(name, answer);
    },
  };
}
