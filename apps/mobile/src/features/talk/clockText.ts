const twoDigits = (value: number) => String(value).padStart(2, "0");

/** "0:07", or "1:02:07" from an hour up. */
export function clockText(spanMs: number) {
  const seconds = Math.round(spanMs / 1000);
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? String(minutes) : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

/** Words a span and a part of it. Rounding never makes the part look like the whole. */
export function partTexts(partMs: number, wholeMs: number) {
  const wholeSec = Math.max(1, Math.round(wholeMs / 1000));
  const mostSec = partMs < wholeMs ? wholeSec - 1 : wholeSec;
  return { part: clockText(Math.min(partMs, mostSec * 1000)), whole: clockText(wholeSec * 1000) };
}
