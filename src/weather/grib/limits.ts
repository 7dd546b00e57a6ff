import { InputError } from "@/bytes/errors";

/** Refuses the whole file, where other faults cost only the message that holds them. */
export class LimitError extends InputError {}

export function checkFileSize(bytes: number): void {
  if (bytes > 2 * 1024 ** 3) throw new LimitError("The file is over the 2 GB limit for GRIB.");
}

export function checkPointCount(points: number): void {
  if (points > 50_000_000) {
    throw new LimitError(`A field has ${points} points, over the limit of 50 million.`);
  }
}

export function checkFieldCount(fields: number): void {
  if (fields > 200_000) throw new LimitError("The file is over the limit of 200,000 fields.");
}
