import type { Polar } from "@/boat/polar/polar";
import { InputError } from "@/bytes/errors";

export const MAX_POLAR_BYTES = 64 * 1024 * 1024;
const MAX_BOAT_KN = 100;
const MAX_WIND_KN = 200;

export type PolarTable = Omit<Polar, "id" | "name">;

interface Row {
  line: number;
  twaDeg: number;
  speeds: (number | null)[];
}

/** Reads a table with wind speeds across the top and one line for each wind angle. */
export function readPolarTable(text: string): PolarTable {
  const lines = text.split(/\r\n|\r|\n/);
  const headerAt = lines.findIndex(isHeader);
  if (headerAt < 0) {
    throw new InputError("Not a polar table: no line has TWA\\TWS followed by wind speeds");
  }
  const header = cellsOf(lines[headerAt]);
  const margin = header.findIndex((cell) => cell !== "");
  const twsBins = header
    .slice(margin + 1)
    .map((cell) => numberIn(cell, headerAt + 1, "a wind speed", MAX_WIND_KN));
  if (twsBins.some((kn, i) => i > 0 && kn <= twsBins[i - 1])) {
    throw new InputError(`Line ${headerAt + 1}: wind speeds must rise from left to right`);
  }

  const rows: Row[] = [];
  for (let i = headerAt + 1; i < lines.length; i++) {
    const cells = cellsOf(lines[i]).slice(margin);
    if (cells.length === 0 || /^[#!]/.test(cells[0])) continue;
    rows.push(rowOf(cells, i + 1, twsBins.length));
  }
  rows.sort((a, b) => a.twaDeg - b.twaDeg);
  rows.forEach(({ twaDeg, line }, i) => {
    if (twaDeg === rows[i - 1]?.twaDeg) {
      throw new InputError(`Line ${line}: ${twaDeg}° is already on line ${rows[i - 1].line}`);
    }
  });
  if (rows.length < 2) throw new InputError("A polar needs lines for at least two wind angles");

  const speeds = rows.map((row) => withoutBlanks(row.speeds, twsBins));
  if (!speeds.some((row) => row.some((kn) => kn > 0))) {
    throw new InputError("Every boat speed in the polar is zero");
  }
  return { twsBins, twaBins: rows.map((row) => row.twaDeg), speeds };
}

function isHeader(line: string): boolean {
  return /^[\s"',;|]*twa[^\d]*[\s,;|]["']?\d/i.test(line);
}

/** Each line is split by itself, since real files change separator after the header. */
function cellsOf(line: string): string[] {
  const tidy = line
    .replace(/\s*([\\/])\s*/, "$1")
    .replace(/ ?(°|º|\uFFFD|(kts?|kn|knots)\b)/gi, "");
  const spaced = /\d +\d/.test(tidy);
  const separator = [";", "\t", "|"].find((mark) => tidy.includes(mark));
  const cells = separator
    ? tidy.split(separator)
    : spaced
      ? tidy.trim().split(/\s+/)
      : tidy.split(/,(?=(?:[^"]*"[^"]*")*[^"]*$)/);
  const bare = cells.map((cell) => cell.replace(/["']/g, "").trim());
  while (bare[bare.length - 1] === "") bare.pop();
  // A line that closes with its separator has blank cells there, not missing ones.
  return bare.length > 0 && bare.length < cells.length && /\d/.test(bare[0]) && !isHeader(line)
    ? cells.map((_, i) => bare[i] ?? "")
    : bare;
}

function rowOf([angle, ...cells]: string[], line: number, columns: number): Row {
  const twaDeg = numberIn(angle, line, "a wind angle", 180);
  if (cells.length < columns || cells.slice(columns).some((cell) => cell !== "")) {
    throw new InputError(`Line ${line}: ${cells.length} boat speeds for ${columns} wind speeds`);
  }
  const speeds = cells
    .slice(0, columns)
    .map((cell) => (cell === "" ? null : numberIn(cell, line, "a boat speed", MAX_BOAT_KN)));
  return { line, twaDeg, speeds };
}

function numberIn(cell: string, line: number, what: string, max: number): number {
  const value = /^\+?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i.test(cell)
    ? Number(cell.replace(",", "."))
    : NaN;
  if (value <= max) return value;
  throw new InputError(`Line ${line}: "${cell.slice(0, 20)}" is not ${what} from 0 to ${max}`);
}

/** A blank between two speeds lies on the line that joins them. Any other blank is zero. */
function withoutBlanks(speeds: (number | null)[], twsBins: number[]): number[] {
  return speeds.map((kn, i) => {
    if (kn !== null) return kn;
    let [left, right] = [i, i];
    while (speeds[left] === null) left--;
    while (speeds[right] === null) right++;
    const [low, high] = [speeds[left], speeds[right]];
    if (typeof low !== "number" || typeof high !== "number") return 0;
    return low + ((high - low) * (twsBins[i] - twsBins[left])) / (twsBins[right] - twsBins[left]);
  });
}
