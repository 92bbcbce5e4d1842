import { beforeAll, expect, spyOn, test } from "bun:test";
import { CLIENT_EVENTS } from "@pushtalk/protocol";
import { call } from "@pushtalk/testing/people";
import { say } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";
import * as fc from "fast-check";
import { EVENTS, ROUTES, send, titleOf } from "./calls.fixture";
import { gatherCast, setScene, startTalk } from "./scene.fixture";

const seed = Number(process.env.SEED ?? 20_270_106);
const RANDOM_PAYLOADS = 20;
/** Sent at once, so that they also race each other. */
const BATCH = 8;

const server = serverForFile();
let cast, document, foreignIds, complaints;

beforeAll(async () => {
  cast = await gatherCast(server);
  document = (await call(server.url, "GET", "/openapi.json")).body;
  const { stranger } = cast.people;
  const socket = await stranger.connect(cast.otherGroup.id);
  const { id, clientId } = await say(socket, "Elsewhere", { kind: "announcement", needsAck: true });
  foreignIds = [cast.otherGroup.id, stranger.id, id, clientId, await startTalk(socket)];
  socket.socket.close();
  // What fails after its answer shows only in the log.
  complaints = ["warn", "error"].map((level) => spyOn(server.context.log, level));
});

const WRONG_TYPES = [null, true, 7, "text", [], [null], {}];
const NUMBERS = [0, -1, 0.5, 5e-324, 1e-50, 90, 360, 72_000, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, -1e308];
const TIMES = [
  "0000-01-01T00:00:00Z",
  "0001-01-01T00:00:00+23:59",
  "0099-01-01T00:00:00Z",
  "1969-12-31T23:59:59.999Z",
  "9999-12-31T23:59:59.999Z",
  "9999-12-31T23:59:59-23:59",
  "2024-02-30T00:00:00Z",
  "2016-12-31T23:59:60Z",
  `2024-01-01T00:00:00.${"9".repeat(400)}Z`,
];
const TEXTS = [
  "",
  " \n",
  "nul\0 in 12345",
  "half \ud83d 12345",
  "\udc00\ud800 swapped 1",
  "\\u0000 '\" \\ % _ :* & | ! ( $1 {",
  "@ @\u202e\ufeff\uffff İß",
  "__proto__",
  "x".repeat(1_000),
  "𐐀".repeat(1_000),
  "ﷺ".repeat(200),
  "ﷺ".repeat(1_000),
];

/** Values that come close to what a field of this name takes. */
function nearValid(field, scene) {
  if (/(^id|Ids?|^0)$/.test(field)) {
    const own = [scene.talkId, scene.announcement.id, scene.announcement.clientId, scene.people.removed.id];
    return [...foreignIds, ...own, "00000000-0000-0000-0000-000000000000", scene.group.id.toUpperCase(), "\0"];
  }
  if (field.endsWith("At")) return TIMES;
  if (field === "before") return [...TIMES, ...NUMBERS];
  return /^(l(at|ng|imit)|after|since)$|([sS]eq|Sec|M|Deg|Mps|Pct)$/.test(field) ? NUMBERS : TEXTS;
}

function pathsIn(value, path) {
  const entries = value && typeof value === "object" ? Object.entries(value) : [];
  return entries.flatMap(([key, inner]) => [[...path, key], ...pathsIn(inner, [...path, key])]);
}

/** Each field that the call declares, optional ones too, and each one nested in its valid request. */
function fieldsOf({ name }, { body }) {
  const [method, path] = name.split(" ");
  const { parameters = [], requestBody } = document.paths[path]?.[method.toLowerCase()] ?? {};
  const shape = CLIENT_EVENTS[name]?.shape ?? Object.values(requestBody?.content ?? {})[0]?.schema.properties ?? {};
  const paths = [
    ...parameters.map((parameter) => [parameter.in === "path" ? "params" : "query", parameter.name]),
    ...Object.keys(shape).map((key) => ["body", key]),
    ...pathsIn(body, ["body"]),
    ...(method === "GET" ? [] : [["body"]]),
  ];
  return [...new Map(paths.map((one) => [one.join(), one])).values()];
}

function withValue(target, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(target) ? [...target] : { ...target };
  return Object.assign(copy, { [key]: withValue(target?.[key], rest, value) });
}

/** Lists of changes to a valid request: each odd value in each field alone, and then random ones together. */
async function changesFor(fields, scene) {
  if (fields.length === 0) return [[]];
  const oddValues = (path) => [...WRONG_TYPES, ...nearValid(path.at(-1), scene)];
  const single = fields.flatMap((path) => oddValues(path).map((value) => [{ path, value }]));
  const change = fc.constantFrom(...fields).chain((path) =>
    fc.record({
      path: fc.constant(path),
      value: fc.oneof(
        { weight: 3, arbitrary: fc.constantFrom(...nearValid(path.at(-1), scene)) },
        fc.jsonValue({ maxDepth: 2 }),
        fc.string({ unit: "binary" }),
      ),
    }),
  );
  const together = fc.array(change, { minLength: 1, maxLength: 3 });
  return [...single, ...(await fc.sample(together, { seed, numRuns: RANDOM_PAYLOADS }))];
}

const callsToTry = [...ROUTES, ...EVENTS].filter(({ variant }) => !variant?.startsWith("another's"));

test.each(callsToTry.map((one) => [titleOf(one), one]))("odd payloads do no harm: %s", async (_title, one) => {
  for (const spy of complaints) spy.mockClear();
  const scene = await setScene(server, one.spendsCast ? await gatherCast(server) : cast);
  const role = one.outcomes.admin === "ok" ? "admin" : "member";
  const valid = await one.request(scene, role);
  const failed = [];

  async function attempt(changes) {
    // A message or account is made only once, so each attempt gets new ids. A talk goes on under its own.
    const fresh = /register|msg\.send/.test(one.name) ? await one.request(scene, role) : valid;
    const request = changes.reduce((changed, { path, value }) => withValue(changed, path, value), fresh);
    const outcome = await send(server.url, scene, role, one, request);
    if (/^(internal|unavailable|page 5)/.test(outcome))
      failed.push(`${outcome}: ${JSON.stringify(changes).slice(0, 200)}`);
  }

  const all = await changesFor(fieldsOf(one, valid), scene);
  while (all.length > 0) {
    await Promise.all(all.splice(0, BATCH).map(attempt));
    // A talk that one attempt started would make the rest busy.
    const live = one.name.endsWith(".start") && (await server.running.features.talk.floors.current(scene.group.id));
    if (live) await scene.actors.admin.ask("ptt.stop", { sessionId: live.sessionId });
    if (live) valid.body.sessionId = crypto.randomUUID();
  }
  expect(failed).toEqual([]);

  // Whatever was stored can still be read.
  for (const list of ["messages", "members", "pins", "talks", "fixes", "export"]) {
    const { status } = await scene.people.admin.call("GET", `/groups/${scene.group.id}/${list}`);
    expect(status, list).toBeLessThan(500);
  }
  await scene.close();
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
  // Rate limits would otherwise answer in place of the code under test.
  server.clock.advance(10 * 60_000);
});
