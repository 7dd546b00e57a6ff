import { InputError } from "@/bytes/errors";
import type { Job } from "@/jobs/job";
import type { GribField } from "@/weather/grib/field";
import { unsigned } from "@/weather/grib/octets";
import type { Scanner } from "@/weather/grib/scanner";

export interface Message {
  fields: GribField[];
  /** The offset just past the closing "7777". */
  end: number;
}

export function* requireEndMark(scanner: Scanner, end: number): Job<void> {
  const mark = scanner.held(end - 4, 4) ?? (yield* scanner.load(end - 4, 4));
  if (unsigned(mark, 0, 4) !== 0x37373737) throw new InputError("A message has no end mark.");
}

export function badSection(): InputError {
  return new InputError("A message's sections do not add up to its length.");
}
