import { onTestFinished } from "bun:test";
import type { AddressInfo } from "node:net";
import { parseMail } from "@pushtalk/testing/mailbox";
import { call, PASSWORD } from "@pushtalk/testing/people";
import { SMTPServer } from "smtp-server";

/** A refusal, as the server words it: "550 5.1.1 User unknown". Nothing means yes. */
type Answer = (recipient: string) => Promise<string | void> | string | void;

const toError = (reply: string | void) =>
  reply ? Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) }) : null;

/** A real SMTP server on loopback, for one test. It notes each mail as it arrives, before it answers. */
export async function startMailServer({ atRecipient, atEnd }: { atRecipient?: Answer; atEnd?: Answer } = {}) {
  const mails: (Awaited<ReturnType<typeof parseMail>> & { recipients: string[] })[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: async ({ address }, _session, answer) => answer(toError(await atRecipient?.(address))),
    async onData(stream, { envelope }, answer) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ ...(await parseMail(Buffer.concat(await stream.toArray()))), recipients });
      answer(toError(await atEnd?.(recipients.join())));
    },
  });
  await new Promise<void>((listening) => smtp.listen(0, "127.0.0.1", listening));
  onTestFinished(() => void smtp.close());
  return {
    SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    copiesFor: (email: string) => mails.filter(({ to }) => to === email).length,
  };
}

/** Queues one mail. */
export const registerAddress = ({ url }: { url: string }, email: string) =>
  call(url, "POST", "/auth/register", { displayName: "Ani", email, password: PASSWORD });
