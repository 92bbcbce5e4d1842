import { describe, expect, onTestFinished, setDefaultTimeout, test } from "bun:test";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { newPostgresDatabase, startTestServer } from "@pushtalk/testing/server";
import { connectedCrew, say } from "@pushtalk/testing/sockets";
import postgres from "postgres";
import { openDatabase } from "./foundation/db/database";

setDefaultTimeout(120_000);

/** The one line that a program prints when it cannot start. */
async function complaintOf(env, script = "main.ts") {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "push-talk-"));
  const child = Bun.spawn(["bun", "--no-env-file", join(import.meta.dir, script)], {
    env: { PATH: process.env.PATH, TMPDIR: DATA_DIR, PORT: "0", DATA_DIR, ...env },
    stderr: "pipe",
    timeout: 90_000,
  });
  const lines = (await child.stderr.text()).trim().split("\n");
  const exitCode = await child.exited;
  rmSync(DATA_DIR, { recursive: true });
  expect([exitCode, lines]).toEqual([1, [expect.stringContaining("Push Talk cannot start.")]]);
  return lines[0];
}

test.each(["main.ts", "../../demo/src/main.ts"])("%s says in one line that its port is busy", async (script) => {
  using other = Bun.listen({ hostname: "127.0.0.1", port: 0, socket: { data() {} } });
  expect(await complaintOf({ PORT: String(other.port) }, script)).toContain("set another PORT");
});

test("a data folder that cannot be made is named", async () => {
  expect(await complaintOf({ DATA_DIR: import.meta.path })).toContain("DATA_DIR must be a folder");
});

describe.skipIf(!process.env.TEST_DATABASE_URL)("on PostgreSQL", () => {
  const newName = () => `test_${crypto.randomUUID().replaceAll("-", "")}`;

  async function run(url, statement) {
    const admin = postgres(url);
    await admin.unsafe(statement).finally(() => admin.end());
  }

  async function databaseIn(encoding) {
    const [name, url] = [newName(), process.env.TEST_DATABASE_URL];
    await run(url, `create database ${name} encoding '${encoding}' locale 'C' template template0`);
    return Object.assign(new URL(url), { pathname: name }).href;
  }

  async function asNewUser(url) {
    const username = newName();
    await run(url, `create role ${username} login password 'secret'`);
    return { username, DATABASE_URL: Object.assign(new URL(url), { username, password: "secret" }).href };
  }

  test("an encoding without emoji is refused", async () => {
    expect(await complaintOf({ DATABASE_URL: await databaseIn("LATIN1") })).toContain("encoding is LATIN1");
  });

  test("SQL_ASCII, which keeps any bytes, works", async () => {
    const server = await startTestServer({ env: { DATABASE_URL: await databaseIn("SQL_ASCII") } });
    onTestFinished(server.stop);
    const { ani, budi, group } = await connectedCrew(server);
    await say(ani, "Привет 😀");
    expect((await budi.must("GET", `/groups/${group.id}/messages?q=прив`)).messages).toMatchObject([
      { body: "Привет 😀" },
    ]);
  });

  test("a missing right is named, in an empty database and in one that another user filled", async () => {
    const url = await newPostgresDatabase();
    const { username, DATABASE_URL } = await asNewUser(url);
    expect(await complaintOf({ DATABASE_URL })).toMatch(/permission denied for database .* owner/);

    await (await openDatabase({ kind: "postgres", url })).close();
    await run(url, `grant select, insert, update on all tables in schema public to ${username}`);
    expect(await complaintOf({ DATABASE_URL })).toMatch(/lacks delete on the table .* owner/);
  });

  test("a wrong password and a missing database are named", async () => {
    const changed = (change) => ({ DATABASE_URL: Object.assign(new URL(process.env.TEST_DATABASE_URL), change).href });
    expect(await complaintOf(changed({ password: "wrong" }))).toContain("password authentication failed");
    expect(await complaintOf(changed({ pathname: "absent" }))).toContain('"absent" does not exist');
  });
});
