import { existsSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import type { Direction } from "./proxy";
import { seededRandom } from "./seeded-random";

/** In Mahimahi's format, these are the times in ms at which one packet can cross. It repeats after the last. */
export type Trace = readonly number[];

export type Drive = { name: string } & Record<Direction, Trace>;

export interface Outage {
  fromMs: number;
  toMs: number;
}

export function parseTrace(text: string, source: string): Trace {
  const times: number[] = [];
  for (const [index, line] of text.split("\n").entries()) {
    const [word, place] = [line.trim(), `${source}, line ${index + 1}`];
    if (word === "") continue;
    if (!/^\d+$/.test(word)) throw new Error(`${place}: "${word.slice(0, 40)}" is not a time in whole milliseconds`);
    if (Number(word) < (times.at(-1) ?? 0)) throw new Error(`${place}: ${word} is earlier than the line before`);
    times.push(Number(word));
  }
  if (!times.at(-1)) throw new Error(`${source} has no time after 0, so nothing could cross`);
  return times;
}

function readTrace(path: string) {
  if (!existsSync(path)) throw new Error(`There is no trace file ${path}`);
  return parseTrace(readFileSync(path, "utf8"), path);
}

/** A drive is a pair `name.down` and `name.up`, given by either file or by `name`. Any other file serves both ways. */
export function readDrives(paths: readonly string[]): Drive[] {
  const stems = new Set(paths.map((path) => path.replace(/\.(up|down)$/, "")));
  return [...stems].map((stem) => {
    const isPair = existsSync(`${stem}.down`) || existsSync(`${stem}.up`) || !paths.includes(stem);
    const [down, up] = isPair ? [`${stem}.down`, `${stem}.up`] : [stem, stem];
    return { name: basename(stem), down: readTrace(down), up: readTrace(up) };
  });
}

const FULL_PACKETS_PER_SECOND = 150;

const without = (trace: Trace, outages: readonly Outage[]) =>
  trace.filter((atMs) => !outages.some(({ fromMs, toMs }) => atMs >= fromMs && atMs < toMs));

/** Makes a good link that carries nothing during the outages. */
export function steadyDrive(name: string, lengthMs: number, outages: readonly Outage[] = []): Drive {
  const count = (lengthMs * FULL_PACKETS_PER_SECOND) / 1000;
  const times = Array.from({ length: count }, (_, index) => Math.round(((index + 1) * lengthMs) / count));
  return { name, down: without(times, outages), up: without(times, outages) };
}

/** Voice needs about 5 packets a second, so the deepest fades cannot carry it. */
const FADED_PACKETS_PER_SECOND = 2;
const FADE_STEP_MS = 250;

/** The signal wanders between 0 and 1, and the capacity follows it exponentially. */
function fadingTrace(random: () => number, lengthMs: number) {
  const times: number[] = [];
  let signal = 0.7;
  for (let fromMs = 0; fromMs < lengthMs; fromMs += FADE_STEP_MS) {
    signal = Math.min(1, Math.max(0, signal + 0.03 * (0.65 - signal) + 0.22 * (random() - 0.5)));
    const perSecond = FADED_PACKETS_PER_SECOND * (FULL_PACKETS_PER_SECOND / FADED_PACKETS_PER_SECOND) ** signal;
    for (let atMs = fromMs; atMs < Math.min(fromMs + FADE_STEP_MS, lengthMs); atMs++)
      if (random() < perSecond / 1000) times.push(atMs);
  }
  return [...times, lengthMs];
}

/** Makes a rough road. Each direction fades by itself, and both share outages of 1 to 16 s, most of them short. */
export function seededDrive(seed: number, lengthMs = 120_000): Drive {
  // Small seeds would all begin with a number near 0.
  const random = seededRandom(seed * 104_729);
  const outages: Outage[] = [];
  for (let toMs = 0; toMs < lengthMs;) {
    const fromMs = toMs + 5_000 + 25_000 * random();
    toMs = fromMs + 1_000 * 16 ** random();
    if (toMs < lengthMs) outages.push({ fromMs, toMs });
  }
  const nextTrace = () => without(fadingTrace(random, lengthMs), outages);
  return { name: `seed ${seed}`, down: nextTrace(), up: nextTrace() };
}
