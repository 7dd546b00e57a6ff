import { InputError, messageOf } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import type { GribIndex } from "@/weather/grib/field";
import { indexGrib } from "@/weather/grib/gribIndex";

/** Indexes a file of a run. The app reads round damage, but the store takes none. */
export async function indexWhole(source: ByteSource): Promise<GribIndex> {
  const index = await runJob(indexGrib(source));
  if (index.warnings.length > 0) throw new InputError(index.warnings.join(" "));
  return index;
}

/** Puts a file's name in front of whatever goes wrong with it. */
export async function naming<T>(name: string, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof InputError) error.message = `${name}: ${messageOf(error)}`;
    throw error;
  }
}

/** Such as 2026-05-01T06:00Z. */
export function timeWords(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 16)}Z`;
}
