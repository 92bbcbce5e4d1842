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

const REQUESTS = "peer requests";
const PATIENCE_MS = 1_500;

export type Peers = Awaited<ReturnType<typeof connectPeers>>;

/** Calls to the other nodes. A single node has no channels, and so gets no answers. */
export async function connectPeers(channels: NodeChannels | undefined) {
  const replyTo = `peer replies ${crypto.randomUUID()}`;
  const answerers = new Map<string, (question: never) => unknown>();
  const waiting = new Map<string, (answer: unknown) => void>();

  async function reply({ id, name, question, replyTo: asker }: Request) {
    await channels?.send(asker, { id, answer: await answerers.get(name)?.(question as never) });
  }

  await channels?.subscribe(replyTo, ({ id, answer }: { id: string; answer: unknown }) => waiting.get(id)?.(answer));
  await channels?.subscribe(REQUESTS, (request: Request) => void reply(request));

  return {
    /** Gives the answers that come in time. A node that hangs, or is cut off from Redis, gives none. */
    async ask<Question, Answer>({ name }: PeerCall<Question, Answer>, question: NoInfer<Question>) {
      const answers: Answer[] = [];
      if (!channels) return answers;
      const id = crypto.randomUUID();
      const { promise: allAnswered, resolve } = Promise.withResolvers<void>();
      let peerCount = Infinity;
      const settleIfComplete = () => answers.length >= peerCount && resolve();

      waiting.set(id, (answer) => {
        answers.push(answer as Answer);
        settleIfComplete();
      });
      void channels.send(REQUESTS, { id, name, question, replyTo } satisfies Request).then((nodeCount) => {
        peerCount = nodeCount - 1;
        settleIfComplete();
      });
      await withTimeout(PATIENCE_MS, allAnswered).catch(() => {});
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
