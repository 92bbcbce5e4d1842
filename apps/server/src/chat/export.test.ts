import { expect, test } from "bun:test";
import { connectedCrew, say } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";
import { parse } from "csv-parse/sync";

const server = serverForFile();

async function download({ token }, group) {
  const response = await fetch(`${server.url}/groups/${group.id}/export`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return Buffer.from(await response.arrayBuffer());
}

test("the export holds every message and who acknowledged, and no cell can run or turn into a number", async () => {
  const { group, ani, budi } = await connectedCrew(server);
  await budi.must("PATCH", "/me", { displayName: "=Budi()" });
  const awkward = ['say "hi", then\nleave; 😀', "=1+1", "+62 812", "-x", "@Ani", "0812345", "1/2"];
  for (const body of awkward) await say(ani, body);
  const order = await say(ani, "Evacuate", { kind: "announcement", needsAck: true });
  await budi.must("POST", `/groups/${group.id}/messages/${order.id}/ack`);
  await Promise.all(Array.from({ length: 450 }, (_, n) => say(budi, `m${n}`)));

  const file = await download(ani, group);
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const rows = parse(file, { bom: true, columns: true });
  expect(rows.map((row) => Number(row["No."]))).toEqual(Array.from({ length: 460 }, (_, n) => n + 1));
  expect(rows.slice(2, 9).map((row) => row.Text)).toEqual([awkward[0], ...awkward.slice(1).map((body) => `'${body}`)]);
  expect(rows[9]).toMatchObject({
    Recipients: "2",
    Acknowledged: "1",
    "Acknowledged by": expect.stringMatching(/^'=Budi\(\) \(20/),
    "Not delivered": "Citra",
  });
  expect(rows.at(-1).Sender).toBe("'=Budi()");
});

test("in Indonesian it has that language's headings and separator", async () => {
  const { group, ani } = await connectedCrew(server);
  await ani.must("PATCH", "/me", { language: "id" });
  await say(ani, "tiba; 1,5 ton");
  expect(parse(await download(ani, group), { bom: true, columns: true, delimiter: ";" }).at(-1)).toMatchObject({
    Pengirim: "Ani",
    Teks: "tiba; 1,5 ton",
  });
});
