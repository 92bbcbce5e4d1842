import { afterAll, beforeAll, setDefaultTimeout } from "bun:test";
import { actAs, formCrew, type Person } from "@pushtalk/testing/people";
import { type FaultyLink, startProxy } from "@pushtalk/testing/proxy";
import { newPostgresDatabase, newRedisDatabase, startTestServer, type TestServer } from "@pushtalk/testing/server";

/** Two servers in this process, for all the tests of a file. West reaches Redis over a link that can be made bad. */
export function twoNodesForFile() {
  setDefaultTimeout(60_000);
  const nodes = {} as { east: TestServer; west: TestServer; westToRedis: FaultyLink; redisUrl: string };

  beforeAll(async () => {
    const [DATABASE_URL, redisUrl] = [await newPostgresDatabase(), await newRedisDatabase()];
    if (!redisUrl) throw new Error("These tests need PostgreSQL and Redis. Run them with: npm test services");
    const westToRedis = await startProxy(redisUrl);
    const REDIS_URL = Object.assign(new URL(redisUrl), { port: new URL(westToRedis.url).port }).href;
    const east = await startTestServer({ env: { DATABASE_URL, REDIS_URL: redisUrl } });
    const west = await startTestServer({ env: { DATABASE_URL, REDIS_URL, DATA_DIR: east.dataDir } });
    Object.assign(nodes, { east, west, westToRedis, redisUrl });
  });

  afterAll(async () => {
    await nodes.west.stop();
    await nodes.east.stop();
    nodes.westToRedis.close();
  });

  /** The same login, with its calls and a new socket on that node. */
  async function on(node: TestServer, person: Person, groupId: Parameters<Person["connect"]>[0]) {
    const there = actAs(node, { token: person.token, user: person });
    return { ...there, ...(await there.connect(groupId)) };
  }

  return Object.assign(nodes, {
    on,
    /** Ani, the admin, is on east. Budi and Citra are on west. */
    async splitCrew() {
      const { group, people } = await formCrew(nodes.east, ["Ani", "Budi", "Citra"]);
      const ani = await on(nodes.east, people[0], group.id);
      const [budi, citra] = [await on(nodes.west, people[1], group.id), await on(nodes.west, people[2], group.id)];
      await ani.got<{ onlineCount: number }>("presence", ({ onlineCount }) => onlineCount === 3);
      return { group, ani, budi, citra };
    },

    /** The second step sets off the periodic jobs, on both nodes at the same moment. */
    async advanceClocks(spanMs: number) {
      for (const stepMs of [spanMs, 5_000]) {
        for (const { clock } of [nodes.east, nodes.west]) clock.advance(stepMs);
        await Bun.sleep(100);
      }
    },
  });
}
