import { basename } from "node:path";

import { InputError } from "@/bytes/errors";
import { type ByteSource, endToEnd } from "@/bytes/source";
import { openInputs } from "@/cli/inputs";
import { aboutFile, runWithProgress } from "@/cli/output";
import { runJob } from "@/jobs/runner";
import type { ForecastFile } from "@/weather/forecast";
import { indexGrib } from "@/weather/grib/gribIndex";
import { checkGribSize, isNamedLikeGrib } from "@/weather/gribReader";

/** Indexes a GRIB file. The members of an archive or folder count as one file, end to end. */
export async function openGrib(path: string): Promise<ForecastFile> {
  const inputs = await openInputs(path, checkGribSize);
  if (inputs.length > 1) await warnOfBadMembers(inputs);
  const source = endToEnd(inputs.map((input) => input.source));
  const index = await aboutFile(path, () => runWithProgress("Reading", indexGrib(source)));
  for (const warning of index.warnings) process.stderr.write(`warning: ${path}: ${warning}\n`);
  return { id: path, name: basename(path), index };
}

/** End to end, a member that is no GRIB would pass unseen as text between messages. */
async function warnOfBadMembers(inputs: { name: string; source: ByteSource }[]): Promise<void> {
  for (const { name, source } of inputs.filter((input) => isNamedLikeGrib(input.name))) {
    await runJob(indexGrib(source)).catch((error) => {
      if (!(error instanceof InputError)) throw error;
      process.stderr.write(`warning: ${name}: ${error.message}\n`);
    });
  }
}
