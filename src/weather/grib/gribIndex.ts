import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import { describeStranger } from "@/files/strangers";
import type { Job } from "@/jobs/job";
import { countOf } from "@/units/count";
import { readEdition1 } from "@/weather/grib/edition1";
import { readEdition2 } from "@/weather/grib/edition2";
import { type GribField, type GribIndex, isUsable } from "@/weather/grib/field";
import { GridReader } from "@/weather/grib/grids/table";
import { checkFieldCount, checkFileSize, LimitError } from "@/weather/grib/limits";
import { CutOffError, findMessage, Scanner } from "@/weather/grib/scanner";

let serials = 0;

/** Whether a file's first bytes hold the start of a message, perhaps after a bulletin's text. */
export function looksLikeGrib(head: Uint8Array): boolean {
  return findMessage(head, 0) >= 0;
}

/**
 * Lists a file's fields from their headers alone. A damaged message is left out with a warning; a
 * file with no usable field is refused.
 */
export function* indexGrib(source: ByteSource): Job<GribIndex> {
  checkFileSize(source.size);
  const scanner = new Scanner(source);
  const grids = new GridReader();
  const fields: GribField[] = [];
  let damaged = 0;
  let firstDamage: string | undefined;
  let isCutOff = false;

  for (let at = yield* scanner.nextMessage(0); at >= 0; at = yield* scanner.nextMessage(at)) {
    const edition = (scanner.held(at, 8) as Uint8Array)[7];
    // A message that ran past the end, yet has another after it, had a damaged length.
    if (isCutOff) {
      damaged++;
      firstDamage ??= "A message's length is wrong.";
      isCutOff = false;
    }
    try {
      const message = yield* (edition === 1 ? readEdition1 : readEdition2)(scanner, grids, at);
      for (const field of message.fields) fields.push(field);
      at = message.end;
    } catch (error) {
      if (!(error instanceof InputError) || error instanceof LimitError) throw error;
      if (error instanceof CutOffError) isCutOff = true;
      else {
        damaged++;
        firstDamage ??= error.message;
      }
      at += 4;
    }
    checkFieldCount(fields.length);
    if ((fields.length + damaged) % 32 === 0) yield at / source.size;
  }

  if (!fields.some(isUsable)) {
    if (fields.length > 0) throw new InputError(fields[0].problem);
    if (damaged > 0) throw new InputError(`The GRIB file is damaged. ${firstDamage}`);
    if (isCutOff) throw new InputError("The GRIB file is cut off before its first field ends.");
    if (source.size === 0) throw new InputError("The file is empty.");
    const head = yield* scanner.load(0, Math.min(source.size, 1024));
    throw new InputError(describeStranger(head) ?? "This is not a GRIB file.");
  }
  const warnings = problemWarnings(fields);
  if (damaged > 0) warnings.push(`Left out ${countOf(damaged, "damaged message")}. ${firstDamage}`);
  if (isCutOff) {
    warnings.push(
      `The file is cut off after ${countOf(fields.length, "field")}. The rest is lost.`,
    );
  }
  return { serial: serials++, source, fields, warnings };
}

function problemWarnings(fields: readonly GribField[]): string[] {
  const counts = new Map<string, number>();
  for (const { problem } of fields) {
    if (problem) counts.set(problem, (counts.get(problem) ?? 0) + 1);
  }
  return Array.from(
    counts,
    ([problem, count]) => `Left out ${countOf(count, "field")}. ${problem}`,
  );
}
