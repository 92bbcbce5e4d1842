import { afterAll, beforeAll, beforeEach, describe, expect, test } from "bun:test";
import { rmSync } from "node:fs";
import { connect, createServer } from "node:net";
import { eq, sql } from "drizzle-orm";
import postgres from "postgres";
import { openDatabase } from "./database";
import { isDatabaseOutage, isUniqueViolation } from "./errors";
import { queryRows } from "./rows";
import { createScratchFolder, notes } from "./scratch.fixture";

const serverUrl = process.env.TEST_DATABASE_URL;
const migrations = createScratchFolder();
const failureOf = (work) =>
  Promise.resolve(work).then(
    () => undefined,
    (error) => error,
  );

async function newLocation() {
  if (!serverUrl) return { kind: "memory" } as const;
  const url = new URL(serverUrl);
  url.pathname = `/db_${crypto.randomUUID().replaceAll("-", "")}`;
  const admin = postgres(serverUrl);
  await admin`create database ${admin(url.pathname.slice(1))}`;
  await admin.end();
  return { kind: "postgres", url: url.href } as const;
}

let db, close;
const ids = async () => (await db.select().from(notes).orderBy(notes.id)).map((note) => note.id);

beforeAll(async () => ({ db, close } = await openDatabase(await newLocation(), migrations)), 60_000);
beforeEach(() => db.delete(notes).execute());
afterAll(async () => {
  await close();
  rmSync(migrations, { recursive: true });
});

test("rows come back as they were written", async () => {
  const note = { id: 1, bodyText: "'; -- 📻", writtenAt: new Date("2027-01-02T03:04:05.678Z") };
  await db.insert(notes).values(note);
  expect(await db.select().from(notes)).toEqual([note]);
});

test("a repeated insert takes its new values, also after a failure", async () => {
  const write = (id, bodyText) => db.insert(notes).values({ id, bodyText }).returning({ text: notes.bodyText });
  expect(await write(1, "first")).toEqual([{ text: "first" }]);
  expect(await failureOf(write(1, "a duplicate"))).toBeDefined();
  expect(await failureOf(write("no number", "a bad value"))).toBeDefined();
  expect(await write(2, null)).toEqual([{ text: null }]);
  expect(await ids()).toEqual([1, 2]);
});

test("raw rows have one shape on both drivers", async () => {
  const statement = sql`select ${7}::int as small, count(*) as big, '2027-01-02T03:04:05Z'::timestamptz as at_time`;
  expect(await queryRows(db, statement)).toStrictEqual([{ small: 7, big: "1", at_time: "2027-01-02 03:04:05+00" }]);
});

test("errors are told apart by their SQLSTATE", async () => {
  const raise = (name) => failureOf(db.execute(sql.raw(`do $$ begin raise ${name}; end $$`)));
  await db.insert(notes).values({ id: 1 });
  const errors = [
    await failureOf(db.insert(notes).values({ id: 1 })),
    await raise("disk_full"),
    await raise("io_error"),
    await raise("division_by_zero"),
    new Error("unrelated"),
  ];
  expect(errors.map(isUniqueViolation)).toEqual([true, false, false, false, false]);
  expect(errors.map(isDatabaseOutage)).toEqual([false, true, true, false, false]);
});

describe("a transaction", () => {
  test("that throws is rolled back, without the writes made beside it", async () => {
    let beside: Promise<unknown[]>;
    const attempt = db.transaction(async (tx) => {
      await tx.insert(notes).values({ id: 1 });
      beside = Promise.all([db.insert(notes).values({ id: 2 }), ids()]);
      await Bun.sleep(50);
      throw new Error("changed my mind");
    });
    expect((await failureOf(attempt)).message).toBe("changed my mind");
    expect((await beside)[1]).not.toContain(1);
    expect(await ids()).toEqual([2]);
  });

  test("that hides a failed statement does not report a commit", async () => {
    const attempt = db.transaction(async (tx) => {
      await tx.insert(notes).values({ id: 1 });
      await failureOf(tx.insert(notes).values({ id: 1 }));
    });
    expect(await failureOf(attempt)).toBeInstanceOf(Error);
    expect(await ids()).toEqual([]);
  });

  test("survives a nested one that fails", async () => {
    await db.transaction(async (tx) => {
      await tx.insert(notes).values({ id: 1 });
      await failureOf(tx.transaction((inner) => inner.insert(notes).values([{ id: 2 }, { id: 1 }])));
    });
    expect(await ids()).toEqual([1]);
  });

  test("loses no update among many at once", async () => {
    await db.insert(notes).values({ id: 1, bodyText: "" });
    const append = () =>
      db.transaction(async (tx) => {
        const [note] = await tx.select().from(notes).for("update");
        await tx
          .update(notes)
          .set({ bodyText: `${note.bodyText}x` })
          .where(eq(notes.id, 1));
      });
    await Promise.all(Array.from({ length: 40 }, append));
    expect((await db.select().from(notes))[0].bodyText).toHaveLength(40);
  });
});

test("timers fire while a long statement runs", async () => {
  let ticks = 0;
  const timer = setInterval(() => ticks++, 1);
  await db.execute(sql`select count(*) from generate_series(1, 2000000)`);
  clearInterval(timer);
  expect(ticks).toBeGreaterThan(2);
});

if (serverUrl) {
  describe("on PostgreSQL", () => {
    test("nodes that start together migrate once", async () => {
      const location = await newLocation();
      const nodes = await Promise.all(Array.from({ length: 4 }, () => openDatabase(location, migrations)));
      expect(await queryRows(nodes[0].db, sql`select id from drizzle.__drizzle_migrations`)).toHaveLength(1);
      await Promise.all(nodes.map((node) => node.close()));
    });

    test("a server that is away is an outage, and the pool recovers when it returns", async () => {
      const url = new URL((await newLocation()).url);
      const target = { host: url.hostname, port: Number(url.port) };
      const sockets = [];
      const relay = createServer((near) => {
        const far = connect(target);
        for (const socket of [near, far]) sockets.push(socket.on("error", () => {}));
        near.pipe(far).pipe(near);
      });
      const listen = (port) => new Promise((resolve) => relay.listen(port, "127.0.0.1", resolve));
      await listen(0);
      url.host = `127.0.0.1:${relay.address().port}`;
      const node = await openDatabase({ kind: "postgres", url: url.href }, migrations);
      const read = () => failureOf(node.db.select().from(notes));

      const cutShort = node.db.transaction(async (tx) => {
        relay.close();
        for (const socket of sockets) socket.destroy();
        await tx.insert(notes).values({ id: 1 });
      });
      expect(isDatabaseOutage(await failureOf(cutShort))).toBe(true);
      expect([await read(), await read(), await read()].map(isDatabaseOutage)).toEqual([true, true, true]);

      await listen(Number(url.port));
      while (await read()) await Bun.sleep(50);
      expect(await node.db.select().from(notes)).toEqual([]);
      await node.close();
      relay.close();
    });
  });
}
