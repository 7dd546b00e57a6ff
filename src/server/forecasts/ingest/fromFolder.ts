import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import type { IncomingRun } from "@/server/forecasts/ingest/incoming";
import { indexWhole, naming, timeWords } from "@/server/forecasts/ingest/verify";
import { HOUR_MS } from "@/units/measures";
import type { GribIndex } from "@/weather/grib/field";
import { looksLikeGrib } from "@/weather/grib/gribIndex";
import { seriesOf } from "@/weather/grib/series";
import { summariseGrib } from "@/weather/grib/summary";
import { QUANTITIES } from "@/weather/quantities";

const HEAD_BYTES = 4096;
const GRIB_NAME = /\.gri?b[12]?$|\.f\d{3}$/i;

/** Models double their step as they go, and some treble it. */
const MOST_STEP_GROWTH = 4;

/** The newest run among some files. With `hours`, the newest that reaches that far. */
export async function runInFiles(
  inputs: readonly { name: string; source: ByteSource }[],
  hours = 0,
): Promise<IncomingRun> {
  const files = [];
  for (const { name, source } of inputs) {
    // Index files and notes lie beside the forecasts.
    if (!GRIB_NAME.test(name) && !looksLikeGrib(await source.read(0, HEAD_BYTES))) continue;
    const index = await naming(name, () => indexWhole(source));
    files.push({ name, index, ...summariseGrib(index) });
  }
  const useful = files.filter(({ layers }) => layers.length > 0);
  if (useful.length === 0) throw new InputError("Found no GRIB file with a layer for sailors.");

  const newestFirst = useful.sort((a, b) => b.runTimeMs - a.runTimeMs);
  const runTimeMs = newestFirst.find(
    (file) => Math.max(...file.validTimesMs) >= file.runTimeMs + hours * HOUR_MS || hours === 0,
  )?.runTimeMs;
  if (runTimeMs === undefined) throw new InputError(`No run in the folder reaches ${hours} hours.`);

  const run = newestFirst.filter((file) => file.runTimeMs === runTimeMs);
  checkSteps(run.map(({ index }) => index));
  return {
    title: (run.find(({ layers }) => layers.includes("wind")) ?? run[0]).model,
    runTimeMs,
    endMs: Math.max(...run.flatMap(({ validTimesMs }) => validTimesMs)),
    async deliver(take) {
      for (const { name, index } of run) await naming(name, () => take(index));
    },
  };
}

/** A folder has no list of what it should hold, but a step that shrinks again shows a hole. */
function checkSteps(indexes: readonly GribIndex[]): void {
  // One index of all the fields, since a step's u and v may be in different files.
  const whole = { ...indexes[0], fields: indexes.flatMap(({ fields }) => fields) };
  for (const quantity of QUANTITIES) {
    for (const { steps } of seriesOf(whole, quantity)) {
      const gaps = steps.slice(1).map(({ timeMs }, i) => timeMs - steps[i].timeMs);
      // The first step may be an analysis from well before the rest, and the last may be cut short.
      const hole = gaps.findIndex(
        (gap, i) =>
          i > 0 &&
          gap > gaps[i - 1] &&
          (gaps[i + 1] === gaps[i - 1] || gap > MOST_STEP_GROWTH * gaps[i - 1]),
      );
      if (hole < 0) continue;
      const [from, to] = [hole, hole + 1].map((i) => timeWords(steps[i].timeMs));
      throw new InputError(
        `The run is not complete: ${quantity} is missing from ${from} to ${to}.`,
      );
    }
  }
}
