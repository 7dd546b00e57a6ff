import { isTableHeader, linesOf } from "@/boat/polar/cells";
import { isCertificateHeader, readCertificate } from "@/boat/polar/certificate";
import { isPairsLine, readPairs } from "@/boat/polar/expedition";
import type { PolarTable } from "@/boat/polar/polar";
import { readPolarTable } from "@/boat/polar/table";
import { InputError } from "@/bytes/errors";

const MAX_POLAR_MB = 64;

export function checkPolarSize(sizeBytes: number): void {
  if (sizeBytes > MAX_POLAR_MB * 1024 * 1024) {
    throw new InputError(`The file is over a polar's limit of ${MAX_POLAR_MB} MB`);
  }
}

/** Reads a polar of any format, which its content tells. */
export function readPolar(bytes: Uint8Array): PolarTable {
  const text = new TextDecoder().decode(bytes);
  const lines = linesOf(text);
  if (lines.some(isTableHeader)) return readPolarTable(text);
  if (lines.some(isCertificateHeader)) return readCertificate(text);
  if (lines.some(isPairsLine)) return readPairs(text);
  throw new InputError(
    "Not a polar: expected a TWA\\TWS table, Expedition's pairs or an ORC certificate's speeds",
  );
}

/** By a file's first bytes. Bare lines of numbers count only if they read as pairs. */
export function startsLikePolar(head: Uint8Array): boolean {
  if (head.includes(0)) return false;
  const lines = linesOf(new TextDecoder().decode(head));
  if (lines.some((line) => isTableHeader(line) || isCertificateHeader(line))) return true;
  if (/^\W*expedition polar/i.test(lines[0])) return true;
  try {
    return readPairs(lines.find(isPairsLine) ?? "").twaBins.length > 3;
  } catch {
    return false;
  }
}
