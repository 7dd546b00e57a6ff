import { strToU8 } from "fflate";

import type { GribField } from "@/weather/grib/field";

/** What our own files say of themselves in the local section, so that it survives sharing. */
export const MARKS = {
  sample: strToU8("Fairlead sample: not a real forecast"),
  greatCircle: strToU8("Fairlead GC"),
  /** A great-circle file cut from the sample. */
  greatCircleSample: strToU8("Fairlead GCS"),
};

export type Mark = keyof typeof MARKS;

export function hasMark({ local }: GribField, mark: Mark): boolean {
  return local !== undefined && MARKS[mark].every((byte, at) => local[at] === byte);
}
