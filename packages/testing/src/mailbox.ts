import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { simpleParser } from "mailparser";
import { until } from "./wait";

export interface ServerUnderTest {
  url: string;
  dataDir: string;
}

export async function parseMail(source: Buffer) {
  const { to, subject, text = "" } = await simpleParser(source);
  return { to: [to].flat()[0]?.text, subject, text, link: /https?:\/\/\S+/.exec(text)?.[0] ?? "" };
}

const parsed = new Map<string, ReturnType<typeof parseMail>>();

/** Gives the mails that the server has written for an address, oldest first. */
export async function mailsTo({ dataDir }: ServerUnderTest, email: string) {
  const folder = join(dataDir, "mail");
  const names = await readdir(folder).catch(() => []);
  const paths = names.filter((name) => name.endsWith(".eml")).map((name) => join(folder, name));
  const mails = paths.sort().map((path) => {
    const mail = parsed.get(path) ?? readFile(path).then(parseMail);
    parsed.set(path, mail);
    return mail;
  });
  return (await Promise.all(mails)).filter((mail) => mail.to === email);
}

/** Waits for a mailed link with this path, and returns it on the server's own address. */
export async function mailedLink(server: ServerUnderTest, email: string, path = "/auth/verify") {
  const { link } = await until(async () =>
    (await mailsTo(server, email)).findLast((mail) => mail.link.includes(`${path}?`)),
  );
  return server.url + path + new URL(link).search;
}
