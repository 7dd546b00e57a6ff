import { joinBytes } from "@/bytes/source";
import type { Job } from "@/jobs/job";
import { DAY_MS, HOUR_MS } from "@/units/measures";
import { writeGrib2 } from "@/weather/grib/writer";
import { COARSE_GRID, SAMPLE_GRID, sampleSeaAndSky, sampleWeather } from "@/weather/sampleWeather";

const STEP_MS = 6 * HOUR_MS;

/** A whole week is left even when the run is nearly a step old. */
const STEPS = (7 * DAY_MS) / STEP_MS + 2;

const COARSE = { grid: COARSE_GRID, levelType: 1, level: 0 };

const FIELDS = [
  { name: "east", code: [0, 2, 2], levelType: 103, level: 10, precision: 1 / 4 },
  { name: "north", code: [0, 2, 3], levelType: 103, level: 10, precision: 1 / 4 },
  { name: "gust", code: [0, 2, 22], levelType: 1, level: 0, precision: 1 / 2 },
  { name: "pressure", code: [0, 3, 1], levelType: 101, level: 0, precision: 8 },
  { name: "height", code: [10, 0, 3], ...COARSE, precision: 1 / 16 },
  { name: "direction", code: [10, 0, 10], ...COARSE, precision: 8 },
  { name: "period", code: [10, 0, 11], ...COARSE, precision: 1 / 2 },
  { name: "rain", code: [0, 1, 7], ...COARSE, precision: 1 / 16 / 3600 },
  { name: "cloud", code: [0, 6, 1], ...COARSE, levelType: 10, precision: 4 },
] as const;

export function sampleRunTimeMs(nowMs: number): number {
  return Math.floor(nowMs / STEP_MS) * STEP_MS;
}

/** A made-up week from just before now, as a GRIB 2 file that says in every message what it is. */
export function* sampleForecast(nowMs: number): Job<Uint8Array> {
  const runTimeMs = sampleRunTimeMs(nowMs);
  const messages: Uint8Array[] = [];
  for (let step = 0; step < STEPS; step++) {
    const air = sampleWeather((step * STEP_MS) / DAY_MS);
    const weather = { ...air, ...sampleSeaAndSky(air) };
    const common = { runTimeMs, validTimeMs: runTimeMs + step * STEP_MS, grid: SAMPLE_GRID };
    for (const { name, ...field } of FIELDS) {
      // Sea and sky come at every other step, to keep the file small.
      if ("grid" in field && step % 2 === 1 && step < STEPS - 1) continue;
      yield step / STEPS;
      messages.push(writeGrib2({ ...common, ...field, values: weather[name], mark: "sample" }));
    }
  }
  return joinBytes(messages);
}
