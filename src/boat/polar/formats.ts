import { isTableHeader, linesOf } from "@/boat/polar/cells";
import { isCertificateHeader, readCertificate } from "@/boat/polar/certificate";
import { isPairsLine, readPairs } from "@/boat/polar/expedition";
import type { PolarTable } from "@/boat/polar/polar";
import { readPolarTable } from "@/boat/polar/table";
import { countMatches } from "@/bytes/count";
import { InputError } from "@/bytes/errors";
import { MB } from "@/bytes/sizes";
import { fileText } from "@/bytes/text";

const MAX_POLAR_MB = 64;
/** A cell takes far more memory than its text. A real polar has a few thousand. */
const MOST_CELLS = 1_000_000;
const MOST_LINE_LETTERS = 20_000;

export function checkPolarSize(sizeBytes: number): void {
  if (sizeBytes > MAX_POLAR_MB * MB) {
    throw new InputError(`The file is over a polar's limit of ${MAX_POLAR_MB} MB`);
  }
}

/** Reads a polar of any format, which its content tells. */
export function readPolar(bytes: Uint8Array): PolarTable {
  const text = fileText(bytes);
  if (countMatches(text, /\r\n|[\t\r\n,;|]| +/g, MOST_CELLS) > MOST_CELLS) {
    throw new InputError("The file is over a polar's limit of a million cells");
  }
  const lines = linesOf(text);
  if (lines.some(({ length }) => length > MOST_LINE_LETTERS)) {
    throw new InputError("Not a polar: a line is over the limit of 20,000 characters");
  }
  checkKnots(lines);
  if (lines.some(isTableHeader)) return readPolarTable(text);
  if (lines.some(isCertificateHeader)) return readCertificate(text);
  if (lines.some(isPairsLine)) return readPairs(text);
  throw new InputError(
    "Not a polar: expected a TWA\\TWS table, Expedition's pairs or an ORC certificate's speeds",
  );
}

/** Figures in another unit would read as a slower or faster boat. */
function checkKnots(lines: readonly string[]): void {
  lines.forEach((line, i) => {
    const unit = /(?:^|[^a-z])(m\/s|km\/h|kmh|kph|mph)(?![a-z])/i.exec(line)?.[1];
    if (unit && !/converted from|to knots/i.test(line)) {
      throw new InputError(`Line ${i + 1}: speeds must be in knots, not ${unit}`);
    }
  });
}

/** By a file's first bytes. Bare lines of numbers count only if they read as pairs. */
export function startsLikePolar(head: Uint8Array): boolean {
  const text = fileText(head);
  if (text.includes("\0")) return false;
  const lines = linesOf(text);
  if (lines.some((line) => isTableHeader(line) || isCertificateHeader(line))) return true;
  if (/^\W*expedition polar/i.test(lines[0])) return true;
  try {
    return readPairs(lines.find(isPairsLine) ?? "").twaBins.length > 3;
  } catch {
    return false;
  }
}
