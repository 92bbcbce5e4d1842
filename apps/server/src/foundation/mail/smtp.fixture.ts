import { onTestFinished } from "bun:test";
import type { AddressInfo } from "node:net";
import type { Readable } from "node:stream";
import { parseMail } from "@pushtalk/testing/mailbox";
import { call, PASSWORD } from "@pushtalk/testing/people";
import { SMTPServer, type SMTPServerSession } from "smtp-server";

/** A refusal, as the server words it: "550 5.1.1 User unknown". Nothing means yes. */
type Answer = (recipient: string) => Promise<string | void> | string | void;

const toError = (reply: string | void) =>
  reply ? Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) }) : null;

/** A real SMTP server on loopback, for one test. It notes each mail as it arrives, before it answers. */
export async function startMailServer({ atRecipient, atEnd }: { atRecipient?: Answer; atEnd?: Answer } = {}) {
  const mails: (Awaited<ReturnType<typeof parseMail>> & { recipients: string[] })[] = [];
  async function receive(stream: Readable, { envelope }: SMTPServerSession) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    mails.push({ ...(await parseMail(Buffer.concat(await stream.toArray()))), recipients });
    return atEnd?.(recipients.join());
  }
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, answer) =>
      void Promise.resolve(atRecipient?.(address)).then(toError).then(answer),
    onData: (stream, session, answer) => void receive(stream, session).then(toError).then(answer),
  });
  await new Promise<void>((listening) => smtp.listen(0, "127.0.0.1", listening));
  onTestFinished(() => smtp.close());
  return {
    SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    copiesFor: (email: string) => mails.filter(({ to }) => to === email).length,
  };
}

/** Queues one mail. */
export const registerAddress = ({ url }: { url: string }, email: string) =>
  call(url, "POST", "/auth/register", { displayName: "Ani", email, password: PASSWORD });
