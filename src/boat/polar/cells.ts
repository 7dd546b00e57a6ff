import { InputError } from "@/bytes/errors";

export const MAX_BOAT_KN = 100;
export const MAX_WIND_KN = 200;

export const linesOf = (text: string) => text.split(/\r\n|\r|\n/);

export function isTableHeader(line: string): boolean {
  return /^[\s"',;|]*(tws ?[\\/] ?)?twa[^\d]*[\s,;|]["']?\d/i.test(line);
}

/** Each line is split by itself, since real files change separator after the header. */
export function cellsOf(line: string): string[] {
  const tidy = line
    // Hard spaces, and control characters such as DOS's end-of-file mark, are invisible to the user.
    .replace(/[\0-\x08\x0e-\x1f\u00a0\u202f]/g, " ")
    .replace(/(\d)[\s,;|]+#\s.*/, "$1")
    .replace(/\s*([\\/])\s*/, "$1")
    .replace(/ ?(°|º|\uFFFD|(kts?|kn|knots)\b)/gi, "");
  const spaced = /\d +\d/.test(tidy);
  const separator = [";", "\t", "|"].find((mark) => tidy.includes(mark));
  const cells = separator
    ? tidy.split(separator)
    : spaced
      ? tidy.trim().split(/\s+/)
      : tidy.split(/,(?=(?:[^"]*"[^"]*")*[^"]*$)/);
  const bare = cells.map((cell) => cell.replace(/"|^ ?'|' ?$/g, "").trim());
  while (bare[bare.length - 1] === "") bare.pop();
  // A line that closes with its separator has blank cells there, not missing ones.
  return bare.length > 0 && bare.length < cells.length && /\d/.test(bare[0]) && !isTableHeader(line)
    ? cells.map((_, i) => bare[i] ?? "")
    : bare;
}

export function numberIn(cell: string, line: number, what: string, max: number): number {
  const value = /^\+?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i.test(cell)
    ? Number(cell.replace(",", "."))
    : NaN;
  if (value <= max) return value;
  throw new InputError(`Line ${line}: "${cell.slice(0, 20)}" is not ${what} from 0 to ${max}`);
}

/** The cells of a line without the empty ones at its ends. A comment has none. */
export function filledCells(line: string): string[] {
  const cells = cellsOf(line);
  while (cells[cells.length - 1] === "") cells.pop();
  const filled = cells.slice(Math.max(cells.findIndex(Boolean), 0));
  return /^[#!]/.test(filled[0] ?? "") ? [] : filled;
}
