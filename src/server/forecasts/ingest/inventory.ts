import { z } from "zod";

import { InputError } from "@/bytes/errors";

/** A message's place in its file. `end` is exclusive, and Infinity if only the file's end tells. */
export interface Span {
  start: number;
  end: number;
}

/** One field of an index file. The fields of one message share a span. */
export interface Listing extends Span {
  name: string;
}

const GFS_LINE = /^\d+(?:\.\d+)?:(\d+):d=\d{10,}:([^:]+:[^:]+):([^:]*)/;
const GFS_MOMENT = /^(anl|\d+ \w+ fcst)$/;

/**
 * Reads lines such as `7.2:51290:d=2026050100:VGRD:10 m above ground:3 hour fcst:`. A moment is named
 * by parameter and level. An average or a total has its period added, so it is never taken for one.
 */
export function readGfsInventory(text: string): Listing[] {
  const listings = readLines(text, (line) => {
    const [, offset, field, period] = GFS_LINE.exec(line) ?? [];
    if (!field) return undefined;
    const name = GFS_MOMENT.test(period) ? field : `${field}:${period}`;
    return { name, start: Number(offset), end: Infinity };
  });
  const starts = Array.from(new Set(listings.map(({ start }) => start))).sort((a, b) => a - b);
  const ends = new Map(starts.map((start, i) => [start, starts[i + 1] ?? Infinity]));
  return listings.map((listing) => ({ ...listing, end: ends.get(listing.start) as number }));
}

const ecmwfLine = z.object({
  param: z.string(),
  levelist: z.coerce.string().optional(),
  _offset: z.int().nonnegative(),
  _length: z.int().positive(),
});

/** Reads one JSON object a line. A field on one of several levels has that level in its name. */
export function readEcmwfInventory(text: string): Listing[] {
  return readLines(text, (line) => {
    try {
      const { param, levelist, _offset, _length } = ecmwfLine.parse(JSON.parse(line));
      const name = levelist ? `${param}:${levelist}` : param;
      return { name, start: _offset, end: _offset + _length };
    } catch {
      return undefined;
    }
  });
}

function readLines(text: string, read: (line: string) => Listing | undefined): Listing[] {
  const listings = text.split(/\r\n?|\n/).flatMap((line, i) => {
    if (line.trim() === "") return [];
    const listing = read(line.trim());
    if (!listing) throw new InputError(`Line ${i + 1} of the index cannot be read.`);
    return [listing];
  });
  if (listings.length === 0) throw new InputError("The index is empty.");
  return listings;
}

/** In file order, with neighbours and repeats joined so that they cost one request. */
export function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}
