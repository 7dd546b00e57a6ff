import { joinBytes } from "@/bytes/source";
import type { Job } from "@/jobs/job";
import { DAY_MS, HOUR_MS } from "@/units/measures";
import { writeGrib2 } from "@/weather/grib/writer";
import { SAMPLE_GRID, sampleWeather } from "@/weather/sampleWeather";

const STEP_MS = 6 * HOUR_MS;

/** A whole week is left even when the run is nearly a step old. */
const STEPS = (7 * DAY_MS) / STEP_MS + 2;

const FIELDS = [
  { name: "east", code: [0, 2, 2], levelType: 103, level: 10, precision: 1 / 8 },
  { name: "north", code: [0, 2, 3], levelType: 103, level: 10, precision: 1 / 8 },
  { name: "gust", code: [0, 2, 22], levelType: 1, level: 0, precision: 1 / 4 },
  { name: "pressure", code: [0, 3, 1], levelType: 101, level: 0, precision: 8 },
] as const;

/** A made-up week from just before now, as a GRIB 2 file that says in every message what it is. */
export function* sampleForecast(nowMs: number): Job<Uint8Array> {
  const runTimeMs = Math.floor(nowMs / STEP_MS) * STEP_MS;
  const messages: Uint8Array[] = [];
  for (let step = 0; step < STEPS; step++) {
    const weather = sampleWeather((step * STEP_MS) / DAY_MS);
    const common = { runTimeMs, validTimeMs: runTimeMs + step * STEP_MS, grid: SAMPLE_GRID };
    for (const { name, ...field } of FIELDS) {
      yield step / STEPS;
      messages.push(writeGrib2({ ...field, ...common, values: weather[name], mark: "sample" }));
    }
  }
  return joinBytes(messages);
}
